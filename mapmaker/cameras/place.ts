import { RoadClass, type Road } from '@shunlu/engine/graph/types';

const NUMERALS = '一二三四五六七八九十';
const FREEWAY = /^國道(\d+)號?(甲?)(?=.*(公里|k))/i;
const ROUTE_NUMBER =
  /台(\d+[甲乙丙丁戊己庚]?)|(\d+(?:-\d+)?[甲乙丙丁戊己庚]?)(?:線|縣道|市道)|[縣市]道(\d+[甲乙丙丁]?)/g;

/** What a camera's free-text place says about its road. */
export interface PlaceHints {
  /** The number of the freeway that it is on, such as `1` or `3甲`. */
  freeway?: string;
  deck?: 'above' | 'below';
  inTunnel: boolean;
  onRamp: boolean;
  /** Where two streets meet, which no viaduct does. */
  atCrossing: boolean;
  /** Where in the text a road's name or number first comes, or -1. */
  mentionOf(road: Road): number;
}

/** 臺 as 台, 台七乙線 as 台7乙線, and a common slip for 己. */
function fold(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replaceAll('臺', '台')
    .replace(/(?<=\d)已/g, '己')
    .replace(/[一二三四五六七八九十]/g, (numeral) => String(NUMERALS.indexOf(numeral) + 1));
}

export function readPlace(place: string): PlaceHints {
  const text = fold(place);
  const freeway = FREEWAY.exec(text)?.slice(1, 3).join('');
  const numbers = [...text.matchAll(ROUTE_NUMBER)];
  const below = /橋下|側車道|平面|便道|慢車(專用)?道/.test(text);
  return {
    freeway,
    deck: below ? 'below' : /高架(?!橋?[前旁下])|汐5|5楊/.test(text) ? 'above' : undefined,
    inTunnel: text.includes('隧道') || text.includes('地下道'),
    onRamp: text.includes('匝道'),
    atCrossing: /[路街]口/.test(text) && !/高架|上方|橋/.test(text),
    mentionOf({ name, refs, roadClass }) {
      const isFreeway = roadClass === RoadClass.motorway;
      if (freeway) return isFreeway && (refs.length === 0 || refs.includes(freeway)) ? 0 : -1;
      if (isFreeway && refs.length > 0) return -1;
      // The list and the map seldom agree on where a road's sections begin.
      const stem = fold(name?.zh ?? '').replace(/\d+段$|(快速)?(高架)?(道路|公路)$/, '');
      const bare = refs.map((ref) => ref.replace(/^\D+/, ''));
      const places = [
        stem.length >= 2 ? text.indexOf(stem) : -1,
        numbers.find(([, a, b, c]) => bare.includes(a ?? b ?? c))?.index ?? -1,
      ].filter((index) => index >= 0);
      return places.length > 0 ? Math.min(...places) : -1;
    },
  };
}
