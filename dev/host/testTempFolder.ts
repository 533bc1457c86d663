import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Vitest kills its workers before they can tidy up, so they share one folder that this removes. */
export default function shareTempFolder(): () => void {
  const dir = mkdtempSync(path.join(tmpdir(), 'shunlu-tests-'));
  process.env.TMPDIR = dir;
  return () => rmSync(dir, { recursive: true, force: true });
}
