import { describe, expect, it } from 'vitest';
import { realMaps } from '../../../dev/maps/realMaps';
import { distanceM } from '../../geo/point';
import { resultsFor } from './support';

describe.skipIf(!process.env.SHUNLU_SOURCES)('on real data', () => {
  it.each([
    ['110台北市信義區信義路5段7號89樓', '信義路五段7號', 25.0337, 121.5645],
    ['台北縣板橋市縣民大道2段7號', '縣民大道二段7號', 25.0141, 121.4638],
    ['台北101', '台北101', 25.0338, 121.5645],
    ['ㄊㄅㄔㄓ', '臺北車站', 25.0478, 121.517],
    ['xmj', '厦門街', 25.0235, 121.5185],
    ['北車', '臺北車站', 25.0478, 121.517],
    ['台大', '國立臺灣大學', 25.0168, 121.5385],
    ['故宮', '國立故宮博物院', 25.1016, 121.5488],
    ['jiufen', '九份老街', 25.1087, 121.8437],
    ['礁溪', '礁溪鄉', 24.8245, 121.7715],
  ])(
    '%s finds %s',
    async (query, name, lat, lon) => {
      const [first] = resultsFor((await realMaps()).atlas, query);
      expect(first).toMatchObject({ name, approximate: false });
      expect(distanceM(first, { lat, lon })).toBeLessThan(600);
    },
    600_000
  );
});
