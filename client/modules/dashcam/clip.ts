import { z } from 'zod';

/** What is known of a clip from the moment that it starts. */
export const clipStartSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  locked: z.boolean(),
  sessionId: z.string().optional(),
});

export const clipSchema = clipStartSchema.extend({
  /** Relative to the folder of clips. */
  fileUri: z.string(),
  durationS: z.int(),
  sizeBytes: z.int(),
  damaged: z.boolean(),
});

export type ClipStart = z.infer<typeof clipStartSchema>;
export type DashcamClip = z.infer<typeof clipSchema>;

/** Such as 3:00. */
export function runningTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
