import fc from 'fast-check';
import { it } from 'vitest';
import { insideTest } from '../../osm/polygons';
import { Outlines } from '../../tiles/outlines';

const pointWithin = (most: number) => {
  const degrees = fc.integer({ min: -most, max: most });
  return fc.record({ lat: degrees, lon: degrees });
};

it('reads a shape that covers the same ground within the bounds asked for', () => {
  const corners = fc.array(pointWithin(40), { minLength: 3, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(corners, pointWithin(9), (ring, point) => {
      const outlines = new Outlines();
      outlines.push([[...ring, ring[0]]]);
      const near = outlines.read(0, (lat, lon) => ({ lat, lon }), [-10, -10, 10, 10]);
      return insideTest(near)(point) === insideTest(outlines.at(0))(point);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
