import { PlaceFlag, type Places } from '../places';
import type { Range } from '../storage/texts';

// A list holds only the first entry of each run of entries that have the same names. One letter has
// tens of thousands of candidates, so every list is written into the same array.

const NONE = new Int32Array(0);
let shared = NONE;

/** A second bucket is worth reading to thin out a list this long, unless it is far longer itself. */
const THINNED_BYTES = 24;
const THINNING_RATIO = 24;

function roomFor(count: number, kept: number): Int32Array {
  if (shared.length < count) {
    const grown = new Int32Array(2 * count);
    grown.set(shared.subarray(0, kept));
    shared = grown;
  }
  return shared;
}

/** Adds a bucket's entries after the first `count`, and gives the new count. */
function append(steps: Uint8Array, count: number): number {
  const entries = roomFor(count + steps.length, count);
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

/** Of the entries from `first` up to `count`, keeps those that another bucket has too. */
function thin(steps: Uint8Array, first: number, count: number): number {
  const entries = shared;
  let kept = first;
  let entry = 0;
  let shift = 0;
  for (let at = 0, end = steps.length; at < end && first < count; at++) {
    const byte = steps[at];
    entry += (byte & 0x7f) << shift;
    shift = byte < 0x80 ? 0 : shift + 7;
    if (shift !== 0) continue;
    while (first < count && entries[first] < entry) first++;
    if (first < count && entries[first] === entry) entries[kept++] = entries[first++];
  }
  return kept;
}

/** The runs that may hold all the grams of any one set. The next list overwrites this one. */
export function runsHolding(places: Places, gramSets: readonly (readonly number[])[]): Int32Array {
  let count = 0;
  for (let set = 0; set < gramSets.length; set++) {
    const grams = gramSets[set];
    let rarest = 0;
    let second = 0;
    let rarestBytes = Infinity;
    let secondBytes = Infinity;
    for (let at = 0; at < grams.length; at++) {
      const bytes = places.postingBytes(grams[at]);
      if (bytes < rarestBytes) {
        second = rarest;
        secondBytes = rarestBytes;
        rarest = grams[at];
        rarestBytes = bytes;
      } else if (bytes < secondBytes) {
        second = grams[at];
        secondBytes = bytes;
      }
    }
    if (rarestBytes === 0) continue;
    const first = count;
    count = append(places.postings(rarest), count);
    if (rarestBytes >= THINNED_BYTES && secondBytes <= rarestBytes * THINNING_RATIO) {
      count = thin(places.postings(second), first, count);
    }
  }
  return count > 0 ? shared.subarray(0, count) : NONE;
}

/** The runs of each range in turn. The next list overwrites this one. */
export function runsBetween({ flags }: Places, ranges: Range[]): Int32Array {
  const { sameNames } = PlaceFlag;
  let count = 0;
  for (const [first, end] of ranges) {
    const entries = roomFor(count + end - first, count);
    for (let entry = first; entry < end; entry++) {
      if (!(flags[entry] & sameNames)) entries[count++] = entry;
    }
  }
  return shared.subarray(0, count);
}
