import type { RouteStep } from '../maneuvers/types';
import type { Language, Name } from './language';
import { chineseNumber } from './numerals';
import { PHRASES, fill, type Phrases } from './phrases';
import { shortInterchange } from './roadNames';

/** The names in an instruction, which differ between the eye and the ear. */
export interface Wording {
  language: Language;
  /** Empty to leave the road out. */
  road: string;
  nameOf(name: Name): string;
}

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');

function moveOf({ maneuver, form, side, sharpness, carriageway }: RouteStep) {
  if (maneuver === 'uturn') return 'uturn';
  if (carriageway) return carriageway;
  if (!side) return sharpness ? 'keepMiddle' : 'straight';
  if (!sharpness) return side;
  const manner = sharpness === 'slight' && form !== 'turn' ? 'keep' : sharpness;
  return `${manner}${side === 'left' ? 'Left' : 'Right'}` as const;
}

/** The step leads from one freeway or expressway to another. */
function changesHighway({ form, shield }: RouteStep): boolean {
  return (
    (form === 'exit' || form === 'fork') &&
    (shield?.kind === 'freeway' || shield?.kind === 'expressway')
  );
}

export function wayOf(step: RouteStep): keyof Phrases['way'] | undefined {
  const { form, deck, interchange } = step;
  if (form === 'depart' || form === 'merge') return form;
  if (form === 'roundabout') return step.roundaboutExit ? 'roundaboutExit' : 'roundabout';
  if (form !== 'exit') {
    return deck ?? (form === 'enter' ? 'ramp' : interchange?.name && 'atInterchange');
  }
  if (deck) return deck;
  if (/(服務區|休息站)$/.test(interchange?.name?.zh ?? '')) return 'restArea';
  if (changesHighway(step)) return interchange?.name && 'atInterchange';
  if (interchange?.name) return interchange.exitNumber ? 'namedNumberedExit' : 'namedExit';
  return interchange?.exitNumber ? 'numberedExit' : 'exit';
}

function linkOf(step: RouteStep, afterWay: boolean): keyof Phrases['road'] {
  if (step.form === 'depart' || step.form === 'merge') return step.form;
  if (step.staysOnRoad) return 'stay';
  if (changesHighway(step)) return 'join';
  return afterWay || (step.form === 'turn' && step.sharpness) ? 'ontoAfterWay' : 'onto';
}

/** Any manoeuvre but the arrival, as a clause: the move, the way, the road and the places. */
export function instructionOf(step: RouteStep, wording: Wording): string {
  const { language, road, nameOf } = wording;
  const phrases = PHRASES[language];
  const { bound, interchange, roundaboutExit: exit = 0 } = step;
  const compass = bound && phrases.compass[bound];
  const way = wayOf(step);

  let action = phrases.move[moveOf(step)];
  if (way) {
    action = fill(phrases.way[way], {
      move: action,
      compass,
      interchange: interchange?.name && nameOf(interchange.name),
      number: interchange?.exitNumber,
      ordinal:
        exit && (language === 'zh' ? chineseNumber(exit) : (ORDINALS[exit - 1] ?? `${exit}th`)),
    });
  }
  // The trip ends on the ring.
  if (way === 'roundabout') return action;
  // 下南州交流道 says where it leads already.
  const exitName = way?.startsWith('named') && shortInterchange(interchange!.name!).zh;
  let toward = (step.toward ?? []).filter(({ zh }) => zh !== exitName).map(nameOf);
  if (road && step.headsFor && !bound) {
    toward = [road, ...toward.slice(0, 1)];
  } else if (road) {
    const signed = bound && step.form !== 'depart' ? fill(phrases.bound[bound], { road }) : road;
    action = fill(phrases.road[linkOf(step, !!way)], { action, compass, road: signed });
  }
  if (toward.length === 0) return action;
  return fill(phrases.road.toward, { action, places: toward.join(phrases.list) });
}
