import { BYTES_PER_MB } from '@/hooks/useFormat';
import type { DashcamClip } from './clip';

/** The bit rate with sound, and a quarter to spare. The camera ends a clip that reaches it. */
export const MAX_BYTES_PER_MINUTE = 48_000_000;

/** Left free, so that the system and the list of clips can still be written. */
export const RESERVE_BYTES = 300_000_000;

export const totalBytes = (files: readonly { sizeBytes: number }[]) =>
  files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** The oldest unlocked clips, as many as must go for the rest to fit. Clips come oldest first. */
export function overflow(clips: readonly DashcamClip[], capMB: number): DashcamClip[] {
  let excess = totalBytes(clips) - capMB * BYTES_PER_MB;
  return clips.filter(({ locked, sizeBytes }) => {
    if (locked || excess <= 0) return false;
    excess -= sizeBytes;
    return true;
  });
}

/** Whether one more clip fits beside the locked ones. */
export function hasRoom(
  clips: readonly Pick<DashcamClip, 'locked' | 'sizeBytes'>[],
  clipBytes: number,
  capMB: number
): boolean {
  return totalBytes(clips.filter(({ locked }) => locked)) + clipBytes <= capMB * BYTES_PER_MB;
}
