// No phone number may enter a package, and descriptions are full of them.

const D = '[\\d０-９]';
const GAP = '[-－–—‐.\\s]{0,3}';
const [OPEN, CLOSE] = ['[(（]?', '[)）]?'];

/** From its 0 or its country code: 02-2345-6789, (049)2850289, 0912-345-678, 0836-25138. */
const WHOLE = `${OPEN}(?:[+＋]?886${CLOSE}${GAP}${OPEN}[0０]?|[0０])[2-9２-９](?:${CLOSE}${GAP}${D}){7,8}`;
/** Without its area code a number looks like a span of years, so it needs a label or a neighbour. */
const LOCAL = `${OPEN}${D}(?:${CLOSE}${GAP}${D}){4,11}`;
const EXTENSION = `(?:\\s*(?:分機|轉|[#＃~～-]|ext\\.?)\\s*[:：]?${D}{1,6})?`;
const LABEL =
  '(?:(?:聯絡|連絡|洽詢|諮詢|服務|預約|訂房|客服)?(?:電\\s*話|專線|手機|傳真|電洽|致電|來電|洽詢)(?:預約|號碼)?|\\b(?:tel|fax|phone)\\.?)[\\s:：︰]*';
const MORE = `(?:\\s*[、,，/或]\\s*(?:${WHOLE}|${LOCAL})${EXTENSION})*`;

const PHONE_NUMBERS = new RegExp(
  `(?:${LABEL}(?:${WHOLE}|${LOCAL})|(?<![\\d０-９.])${WHOLE}(?!${D}))${EXTENSION}${MORE}`,
  'gi'
);
const ENOUGH_DIGITS = new RegExp(`(?:${D}[^\\d０-９]{0,4}){5}`);

export function withoutPhoneNumbers(text: string): string {
  if (!ENOUGH_DIGITS.test(text)) return text;
  return text.replace(PHONE_NUMBERS, '').replace(/[(（【]\s*[)）】]/g, '');
}
