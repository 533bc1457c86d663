import { readFileSync, statSync } from 'node:fs';
import type { TrackPoint } from '@shunlu/engine/guidance/replay';
import type { Fix } from '@shunlu/engine/guidance/types';
import { z } from 'zod';
import { elementsAt, readXml } from '../sources/xml';

/** A recorder that was off for longer than any tunnel takes has paused; it hasn't lost the signal. */
const LONGEST_SILENCE_S = 1800;
/** A phone's usual error for each unit of horizontal dilution of precision. */
const METRES_PER_HDOP = 5;

const number = z.string().trim().min(1).transform(Number).pipe(z.number());
const optional = number.optional().catch(undefined);

const trackPointSchema = z.object({
  lat: number.pipe(z.number().min(-90).max(90)),
  lon: number.pipe(z.number().min(-180).max(180)),
  time: z.iso.datetime({ offset: true, local: true }),
  speed: optional,
  course: optional,
  hdop: optional,
});

/** GPX 1.0 gives speed and course beside the time; in 1.1, each maker nests them in extensions. */
function flatten(element: unknown): Record<string, unknown> {
  if (typeof element !== 'object' || element === null) return {};
  return Object.assign({}, ...Object.values(element).map(flatten), element);
}

function readFixes(file: string): Fix[] {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error(`${file}: no such file`);
  const points = elementsAt(readXml(readFileSync(file), file), file, [
    'gpx',
    'trk',
    'trkseg',
    'trkpt',
  ]);
  if (points.length === 0) throw new Error(`${file}: has no track points`);
  return points.map((element, index) => {
    const point = trackPointSchema.safeParse(flatten(element));
    if (!point.success) {
      const field = String(point.error.issues[0].path[0]);
      throw new Error(`${file}: track point ${index + 1} has no valid ${field}`);
    }
    const { lat, lon, time, speed, course, hdop } = point.data;
    // GPX times are in UTC, whether they say so or not.
    const t = Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}Z`);
    const accuracyM = hdop ? hdop * METRES_PER_HDOP : undefined;
    return { t, lat, lon, speedMs: speed, headingDeg: course, accuracyM };
  });
}

/** A GPX file's track points, with a point of no signal for each second that lacks one. */
export function* readTrack(file: string): Generator<TrackPoint> {
  const fixes = readFixes(file);
  for (const [index, fix] of fixes.entries()) {
    yield fix;
    const gapS = Math.round(((fixes[index + 1]?.t ?? fix.t) - fix.t) / 1000);
    for (let s = 1; s < Math.min(gapS, LONGEST_SILENCE_S); s++) yield { t: fix.t + s * 1000 };
  }
}
