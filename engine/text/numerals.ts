const DIGITS = '〇一二三四五六七八九';
const PLACES = ['', '十', '百', '千'];

/** Figure by figure, as county roads are said: 110 is 一一〇. */
export function chineseDigits(digits: string): string {
  return digits.replace(/\d/g, (digit) => DIGITS[Number(digit)]);
}

/** A whole number below 10,000: 61 is 六十一, 105 is 一百零五. */
export function chineseNumber(value: number): string {
  const digits = [...String(value)];
  const text = digits
    .map((digit, i) =>
      digit === '0' ? '零' : chineseDigits(digit) + PLACES[digits.length - 1 - i]
    )
    .join('');
  return text
    .replace(/零+/g, '零')
    .replace(/(.)零$/, '$1')
    .replace(/^一十/, '十');
}

/** An amount before a unit, to one decimal: 兩公里, 兩百公尺, 一點五公里. */
export function chineseAmount(value: number): string {
  const [whole, decimal] = String(value).split('.');
  const text = chineseNumber(Number(whole));
  return decimal ? `${text}點${chineseDigits(decimal)}` : text.replace(/^二(?=$|百|千)/, '兩');
}
