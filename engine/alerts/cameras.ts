import { PackageError } from '../format/bytes';
import { openColumns, type Columns, type Layout } from '../format/columns';
import { perMap } from '../format/regionMap';
import { lastAtMost } from '../geo/line';
import { METRES_PER_DEGREE_LAT, UNITS_PER_DEGREE, distanceM, type LatLon } from '../geo/point';
import type { RoadPosition } from '../graph/types';

export const CAMERAS_SECTION = 'cameras';

export const CAMERAS_LAYOUT = {
  // One row for each camera, from south to north.
  lat: 'i32',
  lon: 'i32',
  /** -1 where it watches both ways, or the way is unknown. */
  headingDeg: 'i16',
  limitKmh: 'u8',
  isAverage: 'u8',
  watchCount: 'u8',
  // One row for each carriageway that a camera watches, in the cameras' order.
  watchArc: 'u32',
  watchOffsetM: 'u16',
  watchLimitKmh: 'u8',
  // One row for each direction of an average-speed zone, then all their arcs in order.
  zoneLimitKmh: 'u8',
  zoneStartOffsetM: 'u16',
  zoneEndOffsetM: 'u16',
  zoneArcCount: 'u16',
  zoneArc: 'u32',
  // The limits that cameras give their stretches of road, by ascending arc.
  stretchArc: 'u32',
  stretchLimitKmh: 'u8',
} as const satisfies Layout;

/** A place on a carriageway whose traffic a camera measures. */
export interface Watch extends RoadPosition {
  limitKmh: number;
}

export interface SpeedCamera extends LatLon {
  /** Made from its position, so it lasts from one map to the next. */
  id: string;
  /** The heading of the traffic that it watches, where that is one way only. */
  headingDeg?: number;
  limitKmh: number;
  type: 'fixed' | 'average';
  /** None for a camera on a road that the map lacks. */
  watches: Watch[];
}

export interface AverageZone {
  limitKmh: number;
  arcs: number[];
  /** Where it starts on its first arc, and ends on its last. */
  startOffsetM: number;
  endOffsetM: number;
}

export interface Cameras {
  readonly all: readonly SpeedCamera[];
  readonly zones: readonly AverageZone[];
  near(point: LatLon, radiusM: number): SpeedCamera[];
  /** Indexes into `zones`. */
  zonesOn(arc: number): readonly number[];
  /** The limit that a camera shows this arc to have. */
  limitOn(arc: number): number | undefined;
}

type CameraColumns = Columns<typeof CAMERAS_LAYOUT>;

const NONE: Cameras = {
  all: [],
  zones: [],
  near: () => [],
  zonesOn: () => [],
  limitOn: () => undefined,
};

function checkLengths(columns: CameraColumns): void {
  const total = (name: 'watchCount' | 'zoneArcCount') =>
    [...columns[name].read()].reduce((sum, count) => sum + count, 0);
  const have = (length: number, ...names: (keyof CameraColumns)[]) =>
    names.every((name) => columns[name].length === length);
  const whole =
    have(columns.lat.length, 'lon', 'headingDeg', 'limitKmh', 'isAverage', 'watchCount') &&
    have(total('watchCount'), 'watchArc', 'watchOffsetM', 'watchLimitKmh') &&
    have(columns.zoneLimitKmh.length, 'zoneStartOffsetM', 'zoneEndOffsetM', 'zoneArcCount') &&
    have(total('zoneArcCount'), 'zoneArc') &&
    have(columns.stretchArc.length, 'stretchLimitKmh');
  if (!whole) throw new PackageError('damaged', 'the speed cameras of the map are damaged');
}

function readCameras(columns: CameraColumns): SpeedCamera[] {
  const [lats, lons] = [columns.lat.read(), columns.lon.read()];
  const [headings, limits] = [columns.headingDeg.read(), columns.limitKmh.read()];
  const [averages, watchCounts] = [columns.isAverage.read(), columns.watchCount.read()];
  const [arcs, offsets] = [columns.watchArc.read(), columns.watchOffsetM.read()];
  const watchLimits = columns.watchLimitKmh.read();

  const cameras: SpeedCamera[] = [];
  for (let i = 0, watch = 0, onPole = 0; i < lats.length; i++) {
    onPole = lats[i] === lats[i - 1] && lons[i] === lons[i - 1] ? onPole + 1 : 1;
    const watches: Watch[] = [];
    for (; watches.length < watchCounts[i]; watch++) {
      watches.push({ arc: arcs[watch], offsetM: offsets[watch], limitKmh: watchLimits[watch] });
    }
    cameras.push({
      id: `${lats[i]}-${lons[i]}-${onPole}`,
      lat: lats[i] / UNITS_PER_DEGREE,
      lon: lons[i] / UNITS_PER_DEGREE,
      headingDeg: headings[i] < 0 ? undefined : headings[i],
      limitKmh: limits[i],
      type: averages[i] ? 'average' : 'fixed',
      watches,
    });
  }
  return cameras;
}

function readZones(columns: CameraColumns): AverageZone[] {
  const [starts, ends] = [columns.zoneStartOffsetM.read(), columns.zoneEndOffsetM.read()];
  const [arcCounts, arcs] = [columns.zoneArcCount.read(), columns.zoneArc.read()];
  let taken = 0;
  return Array.from(columns.zoneLimitKmh.read(), (limitKmh, i) => ({
    limitKmh,
    arcs: [...arcs.subarray(taken, (taken += arcCounts[i]))],
    startOffsetM: starts[i],
    endOffsetM: ends[i],
  }));
}

export const camerasOf = perMap((map): Cameras => {
  if (!map.has(CAMERAS_SECTION)) return NONE;
  const columns = openColumns(CAMERAS_LAYOUT, map.section(CAMERAS_SECTION));
  checkLengths(columns);
  const all = readCameras(columns);
  const lats = all.map(({ lat }) => lat);
  const zones = readZones(columns);
  const zonesByArc = new Map<number, number[]>();
  zones.forEach(({ arcs }, zone) => {
    for (const arc of arcs) zonesByArc.set(arc, [...(zonesByArc.get(arc) ?? []), zone]);
  });
  const stretchArcs = columns.stretchArc.read();
  const stretchLimits = columns.stretchLimitKmh.read();

  return {
    all,
    zones,
    near(point, radiusM) {
      const span = radiusM / METRES_PER_DEGREE_LAT;
      const found: SpeedCamera[] = [];
      for (let i = lastAtMost(lats, point.lat - span) + 1; lats[i] <= point.lat + span; i++) {
        const isClose = Math.abs(all[i].lon - point.lon) <= 2 * span;
        if (isClose && distanceM(point, all[i]) <= radiusM) found.push(all[i]);
      }
      return found;
    },
    zonesOn: (arc) => zonesByArc.get(arc) ?? [],
    limitOn(arc) {
      const row = lastAtMost(stretchArcs, arc);
      return stretchArcs[row] === arc ? stretchLimits[row] : undefined;
    },
  };
});
