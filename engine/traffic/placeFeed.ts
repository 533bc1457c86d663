import { mapAt, type Atlas, type RegionMap } from '../format/regionMap';
import { openGraph } from '../graph/roadGraph';
import type { Job } from '../work/job';
import type { CameraStatus } from './cameraStatus';
import { carriagewayOf } from './carriageway';
import type { PlacedRecord } from './slowdowns';

/** The slow and jammed records of a feed, on each map that has any. */
export type PlacedFeed = ReadonlyMap<RegionMap, readonly PlacedRecord[]>;

/** A camera may see standing traffic, but a whole stretch of a jam still creeps along. */
const CREEP_KMH = 10;
const TOP_KMH = { jam: 30, slow: 60 };

const RECORDS_PER_SLICE = 200;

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
    const { level, lat, lon, roadName, headingDeg, from, to } = status;
    if (level === 'free') continue;
    const map = mapAt(atlas, status);
    if (typeof map === 'string') continue;

    const placeKey = JSON.stringify([lat, lon, roadName, headingDeg, from, to]);
    if (!known.has(placeKey)) {
      known.set(placeKey, carriagewayOf(yield* openGraph(map), status));
      yield;
    }
    if (!placed.has(map)) placed.set(map, []);
    placed.get(map)!.push({
      level,
      speedKmh: Math.min(Math.max(status.avgSpeedKmh, CREEP_KMH), TOP_KMH[level]),
      placeKey,
      arcs: known.get(placeKey)!,
      updatedMs: Date.parse(status.updatedAt),
    });
  }
  return placed;
}
