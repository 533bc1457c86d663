import { spawnSync } from 'node:child_process';
import { Command } from 'commander';
import { describe, expect, it, vi } from 'vitest';
import { SHUNLU } from '../../../dev/host/commands';
import { drawMap } from '../../../dev/maps/drawMap';
import { define } from '../../commands/route';

const { dir, at } = await drawMap(
  `
  A--B----1----C--D P
     E---------F`,
  {
    gridM: 300,
    ways: {
      AB: { highway: 'primary', name: '中山路' },
      BC: {
        highway: 'trunk',
        ref: '64',
        oneway: 'yes',
        'motor_vehicle:conditional': 'no @ (22:00-23:00)',
      },
      BEFCD: { highway: 'primary', name: '民生路' },
    },
    nodes: { P: { amenity: 'hospital', name: '仁愛醫院' } },
    parts: ['roads', 'hierarchy', 'junctions', 'addresses', 'places'],
  }
);

async function printed(...words: string[]): Promise<string> {
  const command = new Command().exitOverride().configureOutput({ writeErr() {} });
  define(command);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  try {
    await command.parseAsync([dir, ...words], { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

describe('shunlu route', () => {
  const start = `${at('A').lat},${at('A').lon}`;

  it('goes from coordinates to a place found by name', async () => {
    const text = await printed(start, '仁愛醫院', '--at', '2026-03-18T12:00');
    expect(text).toMatch(/→ 仁愛醫院\n4\.8 km, \d min, 0 toll gantries/);
    expect(text).toMatch(/0\.0 km .*中山路/);
  });

  it('takes a time with a zone and no seconds', async () => {
    const trip = (time: string) => printed(start, `${at('D').lat},${at('D').lon}`, '--at', time);
    expect(await trip('2026-03-18T14:30Z')).toEqual(await trip('2026-03-18T22:30'));
  });

  it('names what is wrong', async () => {
    await expect(printed(start, '24.48,118.09')).rejects.toThrow('Outside map coverage');
    await expect(printed(start, '龍宮')).rejects.toThrow('龍宮: no such place');
    await expect(printed(start)).rejects.toThrow('FROM and TO');
    await expect(printed(start, start, '--at', 'noon')).rejects.toThrow('Write it like');
  });

  it('answers each line of a batch, and goes on after a failure', () => {
    const trip = { from: at('A'), to: at('D'), at: '2026-03-18T04:00:00Z' };
    const slow = {
      cameraId: '1',
      roadName: '台64線',
      ...at('1'),
      avgSpeedKmh: 59,
      level: 'slow',
      updatedAt: trip.at,
    };
    const requests = [
      { ...trip, kind: 'fastest', traffic: [slow] },
      { ...trip, kind: 'scenic' },
      { ...trip, to: { lat: 35.68, lon: 139.77 } },
      { ...trip, to: { lat: 23.57, lon: 119.58 } },
      trip,
      { ...trip, at: '2026-03-18T22:30' },
      { ...trip, at: '2026-03-18T10:30:00-0400' },
      { ...trip, at: '2026-03-18' },
    ];
    const { stdout, status } = spawnSync(process.execPath, [...SHUNLU, 'route', dir, '--batch'], {
      input: requests.map((request) => JSON.stringify(request)).join('\n'),
      env: { ...process.env, TZ: 'America/New_York' },
      encoding: 'utf8',
    });
    const answers = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(status).toBe(0);
    expect(answers).toMatchObject([
      { route: { kind: 'fastest', congestion: [{ level: 'slow' }] } },
      { error: 'bad-request' },
      { error: 'outside-coverage' },
      { error: 'region-not-installed' },
      { route: { kind: 'recommended', distanceM: 4800, congestion: [] } },
      { route: { distanceM: 5400 } },
      { route: { distanceM: 5400 } },
      { error: 'bad-request', message: expect.stringContaining('at: write it like') },
    ]);
    expect(answers.every(({ ms }) => ms >= 0)).toBe(true);
  });
});
