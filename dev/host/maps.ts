import path from 'node:path';
import { DEMO_LABEL } from '../demo/start';
import { cached } from './cached';
import { runShunlu } from './commands';

function buildOnce(name: string, sourcesDir: string, options: string[]): Promise<string> {
  return cached(name, [path.resolve(sourcesDir), 'mapmaker', 'engine'], (dir) =>
    runShunlu(['build', sourcesDir, '--out', dir, ...options])
  );
}

/** The packages of a sources folder. */
export function mapsFrom(sourcesDir: string): Promise<string> {
  return buildOnce('maps', sourcesDir, []);
}

export function demoSources(): Promise<string> {
  return cached('demo-sources', ['dev/demo', 'dev/maps'], async (dir) =>
    (await import('../demo/sources')).writeDemoSources(dir)
  );
}

export async function demoMaps(): Promise<string> {
  return (
    process.env.SHUNLU_DEMO_MAPS ??
    buildOnce('demo-maps', await demoSources(), ['--label', DEMO_LABEL])
  );
}

/** Builds the maps that tests need, and names them in the environment for every test process. */
export async function shareMaps(): Promise<void> {
  const { env } = process;
  env.SHUNLU_DEMO_SOURCES ??= await demoSources();
  env.SHUNLU_DEMO_MAPS = await demoMaps();
  if (env.SHUNLU_SOURCES) env.SHUNLU_MAPS ??= await mapsFrom(env.SHUNLU_SOURCES);
}
