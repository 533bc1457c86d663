export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const clock: Clock = { now: () => Date.now() };
