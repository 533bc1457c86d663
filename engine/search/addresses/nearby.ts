import { distanceM, movedBy, type LatLon } from '../../geo/point';
import type { Located } from './describe';
import { LANE_MOUTH } from './houseNumber';
import { NO_NUMBER, readDoors } from './streetRecord';
import { cellOf, toPoint, toSpot, type Streets } from './streets';

/** Less than a cell's width, so that stepping by it misses none. */
const STEP_M = 500;

/** The streets that have a door in the cells within reach of a point. */
export function streetsAround(streets: Streets, point: LatLon, radiusM: number): number[] {
  const cells = new Set<number>();
  for (let north = -radiusM; north < radiusM + STEP_M; north += STEP_M) {
    const row = movedBy(point, 0, Math.min(north, radiusM));
    for (let east = -radiusM; east < radiusM + STEP_M; east += STEP_M) {
      cells.add(cellOf(toSpot(movedBy(row, 90, Math.min(east, radiusM)))));
    }
  }
  return [...new Set([...cells].flatMap(streets.inCell))];
}

export function nearestDoor(streets: Streets, point: LatLon, radiusM: number): Located | undefined {
  let nearest: Located | undefined;
  let leastM = radiusM;
  for (const street of streetsAround(streets, point, radiusM)) {
    for (const lane of streets.lanes(street)) {
      for (const door of readDoors(lane)) {
        const metres = distanceM(point, toPoint(door));
        if (metres >= leastM || door.number === NO_NUMBER || door.mark === LANE_MOUTH) continue;
        leastM = metres;
        nearest = { streets, street, lane: lane.name, door };
      }
    }
  }
  return nearest;
}
