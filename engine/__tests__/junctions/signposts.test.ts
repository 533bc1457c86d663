import { describe, expect, it } from 'vitest';
import { draw, freeway, ramp, road } from '../steps/drive';

describe('a freeway with no mapped signs, due south from 汐止 into Yilan County', async () => {
  const exit = (name: string) => ({ highway: 'motorway_junction', name });
  const { says } = await draw(
    `
      PQA
      . B
      . C
      .XD
      .YE
      .ZF
      . G
      . H
      . I
      . J
      . K
      . L`,
    {
      gridM: 3000,
      origin: { lat: 25.07, lon: 121.64 },
      ways: {
        ABCDEFGHIJKL: freeway('5'),
        PQ: road('primary', '南深路'),
        QB: ramp(),
        CX: ramp(),
        DY: ramp(),
        YZ: road('tertiary'),
      },
      nodes: { C: exit('高公局交流道'), D: exit('坪林交流道') },
    }
  );

  it('points to the next interchange that is a town, and the next county', () => {
    expect(says('PQBCDEF')[0]).toMatch(/進入國道5號南下，往坪林、宜蘭$/);
  });

  it('signs an exit onto a nameless road with the town that it is in', () => {
    expect(says('ABCDYZ')[0]).toMatch(/下坪林交流道，往石碇$/);
  });
});
