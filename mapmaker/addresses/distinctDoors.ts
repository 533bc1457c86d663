import { distanceM } from '@shunlu/engine/geo/point';
import { toPoint } from '@shunlu/engine/search/addresses/streets';
import { compareTexts } from '../text/interned';
import type { SourcedDoor } from './register';

/** The flats of one number are pinned all over a large building. */
const SAME_BUILDING_M = 80;
/** OpenStreetMap often puts an address at the middle of a campus or a factory. */
const SAME_SITE_M = 400;
/** 8之1號 and 8號之1 are one door, unless the county puts them farther apart than this. */
const SAME_SPOT_M = 12;

/** A village has a number once in each of its hamlets. More is bad data, and must not be slow. */
const MOST_TWINS = 50;

function isSameDoor(kept: SourcedDoor, door: SourcedDoor): boolean {
  const metres = distanceM(toPoint(kept), toPoint(door));
  const differs = (field: 'village' | 'neighbourhood') =>
    kept[field] && door[field] && kept[field] !== door[field];
  if (door.isFromOsm && !kept.isFromOsm) return metres < SAME_SITE_M;
  if (differs('village') || kept.isSubLast !== door.isSubLast) return metres < SAME_SPOT_M;
  // A tall building can hold several 鄰.
  return metres < (differs('neighbourhood') ? SAME_BUILDING_M / 2 : SAME_BUILDING_M);
}

/** Where the very same address has two positions, the one beside its neighbour is right. */
function bestPlaced(twins: SourcedDoor[], neighbour: SourcedDoor): SourcedDoor[] {
  const metres = (door: SourcedDoor) => distanceM(toPoint(neighbour), toPoint(door));
  const best = new Map<string, SourcedDoor>();
  for (const door of twins) {
    const address = [door.village, door.neighbourhood, door.isSubLast].join();
    const rival = best.get(address);
    const isBetter = !rival || (rival.isFromOsm === door.isFromOsm && metres(door) < metres(rival));
    if (isBetter) best.set(address, door);
  }
  return [...best.values()];
}

/**
 * One entry for each door of a way, in number order. The county's position wins over
 * OpenStreetMap's. Doors that share a number keep the 鄰 that tells them apart.
 */
export function distinctDoors(rows: SourcedDoor[], isRoad: boolean): SourcedDoor[] {
  const compareNumbers = (a: SourcedDoor, b: SourcedDoor) =>
    a.number - b.number || a.sub - b.sub || compareTexts(a.mark, b.mark);
  rows.sort((a, b) => compareNumbers(a, b) || +a.isFromOsm - +b.isFromOsm);

  const doors: SourcedDoor[] = [];
  for (let at = 0; at < rows.length;) {
    const twins = [rows[at++]];
    for (; at < rows.length && compareNumbers(twins[0], rows[at]) === 0; at++) {
      const row = rows[at];
      // With no village to tell it apart, a far-off copy in OpenStreetMap is a mistake there.
      const isStray = row.isFromOsm && !row.village && !twins[0].isFromOsm;
      if (!isStray && !twins.slice(-MOST_TWINS).some((kept) => isSameDoor(kept, row)))
        twins.push(row);
    }
    const neighbour = doors.at(-1) ?? rows[at];
    const kept = isRoad && neighbour && twins.length > 1 ? bestPlaced(twins, neighbour) : twins;
    if (kept.length === 1) kept[0].neighbourhood = 0;
    for (const door of kept) doors.push(door);
  }
  return doors;
}
