import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { browserPath } from '../../e2e/support/browser';
import { ROOT } from './cached';
import { shareMaps } from './maps';

// `npm test`: the Node tests, the app's tests under jest-expo, then the browser journeys.

const coverage = process.env.CI ? ' --coverage' : '';
const suites = [
  { folder: '.', command: `vitest run${coverage}` },
  { folder: 'client', command: `jest${coverage}` },
  ...(browserPath ? [{ folder: '.', command: 'playwright test' }] : []),
];

await shareMaps();
const failed = suites.filter(
  ({ folder, command }) =>
    spawnSync(command, { cwd: path.join(ROOT, folder), shell: true, stdio: 'inherit' }).status !== 0
);

if (!browserPath)
  console.log('The browser journeys were skipped: no Chromium or Chrome is on PATH.');
if (!process.env.SHUNLU_SOURCES)
  console.log('The tests on real data were skipped: SHUNLU_SOURCES is not set.');
for (const { command } of failed) console.error(`Failed: ${command}`);
process.exitCode = failed.length;
