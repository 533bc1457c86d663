import type { Progress } from '@shunlu/engine/updates/download';
import { BYTES_PER_MB } from '@/hooks/useFormat';

/** Such as "96 / 155 MB". A small download gets a decimal, so that it is seen to move. */
export function progressText({ doneBytes, totalBytes }: Progress): string {
  const small = totalBytes < 10 * BYTES_PER_MB;
  const mb = (bytes: number) =>
    small
      ? (Math.ceil((bytes * 10) / BYTES_PER_MB) / 10).toFixed(1)
      : Math.round(bytes / BYTES_PER_MB);
  return `${mb(doneBytes)} / ${mb(totalBytes)} MB`;
}

/** A YYYY-MM-DD date as the map's screens write it. */
export const dayText = (date: string) => date.replaceAll('-', '.');

/** Short facts on one line. */
export const factsText = (...facts: (string | false | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
