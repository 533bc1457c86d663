import chardet from 'chardet';

/** All that Taiwan's publishers and spreadsheets write. Any other guess would garble the names. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'Big5'];

export const SNIFFED_BYTES = 64 * 1024;

export function encodingOf(content: Uint8Array): string {
  const guesses = chardet.analyse(content.subarray(0, SNIFFED_BYTES));
  return guesses.find(({ name }) => ENCODINGS.includes(name))?.name ?? 'UTF-8';
}

/** Throws on bytes that are not text. */
export function textOf(content: Uint8Array): string {
  return new TextDecoder(encodingOf(content), { fatal: true }).decode(content);
}
