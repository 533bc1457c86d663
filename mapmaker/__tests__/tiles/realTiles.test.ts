import { measureLine, nearestOnLine, pointAlong } from '@shunlu/engine/geo/line';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { landmarksOf } from '@shunlu/engine/landmarks/landmarks';
import { describe, expect, test } from 'vitest';
import { realMaps } from '../../../dev/maps/realMaps';
import { seededRandom } from '../../../dev/random';
import { drawn, propertiesOf } from './support';

describe.skipIf(!process.env.SHUNLU_SOURCES)('on real data', () => {
  test('a road that can be routed is drawn where it is', async () => {
    const { map } = await realMaps();
    const graph = graphOf(map);
    const random = seededRandom(1);
    for (let tried = 0; tried < 40; tried++) {
      const line = graph.line(Math.floor(random() * graph.edgeCount) * 2);
      const middle = pointAlong(line, line.lengthM / 2);
      const distancesM = (await drawn(map, 'road', middle))
        .flatMap(({ geometry: { type, coordinates } }) =>
          type === 'LineString' ? [coordinates] : coordinates
        )
        .map((points) => measureLine(points.map(([lon, lat]) => ({ lat, lon }))))
        .map((road) => nearestOnLine(road, middle).distanceM);
      expect(Math.min(...distancesM)).toBeLessThan(0.6);
    }
  });

  test('市民大道高架 is on a deck above 市民大道', async () => {
    const roads = await propertiesOf((await realMaps()).map, 'road', {
      lat: 25.0448,
      lon: 121.5437,
    });
    const decks = (name: string) =>
      roads.filter((road) => road.name === name).map(({ deck }) => deck);
    expect(new Set(decks('市民大道高架道路').map(Math.sign))).toEqual(new Set([1]));
    expect(decks('市民大道三段')).toContain(0);
  });

  test("Taipei's famous buildings have their models", async () => {
    const keys = landmarksOf((await realMaps()).map).map(({ modelKey }) => modelKey);
    const famous = [
      'taipei101',
      'presidentialOffice',
      'chiangKaiShekHall',
      'grandHotel',
      'taipeiMainStation',
    ];
    expect(keys).toEqual(expect.arrayContaining(famous));
  });
});
