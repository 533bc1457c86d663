import type { Name } from '@shunlu/engine/text/language';
import type { Tags } from '../../osm/feature';
import { romanize } from '../../text/readings';

export const hasChinese = (text: string) => /\p{Script=Han}/u.test(text);

/** The distinct values of a tag that may hold several. */
export function listOf(value: string | undefined, separator = /[;；]/): string[] {
  return [...new Set(value?.split(separator).map((item) => item.trim()))].filter(Boolean);
}

export function spokenName(zh: string, en?: string): Name {
  if (en && !hasChinese(en)) return { zh, en };
  return { zh, en: hasChinese(zh) ? romanize(zh) : zh };
}

export function nameOf(tags: Tags): Name | undefined {
  const [zh] = listOf(
    tags.name ??
      tags['name:zh-Hant'] ??
      tags['name:zh'] ??
      tags['tunnel:name'] ??
      tags['bridge:name']
  );
  return zh ? spokenName(zh, listOf(tags['name:en'])[0]) : undefined;
}

/** Route numbers as they stand on the shield: `Fwy 3`, `國道3號` and `台3線` are all `3`. */
export function refsOf(value: string | undefined): string[] {
  const bare = listOf(value?.normalize('NFKC'), /[;,|]/).map((ref) =>
    ref.replace(
      /^(?:fwy|freeway|國道?|[台臺]|[省縣市]道)\.? ?(\d+[甲乙丙丁戊己庚]?)[號線]?$/i,
      '$1'
    )
  );
  return [...new Set(bare)];
}
