import { packColumns } from '@shunlu/engine/format/columns';
import { packBlobs } from '@shunlu/engine/format/strings';
import { isRoad } from '@shunlu/engine/search/addresses/describe';
import { LANE_MOUTH } from '@shunlu/engine/search/addresses/houseNumber';
import { blankDoor, packStreet, type Door } from '@shunlu/engine/search/addresses/streetRecord';
import { ADDRESSES_LAYOUT, cellOf } from '@shunlu/engine/search/addresses/streets';
import { MAX_RESULTS } from '@shunlu/engine/search/ranking';
import { packTexts } from '@shunlu/engine/search/storage/texts';
import { packSteps } from '@shunlu/engine/search/storage/varints';
import { Interned, compareTexts } from '../text/interned';
import { distinctDoors } from './distinctDoors';
import type { Register, Street } from './register';

/** A lane's mouth stands in for doors only where the road has none within this many numbers. */
const MOUTH_GAP = 12;

function compareLanes(a: string, b: string): number {
  const padded = (name: string) => name.replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return compareTexts(padded(a), padded(b));
}

function lanesOf(street: Street, register: Register) {
  const lanes = new Map<string, Door[]>();
  for (const way of street.ways.values()) {
    lanes.set(way.name, distinctDoors(register.doors(way), isRoad(street.name)));
  }
  const doors = [...lanes.values()].flat();

  for (const { name, mouth } of street.ways.values()) {
    const [, parentName, digits] = (mouth && /^(|.*[巷弄])(\d{1,5})[巷弄]$/.exec(name)) ?? [];
    if (!mouth || !Number(digits)) continue;
    const [number, parent] = [Number(digits), lanes.get(parentName) ?? []];
    if (parent.some((door) => !door.mark && Math.abs(door.number - number) <= MOUTH_GAP)) continue;
    parent.push({ ...blankDoor({ ...mouth, village: 0 }), number, mark: LANE_MOUTH });
    lanes.set(parentName, parent);
  }
  for (const { name, spot } of street.ways.values()) {
    if (name && spot) lanes.get(name)?.push(blankDoor({ ...spot, village: 0 }));
  }
  const listed = [...lanes]
    .filter(([, own]) => own.length > 0)
    .sort(([a], [b]) => compareLanes(a, b))
    .map(([name, own]) => ({ name, doors: own.sort((a, b) => a.number - b.number) }));
  return { lanes: listed, doors };
}

/** From 4 for a farm track to 28 for a city's main road. */
function importanceOf({ name, lengthM }: Street, doorCount: number): number {
  const size = Math.round(2 * Math.log2(4 + doorCount + lengthM / 10));
  return Math.min(size, isRoad(name) ? 28 : 14);
}

/** `villageName` gives the name of a village of the register. */
export function packAddresses(
  streets: Street[],
  register: Register,
  districtCount: number,
  villageName: (village: number) => string
): { bytes: Uint8Array; doorCount: number } {
  const villages = new Interned();
  const cells = new Map<number, number[]>();
  // Packed district by district, so that neighbouring villages get numbers close together.
  const packed = streets
    .sort((a, b) => a.district - b.district || compareTexts(a.key, b.key))
    .flatMap((street) => {
      const { lanes, doors } = lanesOf(street, register);
      const first = lanes[0]?.doors ?? [];
      const spot = street.ways.get('')?.spot ?? first[first.length >> 1];
      if (!spot) return [];
      for (const door of doors) door.village &&= villages.indexOf(String(door.village));
      const { y, x } = spot;
      const record = packStreet(lanes, spot);
      return { street, y, x, record, doorCount: doors.length, cells: new Set(doors.map(cellOf)) };
    })
    .sort((a, b) => compareTexts(a.street.key, b.street.key));

  const byDistrict = Array.from({ length: districtCount }, (): number[] => []);
  packed.forEach((one, index) => {
    if (isRoad(one.street.name) || one.doorCount > 0) byDistrict[one.street.district].push(index);
    for (const cell of one.cells) {
      if (!cells.get(cell)?.push(index)) cells.set(cell, [index]);
    }
  });
  const size = (index: number) => packed[index].doorCount + packed[index].street.lengthM / 100;
  const main = byDistrict.map((own) => own.sort((a, b) => size(b) - size(a)).slice(0, MAX_RESULTS));
  let mainCount = 0;

  const keys = packTexts(packed.map(({ street }) => street.key));
  const names = packTexts(packed.map(({ street }) => street.name));
  const records = packBlobs(packed.map(({ record }) => record));
  const villageNames = packTexts(villages.texts.map((village) => villageName(Number(village))));
  const orderedCells = [...cells].sort(([a], [b]) => a - b);
  const cellStreets = packBlobs(orderedCells.map(([, inCell]) => packSteps(inCell)));
  const bytes = packColumns(ADDRESSES_LAYOUT, {
    keyStarts: keys.starts,
    keyUnits: keys.units,
    nameStarts: names.starts,
    nameUnits: names.units,
    district: packed.map(({ street }) => street.district),
    importance: packed.map(({ street, doorCount }) => importanceOf(street, doorCount)),
    y: packed.map(({ y }) => y),
    x: packed.map(({ x }) => x),
    recordStarts: records.starts,
    records: records.bytes,
    mainStarts: [0, ...main.map((own) => (mainCount += own.length))],
    mainStreets: main.flat(),
    villageStarts: villageNames.starts,
    villageUnits: villageNames.units,
    cells: orderedCells.map(([cell]) => cell),
    cellStarts: cellStreets.starts,
    cellStreets: cellStreets.bytes,
  });
  return { bytes, doorCount: packed.reduce((sum, { doorCount }) => sum + doorCount, 0) };
}
