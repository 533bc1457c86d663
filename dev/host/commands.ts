import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from './cached';

const { resolve } = createRequire(import.meta.url);

/** Node's arguments that run `shunlu` from its source. */
export const SHUNLU = [
  '--import',
  pathToFileURL(resolve('tsx')).href,
  path.join(ROOT, 'mapmaker/cli.ts'),
];

/** Only progress and errors are shown, on standard error. */
async function runNode(name: string, words: string[], cwd?: string): Promise<void> {
  const child = spawn(process.execPath, words, {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${name} failed`);
}

export function runShunlu(words: string[]): Promise<void> {
  return runNode(`shunlu ${words[0]}`, [...SHUNLU, ...words]);
}

export function runExpo(workspace: string, words: string[]): Promise<void> {
  return runNode(
    `expo ${words[0]}`,
    [resolve('expo/bin/cli'), ...words],
    path.resolve(ROOT, workspace)
  );
}
