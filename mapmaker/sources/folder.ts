import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** The files of one folder of the sources whose names match, in a fixed order; none if it is absent. */
export function sourceFiles(sourcesDir: string, folder: string, pattern: RegExp): string[] {
  const dir = path.join(sourcesDir, folder);
  if (!existsSync(dir)) return [];
  return readdirSync(dir)
    .filter((name) => !name.startsWith('.') && pattern.test(name))
    .sort()
    .map((name) => path.join(dir, name));
}
