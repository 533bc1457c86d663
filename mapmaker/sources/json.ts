import { readFileSync } from 'node:fs';
import { ZodError, type ZodType } from 'zod';

/** `expected` completes "FILE: not …", such as "a list of attractions". */
export function readJsonFile<T>(file: string, schema: ZodType<T>, expected: string): T {
  const bytes = readFileSync(file);
  try {
    return schema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  } catch (cause) {
    const [issue] = cause instanceof ZodError ? cause.issues : [];
    const where = issue?.path.length ? ` (${issue.path.join('.')}: ${issue.message})` : '';
    throw new Error(`${file}: not ${expected} in UTF-8 JSON${where}`, { cause });
  }
}
