import { Converter } from 'opencc-js/t2cn';

// Folding makes the ways of typing a name equal: case, width, accents, 臺 and 台, traditional and
// simplified. It works on one character at a time, so a match can be marked in the name as shown.

/** Each pair is a variant that OpenCC leaves alone, or a Japanese form, and Taiwan's usual one. */
const VARIANTS =
  '邨村衕衖塩鹽菓果濓濂磘窯坂板艶艷硘窯獇羌猐羌廸迪咲笑駅站県縣関關浜濱鉄鐵竜龍黒黑沢澤豊豐';
/** The words that addresses are built from fold to these forms, which is how the rules spell them. */
const ADDRESS_WORDS = '縣區鄉鎮鄰號樓層臨線東國灣';

const UNSEEN = -1;
const folded = new Int32Array(0x10000).fill(UNSEEN);

function loadHanFolder(): (character: string) => string {
  const convert = Converter({ from: 'tw', to: 'cn' });
  // Twice, since 么 is both the simplified 麼 and Taiwan's form of 幺.
  const simplify = (character: string) => convert(convert(character));
  const restored = new Map([...ADDRESS_WORDS].map((word) => [simplify(word), word]));
  return (character) => {
    const variant = VARIANTS.indexOf(character);
    const simple = simplify(variant < 0 ? character : VARIANTS[variant | 1]);
    return restored.get(simple) ?? simple;
  };
}

let foldHan: ReturnType<typeof loadHanFolder> | undefined;

function foldAnew(unit: number): number {
  if (unit >= 0xd800 && unit < 0xe000) return unit;
  const character = String.fromCharCode(unit);
  // Zhuyin's tone marks count as letters in Unicode.
  if (/[^\p{L}\p{N}]|[ˉˊˇˋ]/u.test(character)) return 0;
  let plain = character
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  if (isHan(plain.charCodeAt(0))) plain = (foldHan ??= loadHanFolder())(plain);
  return plain.length === 1 ? plain.charCodeAt(0) : unit;
}

/** The folded form of one UTF-16 unit, or 0 for a space or punctuation. */
export function foldUnit(unit: number): number {
  if (folded[unit] === UNSEEN) folded[unit] = foldAnew(unit);
  return folded[unit];
}

/** Folds a text, with one space for each run of spaces and punctuation inside it. */
export function foldWords(text: string): string {
  let words = '';
  for (let at = 0; at < text.length; at++) {
    words += String.fromCharCode(foldUnit(text.charCodeAt(at)) || 0x20);
  }
  return words.replace(/ {2,}/g, ' ').trim();
}

export function withoutSpaces(words: string): string {
  return words.includes(' ') ? words.replaceAll(' ', '') : words;
}

export function fold(text: string): string {
  return withoutSpaces(foldWords(text));
}

export function isHan(unit: number): boolean {
  return unit >= 0x3400 && unit <= 0x9fff;
}

/** For a folded unit. */
export function isLetter(unit: number): boolean {
  return unit >= 0x61 && unit <= 0x7a;
}

export function isDigit(unit: number): boolean {
  return unit >= 0x30 && unit <= 0x39;
}
