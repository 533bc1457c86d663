import { openColumns } from '../../format/columns';
import { perMap } from '../../format/regionMap';
import { lastAtMost } from '../../geo/line';
import type { LatLon } from '../../geo/point';
import { districtAt, districtsOf } from '../areas';
import { paged } from '../storage/pages';
import { SortedTexts, textAt } from '../storage/texts';
import { Varints } from '../storage/varints';
import { DOOR_UNITS_PER_DEGREE, readLanes, type Spot } from './streetRecord';

/**
 * A street is one district's share of a road section, a named lane, a hamlet, or a village whose
 * doors have no road. Streets are in the order of their keys.
 */
export const ADDRESSES_LAYOUT = {
  keyStarts: 'u32',
  keyUnits: 'u16',
  nameStarts: 'u32',
  nameUnits: 'u16',
  district: 'u16',
  importance: 'u8',
  y: 'i32',
  x: 'i32',
  recordStarts: 'u32',
  records: 'u8',
  /** Each district's streets with the most doors, most first. */
  mainStarts: 'u32',
  mainStreets: 'u32',
  villageStarts: 'u32',
  villageUnits: 'u16',
  /** The grid cells that have doors, ascending, and the streets of each as varint steps. */
  cells: 'u32',
  cellStarts: 'u32',
  cellStreets: 'u8',
} as const;

/** Cells are 512 door units wide: about 550 m. */
const CELL_BITS = 9;

export function cellOf({ y, x }: Spot): number {
  return (y >> CELL_BITS) * 0x10000 + (x >> CELL_BITS);
}

export function toSpot({ lat, lon }: LatLon): Spot {
  return { y: Math.round(lat * DOOR_UNITS_PER_DEGREE), x: Math.round(lon * DOOR_UNITS_PER_DEGREE) };
}

export function toPoint({ y, x }: Spot): LatLon {
  return { lat: y / DOOR_UNITS_PER_DEGREE, lon: x / DOOR_UNITS_PER_DEGREE };
}

export const streetsOf = perMap((map) => {
  const columns = openColumns(ADDRESSES_LAYOUT, paged(map.section('addresses')));
  const districts = districtsOf(map);
  const district = columns.district.read();
  const [y, x] = [columns.y.read(), columns.x.read()];
  const recordStarts = columns.recordStarts.read();
  const cells = columns.cells.read();
  const spot = (street: number): Spot => ({ y: y[street], x: x[street] });

  return {
    count: district.length,
    keys: new SortedTexts(columns.keyStarts.read(), columns.keyUnits.read()),
    importance: columns.importance.read(),
    district: (street: number) => districtAt(districts, district[street]),
    point: (street: number) => toPoint(spot(street)),
    name: (street: number) => textAt(columns.nameStarts, columns.nameUnits, street),
    village: (index: number) => textAt(columns.villageStarts, columns.villageUnits, index),

    lanes(street: number, last?: string) {
      const record = columns.records.read(recordStarts[street], recordStarts[street + 1]);
      return readLanes(record, spot(street), last);
    },

    mainStreets(districtCode: number): number[] {
      const at = districts.findIndex(({ code }) => code === districtCode);
      if (at < 0) return [];
      const [start, end] = columns.mainStarts.read(at, at + 2);
      return [...columns.mainStreets.read(start, end)];
    },

    inCell(cell: number): number[] {
      const at = lastAtMost(cells, cell);
      if (cells[at] !== cell) return [];
      const [start, end] = columns.cellStarts.read(at, at + 2);
      const steps = new Varints(columns.cellStreets.read(start, end));
      const found: number[] = [];
      for (let street = 0; !steps.done;) found.push((street += steps.next()));
      return found;
    },
  };
});

export type Streets = ReturnType<typeof streetsOf>;
