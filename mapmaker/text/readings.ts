import { createRequire } from 'node:module';
import type * as OpenCC from 'opencc-js/t2cn';
import type * as PinyinPro from 'pinyin-pro';
import { once } from './interned';
import { CHARACTER_READINGS, WORD_READINGS } from './taiwanReadings';

const HAN_RUN = /\p{Script=Han}+/gu;
const WORDS = new RegExp(
  Object.keys(WORD_READINGS)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g'
);

function loadDictionaries() {
  const require = createRequire(import.meta.url);
  const { Converter } = require('opencc-js/t2cn') as typeof OpenCC;
  const { pinyin } = require('pinyin-pro') as typeof PinyinPro;
  const simplify = Converter({ from: 'tw', to: 'cn' });
  // By simplified form, so that a variant such as 厦 for 廈 is read alike.
  const inTaiwan = new Map(
    Object.entries(CHARACTER_READINGS).map(([character, reading]) => [simplify(character), reading])
  );
  return {
    simplify,
    pinyin,
    taiwanReading: (character: string) => inTaiwan.get(simplify(character)),
  };
}

let dictionaries: ReturnType<typeof loadDictionaries> | undefined;

/** Toneless pinyin for each character of a run of Chinese characters, as Taiwan reads it. */
export function syllablesOf(run: string): string[] {
  const { simplify, pinyin, taiwanReading } = (dictionaries ??= loadDictionaries());
  const read = pinyin(simplify(run), { type: 'array', toneType: 'none', v: true });
  const syllables = [...run].map((character, at) => taiwanReading(character) ?? read[at]);
  for (const { 0: word, index } of run.matchAll(WORDS)) {
    const at = [...run.slice(0, index)].length;
    syllables.splice(at, word.length, ...WORD_READINGS[word].split(' '));
  }
  return syllables.map((syllable = '') =>
    /^[a-z]+$/.test(syllable) ? syllable.replace('v', 'u') : ''
  );
}

/** Every way to read one character, with v for ü. Taiwan's usual reading is first. */
export function readingsOf(character: string): { pinyin: string; isRare: boolean }[] {
  const { simplify, pinyin, taiwanReading } = (dictionaries ??= loadDictionaries());
  const options = { type: 'array', toneType: 'none', v: true, multiple: true } as const;
  const [usual, ...rare] = pinyin(simplify(character.normalize('NFKC')), options);
  const inWords = Object.entries(WORD_READINGS).flatMap(
    ([word, reading]) => reading.split(' ')[word.indexOf(character)] ?? []
  );
  const common = [taiwanReading(character) ?? usual, ...inWords];
  return [...new Set([...common, usual, ...rare])].map((reading) => ({
    pinyin: reading,
    isRare: !common.includes(reading),
  }));
}

/** Words that end a name, and that signs translate. */
// prettier-ignore
const KINDS: Record<string, string> = {
  系統交流道: 'System Interchange', 交流道: 'Interchange', 高速公路: 'Freeway', 快速公路: 'Expressway',
  快速道路: 'Expressway', 高架道路: 'Elevated Road', 產業道路: 'Farm Road', 聯絡道路: 'Access Road',
  聯絡道: 'Access Road', 連絡道: 'Access Road', 服務區: 'Service Area', 休息站: 'Rest Area',
  地下道: 'Underpass', 高架橋: 'Viaduct', 高架: 'Viaduct', 陸橋: 'Overpass', 大橋: 'Bridge',
  出口: 'Exit', 入口: 'Entrance',
  隧道: 'Tunnel', 匝道: 'Ramp', 大道: 'Boulevard', 公路: 'Highway', 道路: 'Road', 路: 'Road',
  街: 'Street', 橋: 'Bridge', 巷: 'Lane', 弄: 'Alley',
};
const COMPASS: Record<string, string> = { 東: 'East', 西: 'West', 南: 'South', 北: 'North' };
const NUMBERED: Record<string, string> = {
  段: 'Section',
  巷: 'Lane',
  弄: 'Alley',
  衖: 'Sub-alley',
};
const NUMERALS = '一二三四五六七八九十';
const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th', '7th', '8th', '9th', '10th'];

const KIND_AT_END = new RegExp(`^(.+?)(${Object.keys(KINDS).join('|')})$`);
const NUMBERED_AT_END = new RegExp(`^(.*?)(\\d+|[${NUMERALS}](?=段))([段巷弄衖])$`);

/** Pinyin in words of two syllables, or three at the end, which is how a voice says it best. */
function spell(run: string): string {
  const syllables = syllablesOf(run).filter(Boolean);
  const words: string[] = [];
  while (syllables.length > 0) {
    const word = syllables
      .splice(0, syllables.length === 3 ? 3 : 2)
      .map((syllable, at) => (at > 0 && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable))
      .join('');
    words.push(word[0].toUpperCase() + word.slice(1));
  }
  return words.join(' ');
}

/** Every lane of a road repeats its name. */
const spellOnce = once(spell);

function spellAll(text: string): string {
  return text.replace(HAN_RUN, (run) => ` ${spellOnce(run)} `);
}

/** The name before 路 or 街, whose last character may be a compass point or an ordinal. */
function spellStem(stem: string): string {
  const last = stem.slice(-1);
  const translated = stem.length > 2 && (COMPASS[last] ?? ORDINALS[NUMERALS.indexOf(last)]);
  return translated && !NUMERALS.includes(stem.slice(-2, -1))
    ? `${spellStem(stem.slice(0, -1))} ${translated}`
    : spellAll(stem);
}

function translate(name: string): string {
  const numbered = NUMBERED_AT_END.exec(name);
  if (numbered) {
    const [, before, number, kind] = numbered;
    return `${translate(before)} ${NUMBERED[kind]} ${NUMERALS.indexOf(number) + 1 || number}`;
  }
  const named = KIND_AT_END.exec(name);
  if (!named) return spellAll(name);
  // 濱江街出口 is the exit for a street.
  const stem = /..([路街橋段]|大道)$/.test(named[1]) ? translate(named[1]) : spellStem(named[1]);
  return `${stem} ${KINDS[named[2]]}`;
}

/** A name as an English sign would have it: 中山北路二段 is Zhongshan North Road Section 2. */
export function romanize(chineseName: string): string {
  return translate(chineseName.normalize('NFKC')).replace(/\s+/g, ' ').trim();
}
