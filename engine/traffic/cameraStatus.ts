import { z } from 'zod';
import { pointSchema } from '../geo/pointSchema';

export const MAX_STATUS_RECORDS = 50_000;

export const cameraStatusSchema = pointSchema.extend({
  cameraId: z.string().min(1).max(100),
  roadName: z.string().max(200),
  avgSpeedKmh: z.number().min(0).max(300),
  level: z.enum(['free', 'slow', 'jam']),
  updatedAt: z.iso.datetime({ offset: true }),
  /** The direction of the carriageway at the record's point, and the stretch that it speaks for. */
  headingDeg: z.number().min(0).max(360).optional(),
  from: pointSchema.optional(),
  to: pointSchema.optional(),
  /** Such as 南港系統到石碇. */
  sectionName: z.string().max(200).optional(),
});

export const statusFeedSchema = z.array(cameraStatusSchema).max(MAX_STATUS_RECORDS);

export type CameraStatus = z.infer<typeof cameraStatusSchema>;

export const MAX_AGE_MS = 10 * 60_000;

/** A record from far in the future has a wrong clock, and is as useless as an old one. */
export function isFresh(status: CameraStatus, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(status.updatedAt)) <= MAX_AGE_MS;
}
