import { hash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.join(
  createRequire(import.meta.url).resolve('@shunlu/dev/package.json'),
  '../..'
);

const NOT_AN_INPUT =
  /^(\.|node_modules$|__tests__$|dist$|coverage$|android$|ios$)|\.(tsbuildinfo|generated\.json)$/;

function stampsOf(input: string): string[] {
  const stats = statSync(input, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return [`${input} ${stats?.size} ${stats?.mtimeMs}`];
  return readdirSync(input)
    .filter((name) => !NOT_AN_INPUT.test(name))
    .flatMap((name) => stampsOf(path.join(input, name)));
}

/** A folder in .cache/ that `make` fills once, and again when any of its inputs changes. */
export async function cached(
  name: string,
  inputs: string[],
  make: (dir: string) => Promise<unknown>
): Promise<string> {
  const home = path.join(ROOT, '.cache', name);
  const stamp = hash(
    'sha256',
    inputs.flatMap((input) => stampsOf(path.resolve(ROOT, input))).join()
  ).slice(0, 12);
  const dir = path.join(home, stamp);
  if (existsSync(dir)) return dir;

  mkdirSync(home, { recursive: true });
  for (const stale of readdirSync(home).filter(
    (other) => other.length === stamp.length && other !== stamp
  )) {
    rmSync(path.join(home, stale), { recursive: true, force: true });
  }
  // Test workers may make it at the same time, so each has a folder of its own until it is done.
  const unfinished = mkdtempSync(`${dir}-`);
  try {
    await make(unfinished);
    if (!existsSync(dir)) renameSync(unfinished, dir);
  } finally {
    rmSync(unfinished, { recursive: true, force: true });
  }
  return dir;
}
