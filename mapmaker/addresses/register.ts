import type { LatLon } from '@shunlu/engine/geo/point';
import type { HouseNumber } from '@shunlu/engine/search/addresses/houseNumber';
import {
  addressKey,
  tidyAddress,
  withSignedNumerals,
} from '@shunlu/engine/search/addresses/spelling';
import type { Door, Spot } from '@shunlu/engine/search/addresses/streetRecord';
import { toPoint } from '@shunlu/engine/search/addresses/streets';
import { NumberList } from '../osm/numberList';
import { Interned } from '../text/interned';

/** A street's own frontage, or one of its numbered lanes and alleys. */
export interface Way {
  /** Such as 27巷3弄; empty for the street itself. */
  name: string;
  /** The last of its doors in the register, or -1. */
  lastRow: number;
  /** The middle of its road on the map. */
  spot?: Spot;
  /** Where the map shows it leaving the way that it is numbered from. */
  mouth?: Spot;
}

export interface Street {
  district: number;
  name: string;
  key: string;
  ways: Map<string, Way>;
  lengthM: number;
}

export interface Village {
  district: number;
  name: string;
  doorCount: number;
  /** Some of its doors, to find its middle by. */
  samples: LatLon[];
}

const SAMPLE_EVERY = 32;

export interface SourcedDoor extends Door {
  isFromOsm: boolean;
}

export interface DoorSite extends Spot {
  village: number;
  neighbourhood: number;
  isFromOsm: boolean;
}

const NUMBERED_LANE = /\d+(之\d+)?[^\d路街段線號]*[巷弄衖].*$|$/;
/** Longer than any real street with its lanes. */
const LONGEST_PATH = 60;

const Field = { earlier: 0, y: 1, x: 2, number: 3, sub: 4, mark: 5, village: 6 } as const;
const FIELDS = Object.keys(Field).length;

export const compact = (text: string) => tidyAddress(text).replace(/\s/g, '');

/** Every door of a build. There are ten million, so they are rows of numbers chained by way. */
export class Register {
  readonly streets = new Map<string, Street>();
  /** By their numbers, which start at 1. */
  readonly villages: Village[] = [];
  private readonly villageIds = new Interned();
  private readonly marks = new Interned();
  private readonly rows = new NumberList(Int32Array);
  private readonly written = new Map<string, Way | undefined>();

  /** The way that a street, lane and alley name, written as any source writes them. */
  way(district: number, path: string): Way | undefined {
    const id = `${district} ${path}`;
    let way = this.written.get(id);
    if (!way) this.written.set(id, (way = this.locate(district, path)?.way));
    return way;
  }

  locate(district: number, path: string): { street: Street; way: Way } | undefined {
    const tidy = withSignedNumerals(tidyAddress(path).replace(/(?<![a-z.]) +| +(?![a-z])/gi, ''));
    const laneAt = tidy.replaceAll('衕', '衖').search(NUMBERED_LANE);
    const [name, lane] = [tidy.slice(0, laneAt), tidy.slice(laneAt).replaceAll('衕', '衖')];
    const key = addressKey(name);
    if (!key || tidy.length > LONGEST_PATH) return undefined;

    const id = `${district} ${key}`;
    const street = this.streets.get(id) ?? { district, name, key, ways: new Map(), lengthM: 0 };
    this.streets.set(id, street);
    const way = street.ways.get(lane) ?? { name: lane, lastRow: -1 };
    street.ways.set(lane, way);
    return { street, way };
  }

  village(district: number, name: string): number {
    if (!name) return 0;
    const index = this.villageIds.indexOf(`${district} ${name}`);
    this.villages[index] ??= { district, name, doorCount: 0, samples: [] };
    return index;
  }

  add(way: Way, house: HouseNumber, site: DoorSite): void {
    const { rows } = this;
    const number = house.number * 4 + (house.isSubLast ? 2 : 0) + (site.isFromOsm ? 1 : 0);
    const sub = house.sub * 0x1000 + site.neighbourhood;
    const mark = house.mark ? this.marks.indexOf(house.mark) : 0;
    const row = [way.lastRow, site.y, site.x, number, sub, mark, site.village];
    // The flats of a building come one after another.
    const last = way.lastRow * FIELDS;
    if (row.every((value, at) => at === Field.earlier || value === rows.values[last + at])) return;
    way.lastRow = rows.length / FIELDS;
    for (const value of row) rows.push(value);
    const village = this.villages[site.village];
    if (village && village.doorCount++ % SAMPLE_EVERY === 0) village.samples.push(toPoint(site));
  }

  /** In the order they were added. */
  doors(way: Way): SourcedDoor[] {
    const { values } = this.rows;
    const doors: SourcedDoor[] = [];
    for (let at = way.lastRow * FIELDS; at >= 0; at = values[at + Field.earlier] * FIELDS) {
      const [number, sub] = [values[at + Field.number], values[at + Field.sub]];
      doors.push({
        number: number >> 2,
        sub: sub >> 12,
        isSubLast: (number & 2) !== 0,
        mark: this.marks.texts[values[at + Field.mark]],
        village: values[at + Field.village],
        neighbourhood: sub & 0xfff,
        y: values[at + Field.y],
        x: values[at + Field.x],
        isFromOsm: (number & 1) !== 0,
      });
    }
    return doors.reverse();
  }
}

/** A 鄰 as the sources write it, or 0. */
export function parseNeighbourhood(text = ''): number {
  return Number(/\d{1,3}/.exec(text.normalize('NFKC'))?.[0] ?? 0);
}
