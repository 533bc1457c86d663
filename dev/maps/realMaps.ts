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
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { buildMaps } from '@shunlu/mapmaker/build/buildMaps';
import { openMaps } from '@shunlu/mapmaker/packages/open';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CACHE = path.join(ROOT, '.cache', 'real-maps');

export interface RealMaps {
  atlas: RegionMap[];
  /** The main island's. */
  map: RegionMap;
  dir: string;
}

/** Changes when a file in one of the folders does. */
function stampOf(folders: string[]): string {
  const files = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => !/node_modules|__tests__|^dist|tsbuildinfo/.test(name))
      .map((name) => ({ name, stats: statSync(path.join(folder, name)) }))
      .filter(({ stats }) => stats.isFile())
      .map(({ name, stats }) => [name, stats.size, stats.mtimeMs].join())
  );
  return hash('sha256', files.sort().join()).slice(0, 12);
}

async function buildOnce(sourcesDir: string): Promise<string> {
  const stamp = stampOf([sourcesDir, path.join(ROOT, 'mapmaker'), path.join(ROOT, 'engine')]);
  const dir = path.join(CACHE, stamp);
  if (existsSync(dir)) return dir;
  mkdirSync(CACHE, { recursive: true });
  for (const stale of readdirSync(CACHE).filter((name) => name.length === stamp.length)) {
    rmSync(path.join(CACHE, stale), { recursive: true, force: true });
  }
  // Test workers may build at the same time, so each has a folder of its own until it is done.
  const outDir = mkdtempSync(`${dir}-`);
  try {
    await buildMaps({ sourcesDir, outDir });
    if (!existsSync(dir)) renameSync(outDir, dir);
  } finally {
    rmSync(outDir, { recursive: true, force: true });
  }
  return dir;
}

async function open(): Promise<RealMaps> {
  const { SHUNLU_MAPS, SHUNLU_SOURCES } = process.env;
  const dir = SHUNLU_MAPS || (SHUNLU_SOURCES && (await buildOnce(SHUNLU_SOURCES)));
  if (!dir) throw new Error('set SHUNLU_SOURCES or SHUNLU_MAPS to test on real data');
  const atlas = openMaps(dir);
  return { atlas, map: atlas[0], dir };
}

let opened: Promise<RealMaps> | undefined;

/** The packages in SHUNLU_MAPS, or else those of SHUNLU_SOURCES, built once and kept in .cache/. */
export function realMaps(): Promise<RealMaps> {
  return (opened ??= open());
}
