import type { ZodType } from 'zod';

/** A request that is turned down. Fastify answers with its status and its message. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** Refuses a value that doesn't fit, and names the first field at fault. */
export function accepted<T>(schema: ZodType<T>, value: unknown, what: string): T {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal(400, `${[what, ...path].join('.')}: ${message}`);
}
