// The index lists, for each short run of characters, the entries whose names hold it. There are
// runs of one or two characters as written, and of two or three letters, where a Chinese character
// counts as the first letter of its pinyin. A lone letter is indexed only where a word starts.

/** Folded letters and digits lie below this. */
export const ASCII_END = 0x80;

/** Its low bits pick a bucket. Grams share buckets, so a bucket's entries are only candidates. */
export function hashGram(first: number, second = 0, third = 0): number {
  let hash = Math.imul(first, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15) ^ second, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13) ^ third, 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) & 0x3fffffff;
}

/**
 * One of 30 bits, for a name's length and its first character or that one's initial. Most names can
 * be seen not to be the whole of a text by this alone, without being read.
 */
export function outlineBit(foldedLength: number, first: number): number {
  return 1 << (hashGram(foldedLength, first) % 30);
}
