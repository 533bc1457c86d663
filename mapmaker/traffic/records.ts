import { measureLine, pointAlong } from '@shunlu/engine/geo/line';
import { bearingDeg, type LatLon } from '@shunlu/engine/geo/point';
import { cameraStatusSchema, type CameraStatus } from '@shunlu/engine/traffic/cameraStatus';
import { z } from 'zod';
import type { FreewaySection } from '../sources/freewaySections';
import { elementsAt, readXml } from '../sources/xml';

const JAM_BELOW_KMH = 30;
const SLOW_BELOW_KMH = 60;
/** A higher figure is a code or a faulty detector, not a speed. */
const MAX_KMH = 200;
/** The publishers grade congestion from 1 to 5. From this grade on, a speed of 0 is a standstill. */
const STANDSTILL_GRADE = 4;
/** Long enough to even out a shape's rounded coordinates. */
const HEADING_SPAN_M = 30;

export interface Reading {
  /** Unique across publishers, such as NFB-0001. */
  id: string;
  sectionId: string;
  speedKmh: number;
  updatedAt: string;
}

const figure = z.string().min(1).pipe(z.coerce.number<string>());
/** A time with no zone is Taiwan's, wherever the operator's machine is. */
const time = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/(T[\d:.]+)$/, '$1+08:00'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString().replace('.000', ''));

const readingSchema = z.object({
  SectionID: z.string(),
  TravelSpeed: figure,
  CongestionLevel: figure.optional().catch(undefined),
  DataCollectTime: z.string().optional(),
});

/** The feeds say "no data" with a grade of 0 or -99, or with a speed of 0 or -99. */
function isMeasured(speedKmh: number, grade = 1): boolean {
  if (grade <= 0) return false;
  return speedKmh === 0 ? grade >= STANDSTILL_GRADE : speedKmh > 0 && speedKmh <= MAX_KMH;
}

/** Reads a `LiveTrafficList`, leaving out sections with no data. `name` is for errors. */
export function parseReadings(content: string | Uint8Array, name: string): Reading[] {
  const document = readXml(content, name);
  const at = (...path: string[]) => elementsAt(document, name, ['LiveTrafficList', ...path]);
  const authority = at('AuthorityCode').filter((code) => code && typeof code === 'string');
  const [listTime] = at('UpdateTime');
  return at('LiveTraffics', 'LiveTraffic').flatMap((element) => {
    const reading = readingSchema.safeParse(element).data;
    if (!reading || !isMeasured(reading.TravelSpeed, reading.CongestionLevel)) return [];
    const { SectionID: sectionId, TravelSpeed: speedKmh } = reading;
    const updatedAt = time.safeParse(reading.DataCollectTime || listTime).data;
    if (!updatedAt) return [];
    return { id: [...authority, sectionId].join('-'), sectionId, speedKmh, updatedAt };
  });
}

export function levelOf(speedKmh: number): CameraStatus['level'] {
  if (speedKmh < JAM_BELOW_KMH) return 'jam';
  return speedKmh < SLOW_BELOW_KMH ? 'slow' : 'free';
}

/** To about a metre. */
const rounded = ({ lat, lon }: LatLon) => ({
  lat: Number(lat.toFixed(5)),
  lon: Number(lon.toFixed(5)),
});

/** One record for each reading whose section is known. A shape runs in the direction of travel. */
export function statusRecords(
  readings: Reading[],
  sections: FreewaySection[],
  shapes: Map<string, LatLon[]>
): CameraStatus[] {
  const sectionsById = new Map(sections.map((section) => [section.id, section]));
  return readings.flatMap(({ id, sectionId, speedKmh, updatedAt }) => {
    const section = sectionsById.get(sectionId);
    const points = shapes.get(sectionId);
    if (!section || !points) return [];
    const line = measureLine(points);
    const fromMiddle = (metres: number) => pointAlong(line, line.lengthM / 2 + metres);
    const record: CameraStatus = {
      cameraId: id,
      roadName: section.roadName,
      ...rounded(fromMiddle(0)),
      avgSpeedKmh: Math.floor(speedKmh),
      level: levelOf(speedKmh),
      updatedAt,
      headingDeg: Math.floor(bearingDeg(fromMiddle(-HEADING_SPAN_M), fromMiddle(HEADING_SPAN_M))),
      from: rounded(points[0]),
      to: rounded(points[points.length - 1]),
      sectionName: section.start && section.end ? `${section.start}到${section.end}` : undefined,
    };
    // The server refuses a whole feed for one bad record.
    return cameraStatusSchema.safeParse(record).success ? record : [];
  });
}
