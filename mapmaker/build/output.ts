import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  renameSync,
  rmSync,
  rmdirSync,
  statSync,
} from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';
import { packagePath } from '../packages/open';

export function hasPackages(dir: string): boolean {
  return REGIONS.some((region) => existsSync(packagePath(dir, region)));
}

/** Refuses a place that can't take packages before the build, rather than after it. */
export function checkOutDir(outDir: string): void {
  if (existsSync(outDir) && !statSync(outDir).isDirectory()) {
    throw new Error(`${outDir}: not a folder`);
  }
  const made = mkdirSync(outDir, { recursive: true });
  if (made) rmdirSync(outDir);
  else accessSync(outDir, constants.W_OK);
}

/**
 * Replaces a folder's packages, and touches nothing else in it. All are on the disk under other
 * names before the first is renamed, so a build that fails or is killed leaves the earlier one.
 */
export async function writePackages(outDir: string, packages: Map<Region, Uint8Array[]>) {
  mkdirSync(outDir, { recursive: true });
  const staged = (region: Region) => `${packagePath(outDir, region)}.partial`;
  try {
    for (const [region, pieces] of packages) {
      await writeFile(staged(region), pieces, { flush: true });
    }
    for (const region of REGIONS) {
      if (packages.has(region)) renameSync(staged(region), packagePath(outDir, region));
      else rmSync(packagePath(outDir, region), { force: true });
    }
  } catch (cause) {
    throw new Error(`${outDir}: ${(cause as Error).message}`, { cause });
  } finally {
    for (const region of REGIONS) rmSync(staged(region), { force: true });
  }
}
