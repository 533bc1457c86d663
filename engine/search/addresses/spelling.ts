import { foldUnit } from '../text/fold';

/** Stands for a rare character that a county's file could not hold. */
export const LOST_CHARACTER = '□';

export const NUMERALS = '〇一二三四五六七八九';
const POWERS: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };

/** 一百二十五 and 一二五 are both 125. */
function toDigits(numeral: string): string {
  const written = numeral.replaceAll('零', '〇').replace('廿', '二十').replace('卅', '三十');
  let total = 0;
  let digits = 0;
  for (const character of written) {
    const power = POWERS[character];
    if (power) total += (digits || 1) * power;
    digits = power ? 0 : digits * 10 + NUMERALS.indexOf(character);
  }
  return String(total + digits);
}

/** Numerals count as numbers only beside these words, which leaves 三民路 and 八德路 whole. */
const WRITTEN_NUMBER = '[〇零一二三四五六七八九十廿卅百千]{1,7}';
const COUNTING = new RegExp(`${WRITTEN_NUMBER}(?=[段巷弄衖號鄰之路街線])`, 'g');
const AFTER_SUB = new RegExp(`([\\d號]之)(${WRITTEN_NUMBER})`, 'g');

/** A rare character given by its parts, as in [魚桀]魚坑路. */
const DESCRIBED_CHARACTER = /[([]\p{Script=Han}{1,2}[)\]](?=\p{Script=Han}{0,2}[路街巷里村])/gu;

const ALREADY_TIDY = /^[\u4e00-\u9fff\da-zA-Z]*$/;

/** Half-width forms, 之 for a dash in a number, and nothing that was in brackets. */
export function tidyAddress(text: string): string {
  if (ALREADY_TIDY.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/\(([臨建特])\)/g, '$1')
    .replace(DESCRIBED_CHARACTER, LOST_CHARACTER)
    .replace(/\([^()]*\)?/g, ' ')
    .replace(/([\d號号]) ?[-‐-―−ー─~_之] ?(?=\d)/g, '$1之')
    .replace(/[?■\ufffd\ue000-\uf8ff]/g, LOST_CHARACTER)
    .replace(/[○◯]/g, '〇')
    .replace(/ㄧ(?=[段巷路街號])/g, '一');
}

/** An address in the one spelling that the index holds. Spaces stay only between two numbers. */
export function addressKey(text: string): string {
  const tidy = tidyAddress(text);
  let folded = '';
  for (let at = 0; at < tidy.length; at++) {
    const unit = foldUnit(tidy.charCodeAt(at));
    folded += unit ? String.fromCharCode(unit) : tidy[at] === LOST_CHARACTER ? tidy[at] : ' ';
  }
  return folded
    .replace(/ +(?=[段巷弄號])/g, '')
    .replace(COUNTING, (numeral) => ` ${toDigits(numeral)}`)
    .replace(AFTER_SUB, (_, before: string, numeral: string) => before + toDigits(numeral))
    .replace(/(\d) +(?=\d)| +/g, (_, digit?: string) => (digit ? `${digit} ` : ''));
}

/** A street's name as it is signed: 中山北路2段 is 中山北路二段, and 中山2路 is 中山二路. */
export function withSignedNumerals(street: string): string {
  return street.replace(/(\D)([1-9])(?=[段路街])/g, (_, before, digit) => before + NUMERALS[digit]);
}
