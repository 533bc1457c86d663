import { describe, expect, it } from 'vitest';
import { draw, oneWay, road } from './drive';

const circle = (more: Record<string, Record<string, string>> = {}) =>
  draw(
    `
      .      N    T
      .      |
      .      E
      .    F   D----U
      W---G     C---R
      .    H   B----V
      .      A
      .      |
      .      S`,
    {
      gridM: 10,
      ways: {
        ABCDEFGHA: road('secondary', '圓環', { junction: 'roundabout' }),
        SA: road('secondary', '南門路'),
        CR: road('secondary', '東門路'),
        EN: road('secondary', '北門路'),
        GW: road('secondary', '西門路'),
        ...more,
      },
    }
  );

describe('a roundabout', async () => {
  const { turns, says } = await circle();

  it('is one step that counts the exits', () => {
    expect(turns('SABCR')).toMatchObject([{ roundaboutExit: 1, maneuver: 'right' }]);
    expect(turns('SABCDEN')).toMatchObject([{ roundaboutExit: 2, maneuver: 'straight' }]);
    expect(says('SABCDEFGW')).toEqual(['在圓環走第三個出口，進入西門路']);
    expect(says('SABCDEFGHAS', 'en')).toEqual([
      'At the roundabout, take the fourth exit onto 南門路',
    ]);
  });

  it('gives no count to a trip that starts or ends on it', () => {
    expect(says('CDEN')).toEqual(['右轉進入北門路']);
    expect(says('SABC')).toEqual(['進入圓環']);
  });
});

it.each([
  ['a one-way entry', { TD: oneWay('residential') }, 2],
  ['a driveway', { DT: road('service', undefined, { service: 'driveway' }) }, 2],
  ['the local lanes of a road already counted', { BV: oneWay('secondary', '東門路') }, 2],
  ['a street', { DT: road('residential', '小北街') }, 3],
])('counts rightly past %s', async (_, ways, exit) => {
  expect((await circle(ways)).turns('SABCDEN')).toMatchObject([{ roundaboutExit: exit }]);
});
