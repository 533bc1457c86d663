import { describe, expect, it } from 'vitest';
import { spokenPrompt } from '../../text/spoken';
import { bannerText } from '../../text/written';
import { draw, freeway, ramp, road } from './drive';

describe('an interchange', async () => {
  const { says, turns } = await draw(
    `
      .           H
      A---B-------------------C---D
      .       E---F---G
      .           |
      .           I`,
    {
      gridM: 50,
      ways: {
        ABCD: freeway('1'),
        BEF: ramp({ destination: '內湖;松山' }),
        FGC: ramp(),
        HFI: road('secondary', '堤頂大道'),
      },
      nodes: { B: { highway: 'motorway_junction', name: '堤頂交流道', ref: '18' } },
    }
  );

  it('is passed in silence', () => expect(says('ABCD')).toEqual([]));

  it("says the exit's side, name and signposted places, then the turn at its end", () => {
    expect(says('ABEFI')).toEqual(['靠右下堤頂交流道，往堤頂大道、內湖', '右轉進入堤頂大道']);
    const [exit] = turns('ABEFI');
    expect(exit).toMatchObject({ maneuver: 'ramp', form: 'exit', side: 'right' });
    expect(bannerText(exit, 'zh')).toEqual({ title: '堤頂大道 往內湖', detail: '出口 18 堤頂' });
  });

  it('names the freeway and its direction at the ramp, and says no more at the merge', () => {
    expect(says('IFGCD')).toEqual(['右轉上匝道，進入國道1號東向']);
  });

  it('says the merge to a driver who starts on the ramp', () => {
    expect(says('FGCD')).toEqual([expect.stringMatching(/^匯入國道1號/)]);
  });
});

it('says the side of an exit on the left, however gently it parts', async () => {
  const { turns } = await draw(
    `
      .                                        D--E
      A----B--------------------------------------C`,
    { gridM: 10, ways: { ABC: freeway('1'), BD: ramp(), DE: road('primary', '中正路') } }
  );
  expect(turns('ABDE')).toMatchObject([{ side: 'left', instruction: '靠左下交流道，進入中正路' }]);
});

describe('freeways that part', async () => {
  const { says, turns } = await draw(
    `
      . A
      . |
      . B
      . |
      . |
      . |
      . |D
      . ||
      . CE`,
    { gridM: 100, ways: { ABC: freeway('3'), BDE: freeway('5') } }
  );

  it('is never silent, on either branch', () => {
    expect(says('ABC')).toEqual(['靠右，繼續走國道3號南下']);
    expect(says('ABDE')).toEqual(['靠左，接國道5號南下']);
  });

  it('is spoken in words', () => {
    const [step] = turns('ABDE');
    expect(spokenPrompt({ step, distanceM: 1000, language: 'zh' })).toBe(
      '一公里後，靠左，接國道五號南下。'
    );
    expect(spokenPrompt({ step, language: 'en' })).toBe('Keep left to join Freeway 5 south.');
  });
});

it('says both the exit and the fork on its ramp, with the direction that each leads in', async () => {
  const { says } = await draw(
    `
      .                  JK
      .                  ||
      A---B--------------||---C
      .       D---E---F--GH
      .               I  ||
      .                  L|
      .                  MN`,
    {
      gridM: 60,
      ways: {
        ABC: freeway('2'),
        BDE: ramp(),
        EFH: ramp(),
        EIL: ramp(),
        JLM: freeway('1'),
        NHK: freeway('1'),
      },
      nodes: { B: { highway: 'motorway_junction', name: '機場系統交流道' } },
    }
  );
  expect(says('ABDEILM')).toEqual(['在機場系統交流道靠右，接國道1號南下', '靠右，接國道1號南下']);
  expect(says('ABDEFHK')).toEqual(['在機場系統交流道靠右，接國道1號北上', '靠左，接國道1號北上']);
});

it('says a rest area by name', async () => {
  const { says } = await draw(
    `
      A---B--------C
      .       D--E`,
    {
      gridM: 50,
      ways: { ABC: freeway('1'), BD: ramp({ name: '湖口服務區北上入口' }), DE: road('service') },
    }
  );
  expect(says('ABDE')).toEqual(['靠右進入湖口服務區']);
});

it('passes a collector road in silence, though it is tagged as the freeway', async () => {
  const { says } = await draw(
    `
      A---B-----------------C---D
      .       E---F-----G
      .               H`,
    { gridM: 50, ways: { ABCD: freeway('1'), BEFGC: freeway('1'), FH: ramp() } }
  );
  expect(says('ABCD')).toEqual([]);
  expect(says('ABEFH').map((text) => text.slice(0, 2))).toEqual(['靠右', '靠右']);
});
