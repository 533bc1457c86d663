/** Traditional Chinese as written in Taiwan, or English. */
export type Language = 'zh' | 'en';

/** A name as signed, and as an English voice says it: its English name, or else its pinyin. */
export type Name = Record<Language, string>;
