import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DEV_OPERATOR_TOKEN as TOKEN } from '../../../dev/host/operatorToken';
import { drawMap } from '../../../dev/maps/drawMap';
import { scratchDir } from '../../../dev/maps/scratch';
import { filler, fillerPackage } from '../../../dev/packages/filler';
import { define as publish } from '../../commands/publish';
import { define as serve } from '../../commands/serve';
import { runCommand } from './runCommand';

const CLI = path.join(import.meta.dirname, '../../cli.ts');
const { bytes } = fillerPackage('2027.01.04', { graph: filler('graph', 9000) });
const maps = scratchDir({ 'taiwan.shunlu': bytes });

test('the operator serves on loopback, publishes, and stops the server cleanly', async () => {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', CLI, 'serve', '--dir', scratchDir(), '--port', '0'],
    { env: { ...process.env, SHUNLU_OPERATOR_TOKEN: TOKEN } }
  );
  onTestFinished(() => void server.kill('SIGKILL'));
  const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(String(await once(server.stdout, 'data')))!;
  const words = [maps, '--server', `${url}/`];

  expect((await runCommand(publish, words, 'wrong')).error).toBe(`${url}/: wrong operator token`);
  expect((await runCommand(publish, words, TOKEN)).out).toEqual(['Published 2027.01.04: taiwan']);
  expect((await runCommand(publish, words, TOKEN)).err).toEqual(['taiwan: already on the server']);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
  expect((await runCommand(publish, words, TOKEN)).error).toContain(url);
});

test.each([
  ['no token', [maps, '--server', 'http://127.0.0.1'], '', /SHUNLU_OPERATOR_TOKEN is not set/],
  [
    'an address with no scheme',
    [maps, '--server', 'localhost:8787'],
    TOKEN,
    /must start with http/,
  ],
  [
    'a folder with no maps',
    [scratchDir(), '--server', 'http://127.0.0.1'],
    TOKEN,
    /not a folder of map/,
  ],
])('publishing with %s says so before it sends anything', async (_, words, token, cause) => {
  expect((await runCommand(publish, words, token)).error).toMatch(cause);
});

test('a map that lacks some of its parts is not published', async () => {
  const { dir } = await drawMap('A-B', {
    gridM: 100,
    ways: { AB: { highway: 'primary' } },
    parts: ['roads'],
  });
  const { error } = await runCommand(publish, [dir, '--server', 'http://127.0.0.1']);
  expect(error).toMatch(/not a whole map; .* --only hierarchy,cameras/);
});

test('a port that is not one is refused', async () => {
  const { error } = await runCommand(serve, ['--dir', scratchDir(), '--port', '80a']);
  expect(error).toMatch(/whole number from 0 to 65535/);
});
