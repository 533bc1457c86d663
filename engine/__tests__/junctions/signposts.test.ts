import { describe, expect, it } from 'vitest';
import { forkSigns } from '../../junctions/scene/signs';
import { draw, freeway, oneWay, ramp, road } from '../steps/drive';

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

it('signs an expressway that starts on a long bridge as the banner names it', async () => {
  const { map, arc, says } = await draw(
    `
      .         C
      A---B
      .         D-----E`,
    {
      gridM: 150,
      ways: {
        AB: oneWay('trunk', '市民大道高架道路'),
        BC: oneWay('trunk', '堤頂大道'),
        BD: oneWay('trunk', '正氣橋'),
        DE: oneWay('trunk', '環東大道'),
      },
    }
  );
  expect(says('ABDE')[0]).toContain('環東大道');
  expect(forkSigns(map, arc('AB'), [arc('BC'), arc('BD')])[1].title).toBe('環東大道');
});
