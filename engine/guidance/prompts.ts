import type { RouteStep } from '../maneuvers/types';
import type { Language } from '../text/language';
import { spokenPrompt } from '../text/spoken';
import { thenIndex } from './progress';
import { announce, speakingTimeS } from './speech';
import type { Car, GuidanceEvent, TripProgress } from './types';

/** A manoeuvre is announced at these distances, and then at the turn. */
const MARKS_M = [1000, 300];
const AT_TURN = 0;
/** A mark that the car is more than this share past is skipped. */
const LATE_SHARE = 0.1;
/** One second until the next fix, and one for the voice to start. */
const SLACK_S = 2;
/** A car that is standing or creeping will have sped up by the time the prompt ends. */
const LEAST_PLANNING_SPEED_MS = 7;
/** Keeps the prompt at the turn apart from the one at 300 m. */
const EARLIEST_TURN_PROMPT_M = 250;
/** A driver is told how long the road goes on when it is at least this far. */
const LONG_STRETCH_M = 5000;
const SHORTEST_LIFE_MS = 3000;
const LONGEST_LIFE_MS = 15_000;

/** How far the prompts have got: the manoeuvre, and the nearest of its marks that has been said. */
export interface Prompted {
  stepIndex: number;
  markM?: number;
}

export const NOTHING_SAID: Prompted = { stepIndex: 0 };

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

/** Starts in time to finish before the turn, and never sends the driver into the street before it. */
function atTurn(steps: readonly RouteStep[], progress: TripProgress, car: Car, language: Language) {
  const { stepIndex, thenStepIndex, toStepM, travelledM } = progress;
  const step = steps[stepIndex];
  if (step.form === 'arrive' || toStepM > EARLIEST_TURN_PROMPT_M) return undefined;

  const speedMs = Math.max(car.speedMs, LEAST_PLANNING_SPEED_MS);
  const needsM = (text: string) => speedMs * (speakingTimeS(text, language) + SLACK_S);
  const prompt = { step, then: steps[thenStepIndex ?? -1], language };
  const plain = spokenPrompt(prompt);
  if (toStepM > needsM(plain) * 2) return undefined;

  // With a side street too close before the turn to wait for, the distance tells them apart.
  const sideStreetM = step.lanesFromM ?? 0;
  const ambiguous = travelledM < sideStreetM && step.atM - sideStreetM < needsM(plain);
  const text = ambiguous ? spokenPrompt({ ...prompt, distanceM: toStepM }) : plain;
  return toStepM <= needsM(text) ? say(text, 'turn', car, toStepM) : undefined;
}

/** The prompt that is due now, if one is. */
export function promptFor(
  before: Prompted,
  steps: readonly RouteStep[],
  progress: TripProgress,
  car: Car,
  language: Language
): { prompted: Prompted; event?: GuidanceEvent } {
  const { stepIndex, thenStepIndex, toStepM } = progress;
  const isNew = stepIndex !== before.stepIndex;
  const saidM = isNew ? undefined : before.markM;
  if (saidM === AT_TURN) return { prompted: before };

  const turn = atTurn(steps, progress, car, language);
  if (turn) return { prompted: { stepIndex, markM: AT_TURN }, event: turn };

  // By the next fix the mark would be behind, so it is said a second early rather than late.
  const markM = MARKS_M.find(
    (mark) => toStepM <= mark + car.speedMs && toStepM >= mark * (1 - LATE_SHARE)
  );
  if (markM !== undefined && markM < (saidM ?? Infinity)) {
    const then = steps[thenStepIndex ?? -1];
    const text = spokenPrompt({ step: steps[stepIndex], distanceM: markM, then, language });
    return { prompted: { stepIndex, markM }, event: say(text, 'ahead', car, markM / 3) };
  }

  if (!isNew) return { prompted: before };
  const notice = { type: 'longStretch', step: steps[stepIndex - 1], distanceM: toStepM } as const;
  const event = toStepM >= LONG_STRETCH_M ? announce(notice, car.t, language) : undefined;
  return { prompted: { stepIndex }, event };
}
