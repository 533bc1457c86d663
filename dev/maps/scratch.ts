import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type Files = Record<string, string | Uint8Array>;

let root: string | undefined;

/** A new folder holding these files, which goes when the process ends. */
export function scratchDir(files: Files = {}): string {
  if (!root) {
    const made = (root = mkdtempSync(path.join(tmpdir(), 'shunlu-maps-')));
    process.once('exit', () => rmSync(made, { recursive: true, force: true }));
  }
  const dir = mkdtempSync(root + path.sep);
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(dir, name)), { recursive: true });
    writeFileSync(path.join(dir, name), content);
  }
  return dir;
}
