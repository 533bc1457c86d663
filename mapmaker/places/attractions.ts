import { splitHouseNumber, writeHouseNumber } from '@shunlu/engine/search/addresses/houseNumber';
import { withSignedNumerals } from '@shunlu/engine/search/addresses/spelling';
import { fold } from '@shunlu/engine/search/text/fold';
import {
  GUIDE_CATEGORIES,
  type GuideCategory,
  type PlaceCategory,
} from '@shunlu/engine/search/types';
import { decodeHTML } from 'entities';
import { z } from 'zod';
import type { DistrictTable } from '../addresses/districtTable';
import { withoutArea } from '../addresses/osmDoors';
import type { BuildContext } from '../build/part';
import { sourceFiles } from '../sources/folder';
import { readJsonFile } from '../sources/json';
import { withoutPhoneNumbers } from '../text/phoneNumbers';
import { kindByName } from './categories';
import { cleanName, type Draft } from './draft';

const listSchema = z.object({
  UpdateTime: z.string().nullish(),
  Attractions: z.array(z.unknown()),
});

const recordSchema = z.object({
  AttractionID: z.string(),
  AttractionName: z.string(),
  AlternateNames: z.array(z.string()).catch([]),
  Description: z.string().nullish(),
  PositionLat: z.coerce.number(),
  PositionLon: z.coerce.number(),
  AttractionClasses: z.array(z.coerce.number()).catch([]),
  PostalAddress: z.object({ StreetAddress: z.string().nullish() }).nullish(),
  ServiceStatus: z.coerce.number().nullish(),
});

const CLOSED_FOR_GOOD = 0;
const IMPORTANCE = 28;
const EXTENT_M = 600;

/** The Tourism Administration's classes for each chapter, with the most telling chapter first. */
const CLASSES: [GuideCategory, number[]][] = [
  ['hotSpring', [10]],
  ['worship', [4]],
  ['heritage', [3]],
  ['farm', [9, 14]],
  ['entertainment', [20, 27]],
  ['museum', [5, 25, 26]],
  ['park', [15, 17, 19]],
  ['market', [6]],
  ['nature', [2, 7, 8, 11, 16, 18, 24]],
  ['heritage', [1, 21, 22]],
];

export function asGuideCategory(category?: PlaceCategory): GuideCategory | undefined {
  return GUIDE_CATEGORIES.find((chapter) => chapter === category);
}

/** A third of the records have no class, and a name's ending is surer than a class anyway. */
function chapterOf(name: string, classes: number[]): GuideCategory {
  const plain = name.replace(/\s*[(（﹙].*/, '');
  return (
    asGuideCategory(kindByName(plain)?.category) ??
    CLASSES.find(([, own]) => own.some((code) => classes.includes(code)))?.[0] ??
    (/[山湖潭谷峰嶺嶼岩溪]$|海岸$/.test(plain) ? 'nature' : 'attraction')
  );
}

/** As in 逢甲夜市_逢甲商圈. */
const SECOND_NAME = /(?<=.)[_ˍ＿](.+)/;

const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const WEB_ADDRESS =
  /(?:(?:官方)?(?:網址|網站|官網|電子郵件|信箱)|e-?mail)?[\s:：]{0,3}(?:(?:https?:\/\/|www\.)[!-~]+(?:[^!-~\s]{1,20}-\d{9,}\/?)?|[\w.-]{1,64}@[\w.-]+)/gi;

/** Plain paragraphs, without the phone numbers and links. */
function cleanDescription(text: string): string {
  const plain = decodeHTML(text.replace(/<\/?(p|br|div)\b[^<>]*>/gi, '\n').replace(HTML_TAG, ''));
  return withoutPhoneNumbers(plain.replace(WEB_ADDRESS, ''))
    .replace(/\s+/g, (gap) => (gap.length > 2 || gap.includes('\n') ? '\n' : ' '))
    .replace(/(?!\n)\p{Cc}/gu, '')
    .replace(/[，、。]+。/g, '。')
    .replace(/^[，、。]+\n?/gm, '')
    .trim();
}

/** Reads the Tourism Administration's lists in `SOURCES/attractions`. */
export function readAttractions({ sourcesDir, log }: BuildContext, districts: DistrictTable) {
  function toDraft(given: unknown): Draft | string {
    const { data: record, error } = recordSchema.safeParse(given);
    if (!record) return `${error.issues[0].path.join('.') || 'the record'} is missing or wrong`;
    const name = cleanName(
      withoutPhoneNumbers(decodeHTML(record.AttractionName.replace(HTML_TAG, ''))).replace(
        SECOND_NAME,
        '($1)'
      )
    );
    if (!fold(name)) return 'it has no name';
    if (record.ServiceStatus === CLOSED_FOR_GOOD) return `${name} is closed for good`;
    const point = { lat: record.PositionLat, lon: record.PositionLon };
    const district = districts.at(point);
    if (district === undefined || !districts.mayHold(district, point)) {
      return `${name} is outside the coverage`;
    }
    const description = cleanDescription(record.Description ?? '');
    const door = splitHouseNumber(withoutArea(record.PostalAddress?.StreetAddress ?? ''));
    // Some records give driving directions for an address.
    const hasDoor =
      door && /^[\p{L}\d]{2,16}$/u.test(door.before) && !/國道|\d{5}/.test(door.before);
    return {
      ...point,
      name,
      otherNames: record.AlternateNames.map((other) => cleanName(withoutPhoneNumbers(other))),
      category: chapterOf(name, record.AttractionClasses),
      importance: IMPORTANCE,
      district,
      street: hasDoor ? withSignedNumerals(door.before) + writeHouseNumber(door.house) : undefined,
      extentM: EXTENT_M,
      attraction: { id: record.AttractionID, description },
    };
  }

  return sourceFiles(sourcesDir, 'attractions', /\.json$/i).flatMap((file) => {
    const list = readJsonFile(file, listSchema, 'a list of attractions');
    log.credit({
      kind: 'attractions',
      credit: 'Tourism Administration, Ministry of Transportation and Communications',
      licence: 'Open Government Data License 1.0',
      date: list.UpdateTime?.slice(0, 10),
    });
    return list.Attractions.flatMap((given, at): Draft[] => {
      const draft = toDraft(given);
      if (typeof draft !== 'string') return [draft];
      log.reject(file, undefined, `record ${at + 1}: ${draft}`);
      return [];
    });
  });
}
