import { describe, expect, it } from 'vitest';
import { spokenPrompt } from '../../text/spoken';
import { VIADUCT, draw, oneWay } from './drive';

describe('a viaduct over a street', async () => {
  const link = oneWay('trunk_link');
  const { says, turns } = await draw(
    `
      G---------------E----------------------------F-------------------H
      A-----B---------------------------------------------------C------D`,
    {
      gridM: 12,
      ways: {
        ABCD: oneWay('secondary', '市民大道'),
        GEFH: oneWay('trunk', '市民大道高架道路', VIADUCT),
        BE: link,
        FC: link,
      },
    }
  );

  it('says 上高架 and 下匝道', () => {
    expect(says('ABEFCD')).toEqual([
      '靠左上高架，進入市民大道高架道路',
      '靠右下匝道，進入市民大道',
    ]);
  });

  it('says 走平面 though the street runs straight on', () => {
    expect(says('ABCD')).toEqual(['靠右走平面，繼續走市民大道']);
  });

  it('says the deck in the earliest prompt, not only at the ramp', () => {
    const early = (marks: string) =>
      spokenPrompt({ step: turns(marks)[0], distanceM: 1000, language: 'zh' });
    expect(early('ABEFH')).toContain('上高架');
    expect(early('ABCD')).toContain('走平面');
  });

  it('says nothing to a driver who stays on top', () => expect(says('GEFH')).toEqual([]));
});

it('tells an underpass from the lanes beside it', async () => {
  const street = oneWay('secondary', '基隆路');
  const { says } = await draw(
    `
      A-----B---C--------------------D
      .         E--------------------F`,
    { gridM: 12, ways: { ABC: street, CD: { ...street, tunnel: 'yes', layer: '-1' }, BEF: street } }
  );
  expect(says('ABCD')).toEqual(['靠左走地下道，繼續走基隆路']);
  expect(says('ABEF')).toEqual(['靠右走平面，繼續走基隆路']);
});
