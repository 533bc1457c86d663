import { leadingAreas, trailingAreas, type AreaNames } from '../areas';
import { withChineseWords } from '../names/vocabulary';
import { foldWords, withoutSpaces } from '../text/fold';
import { withVillages, type AddressReading, type TypedAddress } from './parse';
import { addressKey } from './spelling';

// The post office's English form: 3F., No. 7-1, Aly. 3, Ln. 27, Sec. 2, Zhongshan N. Rd., Taipei City.
// Map apps in English also write No. 7-1號, 中山北路二段27巷中山區台北市 104.

const NUMBER =
  /\b(?:no\.? ?|^(?=\d[\d-]*,? [a-z]{2}))(\d{1,5})(?:[-之](\d{1,4}))?\b(?:號(?:[-之](\d{1,4})\b(?!樓))?[^, ]*)?/;
const SECTION = /\bsec(?:tion)? ?(\d)\b/;
const LANE = /\b(?:lane|ln) ?(\d+)\b/;
const ALLEY = /\b(?:alley|aly) ?(\d+)\b/;
const STREET = /^(.*?\b(?:road|rd|street|st|boulevard|blvd))\b(.*)$/;
const NOT_A_PLACE = /\b(\d+f( \d+)?|b\d|\d{3,6}|r o c|taiwan(?! b))\b/g;

const tidy = (words: string) => words.replace(/ +/g, ' ').trim();

/** The street's path is left in pinyin, for the name index to find by its readings. */
function readPinyin(areaNames: AreaNames, text: string): AddressReading[] {
  let words = foldWords(text.replace(/['’]/g, ''));
  const [section, lane, alley] = [SECTION, LANE, ALLEY].map((part) => {
    const digits = part.exec(words)?.[1];
    words = words.replace(part, '');
    return digits;
  });
  const parts = STREET.exec(tidy(words.replace(NOT_A_PLACE, '')));
  if (!parts) return [];

  const numbered = [section && `${section}段`, lane && `${lane}巷`, alley && `${alley}弄`];
  const path = withoutSpaces(withChineseWords(parts[1])) + numbered.join('');
  const area = leadingAreas(areaNames, tidy(parts[2].replace(/\bdist\b/, 'district'))).sort(
    (a, b) => a.rest.length - b.rest.length
  )[0]?.area;
  return [{ area, path }];
}

function readChinese(areaNames: AreaNames, text: string): AddressReading[] {
  const key = addressKey(text).replace(/\d*(台灣|taiwan)?\d*$/, '');
  if (/[a-z]/.test(key)) return [];
  return trailingAreas(areaNames, key).flatMap(({ area, rest }) => withVillages(area, rest));
}

/** Reads an address that starts with its number and ends with its county. */
export function parseEnglishAddress(areaNames: AreaNames, text: string): TypedAddress | undefined {
  if (!/[\d０-９]/.test(text)) return undefined;
  const lower = text.normalize('NFKC').toLowerCase();
  const [written, number, sub, lastSub] = NUMBER.exec(lower) ?? [];
  if (!written) return undefined;
  const rest = lower.replace(NUMBER, ' ');
  const readings = [...readPinyin(areaNames, rest), ...readChinese(areaNames, rest)];
  if (readings.length === 0) return undefined;
  const house = {
    number: +number,
    sub: +(sub ?? lastSub ?? 0),
    isSubLast: !sub && !!lastSub,
    mark: '',
  };
  return { readings, houses: [house], isUnfinished: false };
}
