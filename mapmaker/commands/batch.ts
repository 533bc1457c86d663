import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { ZodType } from 'zod';

/** A day of fixes at one a second is about 10 MB. */
const MAX_LINE_CHARACTERS = 32_000_000;

/** Runs the engine's share of a request, and adds its time to the answer. */
export function timed<T extends object>(work: () => T): T & { ms: number } {
  const start = performance.now();
  const answer = work();
  return { ...answer, ms: Number((performance.now() - start).toFixed(3)) };
}

function answerLine<T>(line: string, schema: ZodType<T>, answer: (request: T) => object): object {
  const refuse = (message: string) => ({ error: 'bad-request', message, ms: 0 });
  if (line.length > MAX_LINE_CHARACTERS) return refuse('the line is over 32 million characters');
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return refuse('the line is not JSON');
  }
  const request = schema.safeParse(json);
  if (request.success) return answer(request.data);
  const [{ path, message }] = request.error.issues;
  return refuse(`${path.join('.') || 'request'}: ${message}`);
}

/** Answers each line of standard input with one line of JSON, as soon as it is ready. */
export async function runBatch<T>(schema: ZodType<T>, answer: (request: T) => object) {
  for await (const typed of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const line = typed.trim();
    if (!line) continue;
    const text = JSON.stringify(answerLine(line, schema, answer));
    if (!process.stdout.write(text + '\n')) await once(process.stdout, 'drain');
  }
}
