import type { RouteStep } from '../maneuvers/types';
import { instructionOf, wayOf } from './instruction';
import type { Language, Name } from './language';
import { chineseAmount } from './numerals';
import { PHRASES, capitalised, fill } from './phrases';
import { sayRouteNumbers, withoutRemark } from './roadNames';

export interface Prompt {
  step: RouteStep;
  /** How far off the manoeuvre is. Left out at the manoeuvre itself. */
  distanceM?: number;
  /** The manoeuvre after it, when it follows too closely for a prompt of its own. */
  then?: RouteStep;
  /** Leaves out what the signs add: the places, and the name of an interchange that is passed. */
  brief?: boolean;
  language: Language;
}

export type Notice =
  | { type: 'rerouting' | 'rerouteFailed' | 'signalLost' | 'signalBack' | 'paused' }
  | { type: 'averageZoneEnd' }
  | { type: 'fasterRoute'; savedS: number }
  /** A limit of 0 is unknown, and is not said. */
  | { type: 'camera' | 'tunnelCameras' | 'averageZone'; limitKmh: number }
  | { type: 'longStretch'; road?: Name; distanceM: number };

export function spokenPrompt(prompt: Prompt): string {
  const { distanceM, language, brief = distanceM === undefined } = prompt;
  const { spoken } = PHRASES[language];
  const [step, then] = namedOnce(
    brief ? shortened(prompt.step) : prompt.step,
    prompt.then && shortened(prompt.then)
  );
  let instruction = clause(step, language, distanceM === undefined ? 'arrived' : 'arriveAhead');
  if (distanceM !== undefined) {
    instruction = fill(spoken.ahead, { distance: distance(distanceM, language), instruction });
  }
  if (then) {
    instruction = fill(spoken.then, { instruction, next: clause(then, language, 'arriveAhead') });
  }
  return sentence(instruction, language);
}

function shortened(step: RouteStep): RouteStep {
  if (!step.spokenRoad) return step;
  const interchange = wayOf(step) === 'atInterchange' ? undefined : step.interchange;
  return { ...step, interchange, toward: undefined };
}

/** Two manoeuvres in one sentence often lead to the same road or place. */
function namedOnce(first: RouteStep, second?: RouteStep): [RouteStep, RouteStep?] {
  if (!second || second.form === 'arrive') return [first, second];
  const isSameRoad = first.roadName === second.roadName;
  const secondReachesIt = first.headsFor && !first.bound;
  const isNew = ({ zh }: Name) => !first.toward?.some((place) => place.zh === zh);
  return [
    {
      ...first,
      spokenRoad: isSameRoad && secondReachesIt ? undefined : first.spokenRoad,
      toward: first.toward?.filter(({ zh }) => zh !== second.roadName),
    },
    {
      ...second,
      spokenRoad: isSameRoad && !secondReachesIt ? undefined : second.spokenRoad,
      toward: second.toward?.filter(isNew),
    },
  ];
}

export function spokenNotice(notice: Notice, language: Language): string {
  return sentence(noticeClause(notice, language), language);
}

function noticeClause(notice: Notice, language: Language): string {
  const phrases = PHRASES[language].notice;
  switch (notice.type) {
    case 'fasterRoute':
      return fill(phrases.fasterRoute, {
        minutes: amount(Math.round(notice.savedS / 60), language),
      });
    case 'camera':
    case 'tunnelCameras':
    case 'averageZone': {
      if (!notice.limitKmh) return phrases[notice.type];
      const limit = amount(notice.limitKmh, language);
      return fill(phrases.withLimit, { notice: phrases[notice.type], limit });
    }
    case 'longStretch': {
      const road = notice.road?.[language];
      const phrase = road ? phrases.longStretchOn : phrases.longStretch;
      return fill(phrase, { road, distance: distance(notice.distanceM, language) });
    }
    default:
      return phrases[notice.type];
  }
}

function clause(step: RouteStep, language: Language, arrival: 'arrived' | 'arriveAhead'): string {
  const { spoken, side } = PHRASES[language];
  if (step.form === 'arrive') {
    return step.side
      ? fill(spoken[`${arrival}Beside`], { side: side[step.side] })
      : spoken[arrival];
  }
  const road = step.spokenRoad?.[language] ?? '';
  const nameOf = (name: Name) =>
    sayRouteNumbers(withoutRemark(name[language])).replace(/ Exit$/, '');
  return instructionOf(step, { language, road, nameOf });
}

/** Rounded as a passenger would: 80 metres, 350 metres, 1.5 kilometres, 12 kilometres. */
function distance(metres: number, language: Language): string {
  const { spoken } = PHRASES[language];
  const unitM = metres < 100 ? 10 : metres < 500 ? 50 : metres < 3000 ? 100 : 1000;
  const rounded = Math.max(1, Math.round(metres / unitM)) * unitM;
  if (rounded < 1000) return fill(spoken.metres, { amount: amount(rounded, language) });
  const phrase = rounded === 1000 ? spoken.kilometre : spoken.kilometres;
  return fill(phrase, { amount: amount(rounded / 1000, language) });
}

function amount(value: number, language: Language): string {
  return language === 'zh' ? chineseAmount(value) : String(value);
}

function sentence(text: string, language: Language): string {
  return capitalised(fill(PHRASES[language].spoken.sentence, { text }));
}
