import { mapAt, type Atlas, type RegionMap } from '../format/regionMap';
import { openGraph } from '../graph/roadGraph';
import type { Job } from '../work/job';
import type { CameraStatus } from './cameraStatus';
import { carriagewayOf } from './carriageway';
import type { PlacedRecord, Slowdown } from './slowdowns';

/** The records of a feed, on each map that has any. */
export type PlacedFeed = ReadonlyMap<RegionMap, readonly PlacedRecord[]>;

/** A camera may see standing traffic, but a whole stretch of a jam still creeps along. */
const CREEP_KMH = 10;
const TOP_KMH = { jam: 30, slow: 60 };

const RECORDS_PER_SLICE = 200;

function slowdownOf({ level, avgSpeedKmh }: CameraStatus): Slowdown | undefined {
  if (level === 'free') return undefined;
  return { level, speedKmh: Math.min(Math.max(avgSpeedKmh, CREEP_KMH), TOP_KMH[level]) };
}

/** Cameras stay where they are, so most records take their roads from the feed before. */
export function* placeFeed(
  atlas: Atlas,
  feed: readonly CameraStatus[],
  before: PlacedFeed
): Job<PlacedFeed> {
  const known = new Map<string, readonly number[]>();
  for (const records of before.values())
    for (const { placeKey, arcs } of records) known.set(placeKey, arcs);

  const placed = new Map<RegionMap, PlacedRecord[]>();
  for (const [index, status] of feed.entries()) {
    if (index % RECORDS_PER_SLICE === 0) yield;
    const { lat, lon, roadName, headingDeg, from, to } = status;
    const map = mapAt(atlas, status);
    if (typeof map === 'string') continue;

    const placeKey = JSON.stringify([lat, lon, roadName, headingDeg, from, to]);
    if (!known.has(placeKey)) {
      known.set(placeKey, carriagewayOf(yield* openGraph(map), status));
      yield;
    }
    if (!placed.has(map)) placed.set(map, []);
    placed.get(map)!.push({
      slowdown: slowdownOf(status),
      placeKey,
      arcs: known.get(placeKey)!,
      updatedMs: Date.parse(status.updatedAt),
    });
  }
  return placed;
}
