import { turnDeg } from '@shunlu/engine/geo/point';

/** One direction of traffic that a camera watches. */
export interface Facing {
  headingDeg: number;
  /** Overrides the row's limit, as in 南向60北向70. */
  limitKmh?: number;
}

// prettier-ignore
const COMPASS: Record<string, number> = {
  東北: 45, 東南: 135, 西南: 225, 西北: 315, 北: 0, 東: 90, 南: 180, 西: 270,
};
const POINT = `(${Object.keys(COMPASS).join('|')})`;
/** Keeps 往南崁 and 往西勢湖路, which name places, from being read as south and west. */
const WORD_END = '(?=$|方?向|車道|[上下行]|[^\\p{Script=Han}])';

const FROM_TO = new RegExp(`^由?${POINT}[向往]${POINT}${WORD_END}`, 'u');
const TOWARD = new RegExp(`[往向]${POINT}${WORD_END}|^${POINT}[向上下行]`, 'u');
const WITH_LIMIT = new RegExp(`${POINT}[向上下](\\d{2,3})(?![\\d.Kk公])`, 'gu');
const BOTH_WAYS = /雙向|相向|^往?(南北|北南|東西|西東)向?$/;
const AXIS = /南北|北南|東西|西東/;

function facingOf(phrase: string): number | undefined {
  const [, from, to] = FROM_TO.exec(phrase) ?? [];
  // 南往西 is a turn at a crossing, and says nothing sure about either road.
  if (to) return Math.abs(turnDeg(COMPASS[from], COMPASS[to])) > 90 ? COMPASS[to] : undefined;
  const toward = TOWARD.exec(phrase);
  return toward ? COMPASS[toward[1] ?? toward[2]] : undefined;
}

/** Reads a camera list's free-text direction. None means that it is unclear, so any way counts. */
export function parseDirection(written: string): Facing[] {
  const text = written.normalize('NFKC').trim();
  const limited = [...text.matchAll(WITH_LIMIT)];
  if (limited.length > 1) {
    return limited.map(([, way, limit]) => ({ headingDeg: COMPASS[way], limitKmh: Number(limit) }));
  }
  if (BOTH_WAYS.test(text)) {
    return [...(AXIS.exec(text)?.[0] ?? '')].map((way) => ({ headingDeg: COMPASS[way] }));
  }
  const phrases = text
    .replace(/\([^()]*\)/g, ' ')
    .split(/[\s、,/;]+/)
    .filter(Boolean);
  const headings = [...new Set(phrases.map(facingOf))];
  return headings.every((heading) => heading !== undefined)
    ? headings.map((headingDeg) => ({ headingDeg }))
    : [];
}
