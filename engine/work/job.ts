/**
 * Long work that yields every few milliseconds. The app runs it in slices between frames, and
 * cancels it by dropping it; a command runs it straight through.
 */
export type Job<T> = Generator<void, T, void>;

export function runToEnd<T>(job: Job<T>): T {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}
