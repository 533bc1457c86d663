import type { Places } from '../places';
import type { Range } from '../storage/texts';

// One letter has tens of thousands of candidates, so every list is written into the same array.

const NONE = new Int32Array(0);
let shared = NONE;

function roomFor(count: number): Int32Array {
  if (shared.length < count) shared = new Int32Array(2 * count);
  return shared;
}

export function bytesOf(places: Places, buckets: number[]): number {
  return buckets.reduce((sum, bucket) => sum + places.postingBytes(bucket), 0);
}

function unpackSteps(steps: Uint8Array, entries: Int32Array, count: number): number {
  let entry = 0;
  let shift = 0;
  for (let at = 0, end = steps.length; at < end; at++) {
    const byte = steps[at];
    entry += (byte & 0x7f) << shift;
    shift = byte < 0x80 ? 0 : shift + 7;
    if (shift === 0) entries[count++] = entry;
  }
  return count;
}

/** The entries of each bucket in turn. The next list overwrites this one. */
export function entriesIn(places: Places, buckets: number[]): Int32Array {
  if (bytesOf(places, buckets) === 0) return NONE;
  const lists = buckets.filter((bucket, at) => buckets.indexOf(bucket) === at).map(places.postings);
  const entries = roomFor(lists.reduce((sum, steps) => sum + steps.length, 0));
  const count = lists.reduce((filled, steps) => unpackSteps(steps, entries, filled), 0);
  return entries.subarray(0, count);
}

/** The entries of each range in turn. The next list overwrites this one. */
export function entriesBetween(ranges: Range[]): Int32Array {
  const entries = roomFor(ranges.reduce((sum, [first, end]) => sum + end - first, 0));
  let count = 0;
  for (const [first, end] of ranges) {
    for (let entry = first; entry < end; entry++) entries[count++] = entry;
  }
  return entries.subarray(0, count);
}
