import { PackageError } from '../../format/bytes';

// Seven bits to a byte, lowest first. A signed number is doubled, with its sign in the lowest bit.

export function pushVarint(bytes: number[], value: number): void {
  for (; value > 0x7f; value >>>= 7) bytes.push((value & 0x7f) | 0x80);
  bytes.push(value);
}

export function pushSigned(bytes: number[], value: number): void {
  pushVarint(bytes, (value << 1) ^ (value >> 31));
}

/** An ascending list, as the step from each number to the next. */
export function packSteps(ascending: readonly number[]): Uint8Array {
  const bytes: number[] = [];
  ascending.forEach((value, at) => pushVarint(bytes, value - (ascending[at - 1] ?? 0)));
  return Uint8Array.from(bytes);
}

export function damagedIndex(): PackageError {
  return new PackageError('damaged', 'the search index is damaged');
}

export class Varints {
  at = 0;
  readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  get done(): boolean {
    return this.at >= this.bytes.length;
  }

  next(): number {
    let value = 0;
    for (let shift = 0; shift < 32; shift += 7) {
      const byte = this.bytes[this.at++];
      value |= (byte & 0x7f) << shift;
      if (byte < 0x80) return value >>> 0;
    }
    throw damagedIndex();
  }

  nextSigned(): number {
    const value = this.next();
    return (value >>> 1) ^ -(value & 1);
  }

  /** A run of bytes that has its length before it. */
  nextBytes(): Uint8Array {
    const end = this.next() + this.at;
    if (end > this.bytes.length) throw damagedIndex();
    return this.bytes.subarray(this.at, (this.at = end));
  }
}
