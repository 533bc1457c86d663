import { PackageError, memorySource } from '../format/bytes';
import { openColumns, packColumns } from '../format/columns';
import { perMap } from '../format/regionMap';
import { packStrings, stringAt } from '../format/strings';
import { lastAtMost } from '../geo/line';
import { COMPASS } from '../maneuvers/types';
import type { Name } from '../text/language';
import { SETTINGS, type Approach, type Course, type Setting } from './types';

export const JUNCTIONS_SECTION = 'junctions';

const KINDS = ['ramp', 'intersection'] as const;
export const PLACES_PER_COURSE = 2;

const LAYOUT = {
  /** Ascending. */
  approachArc: 'u32',
  approachKind: 'u8',
  approachSetting: 'u8',
  /** In the order of the graph's gantries. */
  gantrySetting: 'u8',
  /** Ascending. */
  courseArc: 'u32',
  /** These two count from 1, with 0 for none. */
  courseBound: 'u8',
  coursePlaces: 'u16',
  /** Each place's Chinese name, then its English one. */
  placeStarts: 'u32',
  placeBytes: 'u8',
} as const;

export interface JunctionRecords {
  approaches: readonly Approach[];
  gantrySettings: readonly Setting[];
  courses: ReadonlyMap<number, Course>;
}

export function packJunctions(records: JunctionRecords): Uint8Array {
  const approaches = [...records.approaches].sort((a, b) => a.arc - b.arc);
  const courses = [...records.courses].sort(([a], [b]) => a - b);
  const places = new Map(
    courses.flatMap(([, course]) => course.places.map((name) => [name.zh, name]))
  );
  const numbers = new Map([...places.keys()].map((zh, index) => [zh, index + 1]));
  const { starts, bytes } = packStrings([...places.values()].flatMap(({ zh, en }) => [zh, en]));
  return packColumns(LAYOUT, {
    approachArc: approaches.map(({ arc }) => arc),
    approachKind: approaches.map(({ kind }) => KINDS.indexOf(kind)),
    approachSetting: approaches.map(({ setting }) => SETTINGS.indexOf(setting)),
    gantrySetting: records.gantrySettings.map((setting) => SETTINGS.indexOf(setting)),
    courseArc: courses.map(([arc]) => arc),
    courseBound: courses.map(([, { bound }]) => (bound ? COMPASS.indexOf(bound) + 1 : 0)),
    coursePlaces: courses.flatMap(([, course]) =>
      Array.from({ length: PLACES_PER_COURSE }, (_, i) => numbers.get(course.places[i]?.zh) ?? 0)
    ),
    placeStarts: starts,
    placeBytes: bytes,
  });
}

const NO_RECORDS: JunctionRecords = { approaches: [], gantrySettings: [], courses: new Map() };

function known<T>(value: T | undefined): T {
  if (value === undefined) throw new PackageError('damaged', 'the junction records are damaged');
  return value;
}

/** A map's junction records. A map that was built without them has none. */
export const junctionsOf = perMap((map) => {
  const columns = openColumns(
    LAYOUT,
    map.has(JUNCTIONS_SECTION)
      ? map.section(JUNCTIONS_SECTION)
      : memorySource(packJunctions(NO_RECORDS))
  );
  const approachArcs = columns.approachArc.read();
  const kinds = columns.approachKind.read();
  const settings = columns.approachSetting.read();
  const courseArcs = columns.courseArc.read();
  const bounds = columns.courseBound.read();
  const coursePlaces = columns.coursePlaces.read();

  const names: Name[] = [];
  const text = (index: number) => stringAt(columns.placeStarts, columns.placeBytes, index);
  const place = (index: number) =>
    (names[index] ??= { zh: text(index * 2), en: text(index * 2 + 1) });

  const approachAt = (row: number): Approach => ({
    arc: approachArcs[row],
    kind: known(KINDS[kinds[row]]),
    setting: known(SETTINGS[settings[row]]),
  });

  return {
    approaches: () => Array.from(approachArcs, (_, row) => approachAt(row)),
    /** The pictured junction that this arc runs into. */
    approachOf(arc: number): Approach | undefined {
      const row = lastAtMost(approachArcs, arc);
      return approachArcs[row] === arc ? approachAt(row) : undefined;
    },
    gantrySetting: (index: number) =>
      known(SETTINGS[columns.gantrySetting.read(index, index + 1)[0]]),
    /** Where a road leads, for the roads that ramps and pictured junctions lead onto. */
    courseOf(arc: number): Course | undefined {
      const row = lastAtMost(courseArcs, arc);
      if (courseArcs[row] !== arc) return undefined;
      const numbers = coursePlaces.subarray(row * PLACES_PER_COURSE, (row + 1) * PLACES_PER_COURSE);
      const places = [...numbers].filter(Boolean).map((number) => place(number - 1));
      return { bound: COMPASS[bounds[row] - 1], places };
    },
  };
});
