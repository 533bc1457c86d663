import type { RouteStep } from '../maneuvers/types';
import type { Language } from '../text/language';
import { spokenPrompt } from '../text/spoken';
import { isLaneChoice, thenIndex } from './progress';
import { speakingTimeS } from './speech';
import type { Car, GuidanceEvent, TripProgress } from './types';

/** A manoeuvre is announced at these distances, and then at the turn. */
const NEAR_M = 300;
const MARKS_M = [NEAR_M, 1000];
const AT_TURN = 0;
/** A mark that the car is more than this share past is no longer true. */
const LATE_SHARE = 0.1;
const VOICE_START_S = 1;
/** From the end of the prompt to the turn, unless that would cut the prompt before it short. */
const TURNING_S = 1;
const CHANGING_LANE_S = 3;
/** A car that is standing or creeping will have sped up by the time the prompt ends. */
const LEAST_PLANNING_SPEED_MS = 7;
/** Keeps the prompt at the turn apart from the one at 300 m. */
const EARLIEST_TURN_PROMPT_M = 250;
const SHORTEST_LIFE_MS = 3000;
const LONGEST_LIFE_MS = 15_000;

/** How far the prompts for a manoeuvre have got. */
export interface Prompted {
  stepIndex: number;
  /** The nearest of its marks that has been said or skipped. */
  markM?: number;
  /** When the voice will have finished saying it. */
  quietAt?: number;
}

export const NOTHING_SAID: Prompted = { stepIndex: 0 };

/** The car on its way to the next manoeuvre. */
interface RunUp {
  steps: readonly RouteStep[];
  progress: TripProgress;
  car: Car;
  /** How long it is likely to be until the next chance to speak. */
  intervalS: number;
  language: Language;
}

function say(text: string, priority: 'turn' | 'ahead', car: Car, trueForM: number): GuidanceEvent {
  const lifeMs = (trueForM / Math.max(car.speedMs, 1)) * 1000;
  const expiresAt =
    car.t + Math.round(Math.min(LONGEST_LIFE_MS, Math.max(SHORTEST_LIFE_MS, lifeMs)));
  return { type: 'voice', text, priority, expiresAt };
}

/** The prompt for setting off or for arriving, which no distance triggers. */
export function sayStep(
  steps: readonly RouteStep[],
  index: number,
  t: number,
  language: Language
): GuidanceEvent {
  const then = steps[thenIndex(steps, index) ?? -1];
  const text = spokenPrompt({ step: steps[index], then, language });
  const priority = index === 0 ? 'ahead' : 'turn';
  return { type: 'voice', text, priority, expiresAt: t + LONGEST_LIFE_MS };
}

function briefly({ steps, progress, language }: RunUp, distanceM?: number): string {
  const [step, then] = [steps[progress.stepIndex], steps[progress.thenStepIndex ?? -1]];
  return spokenPrompt({ step, then, distanceM, language, brief: true });
}

/** How far before the turn a prompt must start, to end `spareS` before it. */
function needsM(text: string, { car, intervalS, language }: RunUp, spareS = 0): number {
  const seconds = intervalS + VOICE_START_S + speakingTimeS(text, language) + spareS;
  return Math.max(car.speedMs, LEAST_PLANNING_SPEED_MS) * seconds;
}

/** Starts in time to finish before the turn, and never sends the driver into the street before it. */
function textAtTurn(runUp: RunUp, quietAt = 0): string | undefined {
  const { stepIndex, toStepM, travelledM } = runUp.progress;
  const step = runUp.steps[stepIndex];
  if (step.form === 'arrive' || toStepM > EARLIEST_TURN_PROMPT_M) return undefined;

  const plain = briefly(runUp);
  const sideStreetM = step.lanesFromM ?? 0;
  if (travelledM >= sideStreetM) {
    const spareS = runUp.car.t < quietAt ? 0 : isLaneChoice(step) ? CHANGING_LANE_S : TURNING_S;
    return toStepM <= needsM(plain, runUp, spareS) ? plain : undefined;
  }
  if (step.atM - sideStreetM >= needsM(plain, runUp)) return undefined;
  // With a side street too close before the turn to wait for, the distance tells them apart.
  const text = briefly(runUp, toStepM);
  return toStepM <= needsM(text, runUp) ? text : undefined;
}

function textAtMark(runUp: RunUp, markM: number): string {
  const { steps, progress, car, language } = runUp;
  // A car that has leapt past the mark, as it may out of a tunnel, is told the true distance.
  const distanceM = progress.toStepM < markM * (1 - LATE_SHARE) ? progress.toStepM : markM;
  const next = steps[progress.thenStepIndex ?? -1];
  const then = next && (markM === NEAR_M || isLaneChoice(next)) ? next : undefined;
  const full = spokenPrompt({ step: steps[progress.stepIndex], then, distanceM, language });
  const leftM = progress.toStepM - car.speedMs * speakingTimeS(full, language);
  return leftM >= needsM(briefly(runUp), runUp) ? full : briefly(runUp, distanceM);
}

/** The prompt that is due now, if one is. */
export function promptFor(
  before: Prompted,
  runUp: RunUp
): { prompted: Prompted; event?: GuidanceEvent } {
  const { car, language } = runUp;
  const { stepIndex, toStepM } = runUp.progress;
  const prompted: Prompted =
    stepIndex === before.stepIndex
      ? before
      : { stepIndex, markM: MARKS_M.find((mark) => toStepM < mark * (1 - LATE_SHARE)) };
  if (prompted.markM === AT_TURN) return { prompted };

  const atTurn = textAtTurn(runUp, prompted.quietAt);
  if (atTurn) {
    return { prompted: { stepIndex, markM: AT_TURN }, event: say(atTurn, 'turn', car, toStepM) };
  }

  // By the next fix the mark would be behind, so it is said a second early rather than late.
  const markM = MARKS_M.find((mark) => toStepM <= mark + car.speedMs && toStepM > mark / 2);
  if (markM === undefined || markM >= (prompted.markM ?? Infinity)) return { prompted };
  const text = textAtMark(runUp, markM);
  const quietAt = car.t + (VOICE_START_S + speakingTimeS(text, language)) * 1000;
  return { prompted: { stepIndex, markM, quietAt }, event: say(text, 'ahead', car, markM / 3) };
}
