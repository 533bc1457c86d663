import type { ZodObject, ZodType } from 'zod';

type Fields = Record<string, unknown>;

/** A list or a table without its entries that break the rule. */
function soundEntries(value: unknown, broken: Set<PropertyKey>): unknown {
  if (Array.isArray(value)) return value.filter((_, index) => !broken.has(index));
  return Object.fromEntries(Object.entries(value ?? {}).filter(([key]) => !broken.has(key)));
}

/** All that is valid in stored fields, so that one damaged record or setting loses no other. */
export function salvage(schema: ZodObject, stored: Fields): { kept: Fields; whole: boolean } {
  const kept: Fields = {};
  let whole = true;
  for (const [field, rule] of Object.entries<ZodType>(schema.shape)) {
    if (stored[field] === undefined) continue;
    let result = rule.safeParse(stored[field]);
    if (result.error) {
      whole = false;
      const broken = new Set(result.error.issues.map(({ path }) => path[0]));
      result = rule.safeParse(soundEntries(stored[field], broken));
    }
    if (result.success) kept[field] = result.data;
  }
  return { kept, whole };
}
