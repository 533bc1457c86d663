import { describe, expect, it } from 'vitest';
import { distanceM } from '../../geo/point';
import { graphOf } from '../../graph/roadGraph';
import { search } from '../../search/search';
import { DAAN, JIAOXI, QIANZHEN, XINYI, resultsFor } from './support';
import { towns } from './towns';

const { atlas } = await towns();
const first = (query: string) => resultsFor(atlas, query)[0];
const names = (query: string) => resultsFor(atlas, query).map(({ name }) => name);

describe('a name', () => {
  it.each([
    ['the middle of it', '森林', '大安森林公園'],
    ['one character of it', '森', '大安森林公園'],
    ['simplified characters', '台北车站', '臺北車站'],
    ['its English name', 'forest park', '大安森林公園'],
    ['words in another order', '公園 森林', '大安森林公園'],
    ['a short form', '北車', '臺北車站'],
    ['a university’s short form', '台大', '國立臺灣大學'],
    ['a chain’s nickname', '小七', '7-Eleven'],
    ['a chain’s digits', '7-11', '7-Eleven'],
    ['another word for its kind', '台北火車站', '臺北車站'],
    ['a character that only sounds right', '東瓜茶', '冬瓜茶'],
    ['most of its characters', '大安森公園', '大安森林公園'],
    ['a night market’s other street', '通化夜市', '臨江街觀光夜市'],
    ['a chain with a branch that the map lacks', '全家幸福門市', '全家便利商店'],
    ['a chain with a word that the map lacks', '小七 廁所乾淨', '7-Eleven'],
    ['pinyin and English', 'linjiang street night market', '臨江街觀光夜市'],
  ])('is found by %s', (_, query, name) => {
    expect(first(query).name).toBe(name);
  });

  it('puts the tower before its shops, from anywhere or nowhere', () => {
    for (const near of [DAAN, QIANZHEN, undefined]) {
      expect(search(atlas, { query: '台北101', near })).toMatchObject({
        results: [{ name: '台北101' }, { name: '台北101紀念品店' }],
      });
    }
  });

  it('puts a town before a nearer shop named after it, on one of its streets', () => {
    const [town, ...others] = resultsFor(atlas, '礁溪');
    expect(town).toMatchObject({ name: '礁溪鄉', category: 'town' });
    expect(others.map(({ name }) => name)).toContain('礁溪蔥油餅');
    expect(graphOf(atlas[0]).edgesNear(town, 1)).not.toHaveLength(0);
  });

  it.each([
    '全家 礁溪',
    '礁溪 全家',
    '礁溪全家',
    '宜蘭縣礁溪鄉全家',
    '全家礁溪溫泉店',
    'familymart jiaoxi',
  ])('keeps to the area in %s', (query) => {
    expect(first(query)).toMatchObject({ name: 'FamilyMart', address: '宜蘭縣礁溪鄉礁溪路五段' });
  });

  it('marks what matched, and gives the distance', () => {
    expect(first('森林')).toMatchObject({ matched: [[2, 4]], distanceM: 200 });
    expect(first('台北 東側').matched).toEqual([
      [0, 2],
      [4, 6],
    ]);
    expect(resultsFor(atlas, 'tbcz')[1].matched).toEqual([[0, 4]]);
  });

  it.each(['', '  ', '？！', '查無此地', '路'.repeat(201)])('finds nothing for "%s"', (query) => {
    expect(names(query)).toEqual([]);
  });
});

describe('a kind of place', () => {
  it.each(['加油站', '附近的加油站', 'gas station'])('lists the nearest for %s', (query) => {
    expect(names(query)).toEqual(['台灣中油', '板橋加油站']);
  });

  it('is looked for around a place named with it', () => {
    expect(first('停車場').distanceM).toBe(50);
    expect(distanceM(first('台北101 停車場'), XINYI)).toBeCloseTo(150, 0);
    expect(distanceM(first('礁溪 溫泉'), JIAOXI)).toBeCloseTo(400, 0);
  });
});

describe('sounds', () => {
  it.each([
    'ㄊㄅㄔㄓ',
    'tbcz',
    'TBCZ',
    'tbchzh',
    'taibeichezhan',
    'ㄊㄞˊㄅㄟˇㄔㄜㄓㄢˋ',
    '台北ㄔㄓ',
  ])('%s finds 臺北車站', (query) => expect(first(query).name).toBe('臺北車站'));

  it.each([
    ['ㄔㄑㄋㄌ', 'cqnl', '重慶南路一段'],
    ['ㄔㄢㄉㄌ', 'cadl', '長安東路一段'],
    ['ㄒㄇㄐ', 'xmj', '厦門街'],
    ['ㄗㄨㄌ', 'zwl', '曾文路'],
  ])('%s and %s find %s, as Taiwan reads it', (zhuyin, pinyin, name) => {
    expect([first(zhuyin).name, first(pinyin).name]).toEqual([name, name]);
  });

  it('keeps ㄓ and ㄗ apart', () => {
    expect(names('ㄓㄨㄌ')).toEqual([]);
  });
});
