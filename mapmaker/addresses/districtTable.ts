import { packJson } from '@shunlu/engine/format/json';
import { regionAt, type Region } from '@shunlu/engine/geo/coverage';
import { boundsOf, type LatLon } from '@shunlu/engine/geo/point';
import type { District as StoredDistrict } from '@shunlu/engine/search/areas';
import { loadDistricts, type District, type Districts } from '../sources/districts';

/** A door may lie about 2 km outside its district's simplified outline, on new land or a pier. */
const MARGIN_DEGREES = 0.02;

function tabulate({ all, at, byCode, credit }: Districts) {
  const indexes = new Map<District | undefined, number>(all.map((found, index) => [found, index]));
  const rows = all.map(({ code, name, county, polygons }) => {
    // Kaohsiung's Cijin District also holds islands in the South China Sea.
    const shores = polygons.map(([outer]) => outer).filter((ring) => regionAt(ring[0]));
    const region: Region = (shores[0] && regionAt(shores[0][0])) ?? 'taiwan';
    return { code: Number(code), county, name, region, bounds: boundsOf(shores.flat()) };
  });
  const byName = new Map<string | undefined, number[]>();
  rows.forEach(({ name }, index) => byName.set(name.zh, [...(byName.get(name.zh) ?? []), index]));

  function mayHold(index: number, { lat, lon }: LatLon): boolean {
    const [west, south, east, north] = rows[index].bounds;
    return Math.max(west - lon, lon - east, south - lat, lat - north) <= MARGIN_DEGREES;
  }

  return {
    rows,
    credit,
    at: (point: LatLon) => indexes.get(at(point)),
    byCode: (code: string) => indexes.get(byCode(code)),
    mayHold,
    /** A village that was resettled after a landslide keeps its old township's addresses. */
    countyMayHold: (index: number, point: LatLon) =>
      mayHold(index, point) ||
      rows.some(
        ({ county }, other) => county.zh === rows[index].county.zh && mayHold(other, point)
      ),
    named: (name: string | undefined, point: LatLon) =>
      byName.get(name?.replace('台', '臺'))?.find((index) => mayHold(index, point)),
    pack: () => packJson(rows.map(({ bounds: _, ...stored }): StoredDistrict => stored)),
  };
}

export type DistrictTable = ReturnType<typeof tabulate>;

const tables = new WeakMap<Districts, DistrictTable>();

/** The districts by their places in a package's `districts` section. */
export function districtTable(sourcesDir: string): DistrictTable {
  const districts = loadDistricts(sourcesDir);
  const table = tables.get(districts) ?? tabulate(districts);
  tables.set(districts, table);
  return table;
}
