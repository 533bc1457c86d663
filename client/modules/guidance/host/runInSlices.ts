import type { Job } from '@shunlu/engine/work/job';

/** A slice ends at the job's first pause after this, which keeps it well under 50 ms. */
const SLICE_MS = 16;

/** Runs a job between the thread's other work. Gives nothing if `stop` fires first. */
export async function runInSlices<T>(
  job: Job<T>,
  nextTurn: () => Promise<void>,
  stop?: AbortSignal
): Promise<T | undefined> {
  // The tap that asked for the work is answered on screen first.
  for (await nextTurn(); !stop?.aborted; await nextTurn()) {
    const until = performance.now() + SLICE_MS;
    do {
      const step = job.next();
      if (step.done) return step.value;
    } while (performance.now() < until);
  }
  return undefined;
}
