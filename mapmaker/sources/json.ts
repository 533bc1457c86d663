import { readFileSync } from 'node:fs';
import { ZodError, type ZodType } from 'zod';
import { textOf } from './encoding';

/** `expected` completes "FILE: not …", such as "a list of attractions". */
export function readJsonFile<T>(file: string, schema: ZodType<T>, expected: string): T {
  const bytes = readFileSync(file);
  try {
    return schema.parse(JSON.parse(textOf(bytes)));
  } catch (cause) {
    const [issue] = cause instanceof ZodError ? cause.issues : [];
    const place = issue?.path.length ? `${issue.path.join('.')}: ` : '';
    const where = ` (${place}${(issue ?? (cause as Error)).message})`;
    throw new Error(`${file}: not ${expected} in JSON${where}`, { cause });
  }
}
