import type { LatLon } from '@shunlu/engine/geo/point';
import { z } from 'zod';
import { dateIn } from '../build/dates';
import { elementsAt, readXml } from './xml';

/** One carriageway from one interchange to the next, in the transport ministry's standard XML. */
export interface FreewaySection {
  id: string;
  /** Such as 國道1號. */
  roadName: string;
  /** N, S, E or W, or a point between them: the signed direction, not the compass's. */
  direction: string;
  /** Such as 基隆交流道, or empty where the publisher names none. */
  start: string;
  end: string;
  startKm?: number;
  endKm?: number;
}

const text = z.string().catch('');

/** A kilometre post, written as `12K+300`. */
const post = text.transform((written) => {
  const [, km, metres = 0] = /^(\d+(?:\.\d+)?) ?k? ?(?:\+ ?(\d+))?$/i.exec(written) ?? [];
  return km ? Number(km) + Number(metres) / 1000 : undefined;
});

const sectionSchema = z.object({
  SectionID: z.string().min(1),
  RoadName: text,
  RoadDirection: text,
  RoadSection: z.object({ Start: text, End: text }).optional().catch(undefined),
  SectionMile: z.object({ StartKM: post, EndKM: post }).optional().catch(undefined),
});

const shapeSchema = z.object({ SectionID: z.string(), Geometry: z.string() });

/** Reads a `SectionList`. `name` is its file or address, for errors. */
export function parseSections(content: string | Uint8Array, name: string): FreewaySection[] {
  return elementsAt(readXml(content, name), name, ['SectionList', 'Sections', 'Section'])
    .flatMap((element) => sectionSchema.safeParse(element).data ?? [])
    .map((section) => ({
      id: section.SectionID,
      roadName: section.RoadName,
      direction: section.RoadDirection,
      start: section.RoadSection?.Start ?? '',
      end: section.RoadSection?.End ?? '',
      startKm: section.SectionMile?.StartKM,
      endKm: section.SectionMile?.EndKM,
    }));
}

/** Reads a `SectionShapeList`: each section's line of two or more points, by its id. */
export function parseSectionShapes(content: string | Uint8Array, name: string) {
  const path = ['SectionShapeList', 'SectionShapes', 'SectionShape'];
  const shapes = new Map<string, LatLon[]>();
  for (const element of elementsAt(readXml(content, name), name, path)) {
    const shape = shapeSchema.safeParse(element).data;
    if (!shape) continue;
    const points = [...shape.Geometry.matchAll(/[(,]\s*(\d+\.?\d*)\s+(\d+\.?\d*)/g)].map(
      ([, lon, lat]) => ({ lat: Number(lat), lon: Number(lon) })
    );
    if (points.length > 1) shapes.set(shape.SectionID, points);
  }
  return shapes;
}

/** The day on which a `SectionList` was last changed, as YYYY-MM-DD. */
export function sectionsDate(content: string | Uint8Array, name: string): string | undefined {
  return dateIn(elementsAt(readXml(content, name), name, ['SectionList', 'UpdateTime']).join());
}
