import { readFileSync } from 'node:fs';
import path from 'node:path';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { scratchDir, type Files } from '../../../dev/maps/scratch';
import { readCameraLists } from '../../cameras/lists';

async function read(files: Files) {
  const rejected: string[] = [];
  const log = {
    progress() {},
    credit() {},
    reject: (_: string, line: number | undefined, reason: string) =>
      rejected.push(`${line}: ${reason}`),
  };
  return { records: await readCameraLists({ sourcesDir: scratchDir(files), log }), rejected };
}

const LIST = `CityName,RegionName,Address,DeptNm,BranchNm,Longitude,Latitude,direct,limit
設置縣市,設置市區鄉鎮,設置地址,管轄警局,管轄分局,經度,緯度,拍攝方向,速限
臺北市,中正區,中山路與民生路口,臺北市政府警察局,中正分局,121.52,25.05,北向南,50
臺北市,中正區,中山路隧道區間測速,臺北市政府警察局,中正分局,121.53,25.06,雙向,６０公里`;

describe('camera lists', () => {
  it.each(['utf8', 'big5'])('are read under two header rows in %s', async (encoding) => {
    expect(
      await read({ 'cameras/list.csv': iconv.encode(LIST, encoding, { addBOM: true }) })
    ).toMatchObject({
      rejected: [],
      records: [
        { lat: 25.05, lon: 121.52, limitKmh: 50, facings: [{ headingDeg: 180 }], isAverage: false },
        { limitKmh: 60, facings: [], isAverage: true },
      ],
    });
  });

  it('lose only their bad rows, each with its line and reason', async () => {
    const { records, rejected } = await read({
      'cameras/list.csv': `${LIST}\n,,,,,0,0,雙向,50\n,,,,,121.6219225.03584,25.03,雙向,50\n,,,,,121.5,25,雙向,`,
    });
    expect(records).toHaveLength(2);
    expect(rejected).toEqual([
      "5: 0, 0 is outside the map's coverage",
      '6: "25.03, 121.6219225.03584" is not a position',
      '7: "" is not a speed limit',
    ]);
  });

  it('give a zone for each pair of ends in a cell', async () => {
    const { records } = await read({
      'cameras/zones.csv': `limit,start latitude,start longitude,end latitude,end longitude,direct
80公里（大貨車70公里）,25.01 25.03,121.1 121.3,25.02 25.04,121.2 121.4,雙向
40公里,25.05,121.5,25.06,121.6,雙向`,
    });
    expect(records.map(({ lon, zoneEnd, limitKmh }) => [lon, zoneEnd?.lon, limitKmh])).toEqual([
      [121.1, 121.2, 80],
      [121.3, 121.4, 80],
      [121.5, 121.6, 40],
      [121.6, 121.5, 40],
    ]);
  });

  it('are refused by name when they are some other table', async () => {
    await expect(read({ 'cameras/fares.csv': 'gantry,fare\n01F,7' })).rejects.toThrow(
      /fares\.csv: found no header/
    );
  });
});

describe.skipIf(!process.env.SHUNLU_SAMPLES)("the publishers' other files", () => {
  const sample = (name: string) =>
    read({
      [`cameras/${name}`]: readFileSync(path.join(process.env.SHUNLU_SAMPLES!, 'formats', name)),
    });

  it("reads the 2024 list with Matsu's three cameras, and without the three at 0,0", async () => {
    const { records, rejected } = await sample('NPA_TD1.2024-12.csv');
    expect(records.length + rejected.length).toBe(2410);
    expect(records.filter(({ lat }) => lat > 26)).toHaveLength(3);
    expect(rejected.filter((reason) => /: 0(\.0)?, 0/.test(reason))).toHaveLength(3);
    expect(rejected.length).toBeLessThan(10);
  });

  it('reads the freeway list', async () => {
    const { records, rejected } = await sample('freeway_13940.excerpt.csv');
    expect(records[0]).toMatchObject({
      place: '國道一號南向2公里',
      limitKmh: 100,
      facings: [{ headingDeg: 180 }],
    });
    expect([records.length, rejected.length]).toEqual([12, 1]);
  });
});
