import { leadingAreas, type AreaNames } from '../areas';
import { withChineseWords } from '../names/vocabulary';
import { foldWords, withoutSpaces } from '../text/fold';
import type { TypedAddress } from './parse';

// The post office's English form: 3F., No. 7-1, Aly. 3, Ln. 27, Sec. 2, Zhongshan N. Rd., Taipei City.

const NUMBER = /\b(?:no\.? ?|^(?=\d[\d-]*,? [a-z]{2}))(\d{1,5})(?:-(\d{1,4}))?\b/;
const SECTION = /\bsec(?:tion)? ?(\d)\b/;
const LANE = /\b(?:lane|ln) ?(\d+)\b/;
const ALLEY = /\b(?:alley|aly) ?(\d+)\b/;
const STREET = /^(.*?\b(?:road|rd|street|st|boulevard|blvd))\b(.*)$/;
const NOT_A_PLACE = /\b(\d+f( \d+)?|b\d|\d{3,6}|r o c|taiwan(?! b))\b/g;

const tidy = (words: string) => words.replace(/ +/g, ' ').trim();

/** The street's path is left in pinyin, for the name index to find by its readings. */
export function parseEnglishAddress(areaNames: AreaNames, text: string): TypedAddress | undefined {
  const lower = text.normalize('NFKC').toLowerCase();
  const number = NUMBER.exec(lower);
  if (!number) return undefined;

  let words = foldWords(lower.replace(NUMBER, ' ').replace(/['’]/g, ''));
  const [section, lane, alley] = [SECTION, LANE, ALLEY].map((part) => {
    const digits = part.exec(words)?.[1];
    words = words.replace(part, '');
    return digits;
  });
  const parts = STREET.exec(tidy(words.replace(NOT_A_PLACE, '')));
  if (!parts) return undefined;

  const numbered = [section && `${section}段`, lane && `${lane}巷`, alley && `${alley}弄`];
  const path = withoutSpaces(withChineseWords(parts[1])) + numbered.join('');
  const area = leadingAreas(areaNames, tidy(parts[2].replace(/\bdist\b/, 'district'))).sort(
    (a, b) => a.rest.length - b.rest.length
  )[0]?.area;
  return {
    readings: [{ area, path }],
    houses: [{ number: +number[1], sub: +(number[2] ?? 0), isSubLast: false, mark: '' }],
    isUnfinished: false,
  };
}
