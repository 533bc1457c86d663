import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { SHUNLU } from '../../../dev/host/commands';
import { towns } from '../../../engine/__tests__/search/towns';

const { dir } = await towns();
const run = (words: string[], input = '') =>
  spawnSync(process.execPath, [...SHUNLU, 'search', dir, ...words], { input, encoding: 'utf8' });

it('prints results for a person', () => {
  expect(run(['和平東路2段', '14號', '--near', '25.028,121.543']).stdout).toMatch(
    /^ 1\. 和平東路二段16號 {2}\(address, 0\.1 km, approximate\)\n {4}臺北市大安區和平東路二段16號 {2}25\.02800, 121\.54359\n$/
  );
});

it('answers each line of a batch, and goes on after a bad one', () => {
  const requests = [
    { query: 7 },
    { query: '24.48, 118.09' },
    { query: '路'.repeat(201) },
    { query: 'tbcz' },
  ];
  const { stdout, status } = run(
    ['--batch'],
    requests.map((line) => JSON.stringify(line)).join('\n')
  );
  const ms = expect.any(Number);
  const station = {
    name: '臺北車站',
    address: '臺北市中正區',
    category: 'station',
    approximate: false,
  };
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  ).toMatchObject([
    { error: 'bad-request', ms },
    { error: 'outside-coverage', ms },
    { error: 'bad-request', ms },
    { results: [{ ...station, lat: 25.042, lon: 121.518 }, {}], ms },
  ]);
});
