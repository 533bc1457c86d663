import { describe, expect, it } from 'vitest';
import { draw, oneWay, road } from './drive';

describe('two divided roads that cross', async () => {
  const [renai, dunhua] = [oneWay('primary', '仁愛路'), oneWay('primary', '敦化路')];
  const { says, turns } = await draw(
    `
      .     IM
      .     ||
      .     ||
      .     ||
      .     ||
      H-----GF-----E
      A-----BC-----D
      .     ||
      .     ||
      .     ||
      .     ||
      .     JL`,
    { gridM: 18, ways: { ABCD: renai, EFGH: renai, IGBJ: dunhua, LCFM: dunhua } }
  );

  it('has one instruction for each turn', () => {
    expect(says('ABCFM')).toEqual(['左轉進入敦化路']);
    expect(says('ABJ')).toEqual(['右轉進入敦化路']);
    expect(says('ABCD')).toEqual([]);
  });

  it('makes one U-turn of two lefts', () => {
    expect(turns('ABCFGH')).toMatchObject([
      { maneuver: 'uturn', instruction: '迴轉，繼續走仁愛路' },
    ]);
  });
});

it('keeps two lefts round a block apart', async () => {
  const { says } = await draw(
    `
      D----C--F
      A----B--E`,
    {
      gridM: 45,
      ways: {
        ABE: road('residential', '一街'),
        BC: road('residential', '二街'),
        DCF: road('residential', '三街'),
      },
    }
  );
  expect(says('ABCD')).toEqual(['左轉進入二街', '左轉進入三街']);
});

it('says nothing where a road divides and joins again', async () => {
  const [whole, half] = [road('secondary', '中華路'), oneWay('secondary', '中華路')];
  const { says } = await draw(
    `
      .    H--G
      A---B    E---F
      .    C--D`,
    { gridM: 10, ways: { AB: whole, BCDE: half, EGHB: half, EF: whole } }
  );
  expect(says('ABCDEF')).toEqual([]);
});

it('makes one turn of a slip road, where it begins', async () => {
  const { turns, says } = await draw(
    `
      .           H
      A-----B-----C----D
      .        E. |
      .          F|
      .           |
      .           G
      .           |
      .           I`,
    {
      gridM: 12,
      ways: {
        ABCD: road('primary', '中山路'),
        HCGI: road('primary', '中正路'),
        BEFG: oneWay('primary_link'),
      },
    }
  );
  expect(turns('ABEFGI')).toMatchObject([
    { instruction: '右轉進入中正路', atM: expect.closeTo(72, 0) },
  ]);
  expect(says('ABCD')).toEqual([]);
});

it('says inner or outer where a road parts into express and local lanes', async () => {
  const avenue = oneWay('primary', '臺灣大道');
  const { says } = await draw(
    `
      A-----B------------------------C
      .         D--------------------E`,
    { gridM: 12, ways: { ABC: avenue, BDE: avenue } }
  );
  expect(says('ABC')).toEqual(['靠內側，繼續走臺灣大道']);
  expect(says('ABDE')).toEqual(['靠外側，繼續走臺灣大道']);
});

it('says nothing where both branches pass an island and meet again', async () => {
  const street = oneWay('secondary', '民權路');
  const { says } = await draw(
    `
      .       C
      A---B       E---F
      .       D`,
    { gridM: 10, ways: { ABCEF: street, BDE: street } }
  );
  expect(says('ABDEF')).toEqual([]);
});
