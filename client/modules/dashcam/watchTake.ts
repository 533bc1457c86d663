import type { ClipFiles } from '@/services/recording/types';
import { RESERVE_BYTES, totalBytes } from './storage';

const CHECK_MS = 1000;
/** iOS may hold up to ten seconds of a movie before it writes them. */
const STALL_CHECKS = 15;

interface TakeWatchers {
  onGrowth(bytes: number): void;
  onStall(): void;
  onDiskFull(): void;
}

/** Watches the camera's folder, since a camera can fail without saying so. Returns the way to stop. */
export function watchTake(
  clipFiles: ClipFiles,
  { onGrowth, onStall, onDiskFull }: TakeWatchers
): () => void {
  let watching = true;
  let lastBytes = 0;
  let stillFor = 0;

  async function check() {
    if (++stillFor === STALL_CHECKS) onStall();
    const [takes, freeBytes] = await Promise.all([clipFiles.takes(), clipFiles.freeBytes()]);
    if (!watching) return;
    const bytes = totalBytes(takes);
    if (bytes > lastBytes) {
      stillFor = 0;
      onGrowth(bytes);
    }
    lastBytes = bytes;
    if (freeBytes < RESERVE_BYTES) onDiskFull();
  }

  // A check that fails saw no growth, and counts toward a stall like any other.
  const timer = setInterval(() => check().catch(() => {}), CHECK_MS);
  return () => {
    watching = false;
    clearInterval(timer);
  };
}
