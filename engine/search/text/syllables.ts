// Mandarin's syllables without their tones, in pinyin (with v for ü) and in Zhuyin.

// Packages hold positions in this table, so a new syllable goes at its end.
const FINALS_BY_INITIAL: [pinyin: string, zhuyin: string, finals: string][] = [
  ['', '', 'a ai an ang ao e ei en eng er o ou'],
  ['b', 'ㄅ', 'a ai an ang ao ei en eng i ian iao ie in ing o u'],
  ['p', 'ㄆ', 'a ai an ang ao ei en eng i ian iao ie in ing o ou u'],
  ['m', 'ㄇ', 'a ai an ang ao e ei en eng i ian iao ie in ing iu o ou u'],
  ['f', 'ㄈ', 'a an ang ei en eng o ou u'],
  ['d', 'ㄉ', 'a ai an ang ao e ei en eng i ia ian iao ie ing iu ong ou u uan ui un uo'],
  ['t', 'ㄊ', 'a ai an ang ao e eng i ian iao ie ing ong ou u uan ui un uo'],
  ['n', 'ㄋ', 'a ai an ang ao e ei en eng i ian iang iao ie in ing iu ong ou u uan uo v ve'],
  ['l', 'ㄌ', 'a ai an ang ao e ei eng i ia ian iang iao ie in ing iu o ong ou u uan un uo v ve'],
  ['g', 'ㄍ', 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo'],
  ['k', 'ㄎ', 'a ai an ang ao e en eng ong ou u ua uai uan uang ui un uo'],
  ['h', 'ㄏ', 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo'],
  ['j', 'ㄐ', 'i ia ian iang iao ie in ing iong iu u uan ue un'],
  ['q', 'ㄑ', 'i ia ian iang iao ie in ing iong iu u uan ue un'],
  ['x', 'ㄒ', 'i ia ian iang iao ie in ing iong iu u uan ue un'],
  ['zh', 'ㄓ', 'a ai an ang ao e ei en eng i ong ou u ua uai uan uang ui un uo'],
  ['ch', 'ㄔ', 'a ai an ang ao e en eng i ong ou u uai uan uang ui un uo'],
  ['sh', 'ㄕ', 'a ai an ang ao e ei en eng i ou u ua uai uan uang ui un uo'],
  ['r', 'ㄖ', 'an ang ao e en eng i ong ou u uan ui un uo'],
  ['z', 'ㄗ', 'a ai an ang ao e ei en eng i ong ou u uan ui un uo'],
  ['c', 'ㄘ', 'a ai an ang ao e en eng i ong ou u uan ui un uo'],
  ['s', 'ㄙ', 'a ai an ang ao e en eng i ong ou u uan ui un uo'],
  ['y', '', 'a ai an ang ao e i in ing o ong ou u uan ue un'],
  ['w', '', 'a ai an ang ei en eng o u'],
];

// prettier-ignore
const ZHUYIN_FINALS: Record<string, string> = {
  a: 'ㄚ', o: 'ㄛ', e: 'ㄜ', ai: 'ㄞ', ei: 'ㄟ', ao: 'ㄠ', ou: 'ㄡ', an: 'ㄢ', en: 'ㄣ', ang: 'ㄤ',
  eng: 'ㄥ', er: 'ㄦ', i: 'ㄧ', ia: 'ㄧㄚ', io: 'ㄧㄛ', ie: 'ㄧㄝ', iai: 'ㄧㄞ', iao: 'ㄧㄠ', iu: 'ㄧㄡ',
  iou: 'ㄧㄡ', ian: 'ㄧㄢ', in: 'ㄧㄣ', iang: 'ㄧㄤ', ing: 'ㄧㄥ', iong: 'ㄩㄥ', u: 'ㄨ', ua: 'ㄨㄚ',
  uo: 'ㄨㄛ', uai: 'ㄨㄞ', ui: 'ㄨㄟ', uei: 'ㄨㄟ', uan: 'ㄨㄢ', un: 'ㄨㄣ', uen: 'ㄨㄣ', uang: 'ㄨㄤ',
  ueng: 'ㄨㄥ', ong: 'ㄨㄥ', v: 'ㄩ', ve: 'ㄩㄝ', van: 'ㄩㄢ', vn: 'ㄩㄣ', '': '',
};

/** Undoes pinyin's spelling rules: ju is jü, ya is ia, and zhi has no vowel to write. */
function soundedFinal(initial: string, final: string): string {
  if (/^[jqxy]$/.test(initial) && final[0] === 'u') return `v${final.slice(1)}`;
  if (initial === 'y') return final[0] === 'i' ? final : `i${final}`;
  if (initial === 'w') return final === 'u' ? final : `u${final}`;
  return /^[zcsr]/.test(initial) && final === 'i' ? '' : final;
}

/** A syllable's number is its position here plus one; 0 stands for none. */
export const SYLLABLES = FINALS_BY_INITIAL.flatMap(([initial, symbol, finals]) =>
  finals.split(' ').map((final) => ({
    pinyin: initial + final,
    zhuyin: symbol + ZHUYIN_FINALS[soundedFinal(initial, final)],
  }))
);

/** A character's readings share one number: up to three syllables, its usual one lowest. */
export const SYLLABLE_BITS = 10;
export const SYLLABLE_MASK = 0x1ff;
/** Marks a reading that the dictionary has but names hardly use, such as mo for 萬. */
export const RARE_READING = 0x200;
export const MAX_READINGS = 3;

/** The start of a syllable, as typed. */
export interface Sound {
  /** 1 at the number of each syllable that begins so. */
  starting: Uint8Array;
  /** The same for what it means when more follows: a whole syllable, or an initial. */
  finished?: Uint8Array;
  /** The first pinyin letter of those syllables. */
  letter: number;
}

const syllableSet = () => new Uint8Array(SYLLABLES.length + 1);

function tabulateSounds(): Map<string, Sound> {
  const table = new Map<string, Sound>();
  SYLLABLES.forEach(({ pinyin, zhuyin }, index) => {
    for (const spelling of new Set([pinyin, pinyin.replace('v', 'u'), zhuyin])) {
      for (let length = 1; length <= spelling.length; length++) {
        const typed = spelling.slice(0, length);
        const sound = table.get(typed) ?? { starting: syllableSet(), letter: pinyin.charCodeAt(0) };
        table.set(typed, sound);
        sound.starting[index + 1] = 1;
        if (/^.h?$/.test(typed)) sound.finished = sound.starting;
        else if (typed === spelling) (sound.finished ??= syllableSet())[index + 1] = 1;
      }
    }
  });
  return table;
}

let sounds: Map<string, Sound> | undefined;

export function soundOf(typed: string): Sound | undefined {
  return (sounds ??= tabulateSounds()).get(typed);
}
