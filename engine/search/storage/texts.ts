import type { Column } from '../../format/columns';
import { damagedIndex } from './varints';

// Names are stored as UTF-16: smaller than UTF-8 for Chinese, and compared without decoding.

/** No entry's names come near this length. */
export const MAX_TEXT_UNITS = 4096;

export function packTexts(texts: readonly string[]): { starts: Uint32Array; units: Uint16Array } {
  const starts = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => (starts[index + 1] = starts[index] + text.length));
  const all = texts.join('');
  return { starts, units: new Uint16Array(all.length).map((_, at) => all.charCodeAt(at)) };
}

export function decodeText(units: Uint16Array, start = 0, end = units.length): string {
  if (!(end - start <= MAX_TEXT_UNITS)) throw damagedIndex();
  let text = '';
  for (let at = start; at < end; at++) text += String.fromCharCode(units[at]);
  return text;
}

export function textAt(starts: Column<Uint32Array>, units: Column<Uint16Array>, index: number) {
  const range = starts.read(index, index + 2);
  return decodeText(units.read(range[0], range[1]));
}

export type Range = readonly [first: number, end: number];

/** Texts in code-unit order, looked up by how they begin. */
export class SortedTexts {
  readonly all: Range;
  private readonly starts: Uint32Array;
  private readonly units: Uint16Array;

  constructor(starts: Uint32Array, units: Uint16Array) {
    this.starts = starts;
    this.units = units;
    this.all = [0, starts.length - 1];
  }

  at(index: number): string {
    return decodeText(this.units, this.starts[index], this.starts[index + 1]);
  }

  /** Of texts that share their first `depth` units, those that go on with `unit`, or end for 0. */
  narrow([first, end]: Range, depth: number, unit: number): Range {
    const from = this.firstAtLeast(first, end, depth, unit);
    return [from, this.firstAtLeast(from, end, depth, unit + 1)];
  }

  startingWith(prefix: string): Range {
    let range = this.all;
    for (let depth = 0; depth < prefix.length && range[0] < range[1]; depth++) {
      range = this.narrow(range, depth, prefix.charCodeAt(depth));
    }
    return range;
  }

  equalTo(text: string): Range {
    return this.narrow(this.startingWith(text), text.length, 0);
  }

  /** 0 past the text's end. */
  unitOf(index: number, depth: number): number {
    const at = this.starts[index] + depth;
    return at < this.starts[index + 1] ? this.units[at] : 0;
  }

  private firstAtLeast(low: number, high: number, depth: number, unit: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.unitOf(middle, depth) < unit) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
