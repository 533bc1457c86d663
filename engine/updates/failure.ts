import { z } from 'zod';

export const updateFailureSchema = z.union([
  z.object({
    reason: z.enum([
      /** The app was built without a server's address. */
      'no-server',
      'unreachable',
      /** Not what was asked for: a Wi-Fi login page, changed bytes, or a range that was ignored. */
      'bad-answer',
      'not-published',
      'newer-format',
      'storage',
    ]),
  }),
  z.object({ reason: z.literal('no-space'), neededBytes: z.number(), freeBytes: z.number() }),
]);

export type UpdateFailure = z.infer<typeof updateFailureSchema>;

export class UpdateError extends Error {
  readonly failure: UpdateFailure;

  constructor(failure: UpdateFailure, cause?: unknown) {
    super(`the map download failed: ${failure.reason}`, { cause });
    this.name = 'UpdateError';
    this.failure = failure;
  }
}

/** The server names its own failures, so any other error came from the device's files. */
export function failureOf(error: unknown): UpdateFailure {
  return error instanceof UpdateError ? error.failure : { reason: 'storage' };
}

/** Whether another try, or another network, may succeed with nothing asked of the driver. */
export function isPassing({ reason }: UpdateFailure): boolean {
  return reason === 'unreachable' || reason === 'bad-answer';
}
