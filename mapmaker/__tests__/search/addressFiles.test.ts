import { readFileSync } from 'node:fs';
import { distanceM } from '@shunlu/engine/geo/point';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  COUNTY_HEADER,
  DAAN,
  QIANZHEN,
  XINYI,
  buildWorld,
  countyFile,
  countyRow,
  east,
  north,
  resultsFor,
  type World,
} from '../../../engine/__tests__/search/support';

const build = (content: string | Uint8Array, world?: World) =>
  buildWorld({ ...world, files: { 'addresses/county.csv': content } });

const ROWS = Array.from({ length: 12 }, (_, at) =>
  countyRow(east(DAAN, at * 10), `龍淵里,005,和平東路二段,,,,${at + 1}號`)
);
const PLAIN = countyFile(ROWS);

describe('a county’s file as it is really saved', () => {
  const checksum = async (content: string | Uint8Array) => {
    const { atlas, rejected } = await build(content);
    expect([atlas[0].header.counts.addresses, rejected]).toEqual([12, []]);
    return atlas[0].header.sections.find(({ name }) => name === 'addresses')?.sha256;
  };
  const ENGLISH =
    'countycode,areacode,village,neighbor,street、road、section,area,lane,alley,number,x_3826,y_3826';

  it.each([
    ['a BOM and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
    ['Big5', iconv.encode(PLAIN, 'big5')],
    ['a title and blank rows', `門牌位置數值資料\n\n${PLAIN.replaceAll('\n', '\n\n')}`],
    ['two header rows', countyFile([ENGLISH, ...ROWS])],
    ['English headings', PLAIN.replace(COUNTY_HEADER, ENGLISH)],
    [
      'other spellings',
      PLAIN.replace('街路段', '街（路段）').replace('號,橫座標', '號樓,TWD97橫坐標'),
    ],
    ['a spreadsheet’s figures', PLAIN.replaceAll('63000030', '"63,000,030.0"')],
    ['seven-digit codes', PLAIN.replaceAll('63000030', '6300300')],
  ])('gives the same map with %s', async (_, content) => {
    expect(await checksum(content)).toBe(await checksum(PLAIN));
  });

  it.skipIf(!process.env.SHUNLU_SAMPLES)('reads Kaohsiung’s own file', async () => {
    const file = readFileSync(`${process.env.SHUNLU_SAMPLES}/formats/kaohsiung.real-excerpt.csv`);
    const { atlas } = await build(file, { roads: [[{}, QIANZHEN, east(QIANZHEN, 99)]] });
    expect(atlas[0].header.counts.addresses).toBe(13);
    expect(resultsFor(atlas, '右昌1巷1弄11號')[0].address).toBe('高雄市楠梓區右昌一巷1弄11號');
  });
});

it('reports each row that it leaves out, with its line and the reason', async () => {
  const { rejected, atlas } = await build(
    countyFile([
      ROWS[0],
      ROWS[1].replace('63000030', '99'),
      ROWS[2].replace('3號', '空地'),
      ROWS[3].replace(/[\d.]+$/, ''),
      ROWS[4].replace(/[\d.]+$/, '2500000'),
      ROWS[5].replace('6號', '<b>6號</b>'),
    ])
  );
  expect(atlas[0].header.counts.addresses).toBe(1);
  expect(rejected).toEqual([
    { line: 3, reason: 'no district has the code "99"' },
    { line: 4, reason: '"空地" is not a house number' },
    { line: 5, reason: expect.stringContaining('is not a position') },
    { line: 6, reason: 'its position is outside its county' },
    { line: 7, reason: '"<b>6號</b>" is not a house number' },
  ]);
});

it('stops at a file that is not a list of doors, and names it', async () => {
  await expect(build('名稱,地址\n甲,乙')).rejects.toThrow(/county\.csv: found no header row/);
  await expect(build(PLAIN.replace(/[\d.]+,[\d.]+$/gm, '121.5,25.0'))).rejects.toThrow(
    /county\.csv: no row is usable; line 2/
  );
});

it('keeps a resettled village’s doors, which lie in another district', async () => {
  const { atlas } = await build(
    countyFile([
      countyRow(east(XINYI, 4000), '好茶里,1,古茶街,,,,1號').replace(/,\d{8},/, ',63000070,'),
    ])
  );
  expect(resultsFor(atlas, '古茶街1號')[0].address).toBe('臺北市萬華區古茶街1號');
});

it('keeps the position beside its neighbours for a door whose flats disagree', async () => {
  const stray = countyRow(north(DAAN, 900), '龍淵里,005,和平東路二段,,,,5號三樓');
  const { atlas } = await build(countyFile([stray, ...ROWS]));
  const found = resultsFor(atlas, '和平東路二段5號', north(DAAN, 900));
  expect(found.map((door) => Math.round(distanceM(door, DAAN)))).toEqual([40]);
});

it.each(['５G-,２H-,１９之８I-三樓', ',,５G-２H-１９之８I-３樓'])(
  'reads Hsinchu’s letters for 巷, 弄 and 號 in %s',
  async (cells) => {
    const { atlas } = await build(countyFile([countyRow(DAAN, `中興里,7,光明路,,${cells}`)]));
    expect(resultsFor(atlas, '光明路5巷2弄19-8號')[0]).toMatchObject({
      name: '光明路5巷2弄19之8號',
      approximate: false,
    });
  }
);

it('reads a temporary number whose 臨 is at the end of the street', async () => {
  const { atlas } = await build(
    countyFile([countyRow(DAAN, '永安里,6,中山西路三段臨,,,,３６２號')])
  );
  expect(resultsFor(atlas, '中山西路3段臨362號')[0]).toMatchObject({
    door: { road: '中山西路三段', number: '臨362號' },
    approximate: false,
  });
});

it('fills in a lost character from the road outside, and matches any where it can’t', async () => {
  const rows = [
    countyRow(DAAN, '龍淵里,1,山?路,,,,1號'),
    countyRow(north(DAAN, 600), '龍淵里,1,公?街,,,,2號'),
  ];
  const { atlas } = await build(countyFile(rows), {
    roads: [[{ name: '山脚路' }, DAAN, east(DAAN, 300)]],
  });
  const names = ['山腳路1號', '山?路1號', '公館街2號'].map(
    (query) => resultsFor(atlas, query)[0].name
  );
  expect(names).toEqual(['山脚路1號', '山脚路1號', '公□街2號']);
});

it('merges OpenStreetMap’s addresses with the county’s, one to a door', async () => {
  const at = (number: string) => ({ 'addr:street': '和平東路2段', 'addr:housenumber': number });
  const { atlas } = await build(PLAIN, {
    places: [
      [north(DAAN, 25), at('1號')],
      [east(DAAN, 200), at('20;22-1')],
      [east(DAAN, 201), { ...at('20'), 'addr:floor': '2' }],
      [east(DAAN, 300), { 'addr:full': '106臺北市大安區誠安里7鄰安東街50之5號一樓' }],
      [east(DAAN, 400), { 'addr:place': '六張犁', 'addr:housenumber': '臨3' }],
    ],
  });
  expect(atlas[0].header.counts.addresses).toBe(12 + 4);
  expect(distanceM(resultsFor(atlas, '和平東路二段1號')[0], DAAN)).toBeLessThan(1);
  for (const name of ['和平東路二段22之1號', '安東街50之5號', '六張犁臨3號']) {
    expect(resultsFor(atlas, name)).toMatchObject([{ name, approximate: false }]);
  }
});
