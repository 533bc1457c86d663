import { existsSync } from 'node:fs';
import path from 'node:path';
import { packColumns } from '@shunlu/engine/format/columns';
import { packBlobs, packStrings } from '@shunlu/engine/format/strings';
import {
  DESCRIPTIONS_PER_BLOCK,
  DESCRIPTION_END,
  GUIDE_LAYOUT,
  PHOTOS_LAYOUT,
} from '@shunlu/engine/search/guide';
import { deflateSync, strToU8 } from 'fflate';
import { z } from 'zod';
import type { BuildContext } from '../build/part';
import { sourceFiles } from '../sources/folder';
import { readJsonFile } from '../sources/json';
import { withoutPhoneNumbers } from '../text/phoneNumbers';
import type { Attraction } from './draft';

/** Fills the width of a phone's place sheet, at about 25 KB a photo. */
const PHOTO = { width: 720, height: 405, quality: 60 };

const NO_PHOTO = { bytes: new Uint8Array(), credit: '' };

function photoReader({ sourcesDir, log }: BuildContext) {
  const photos = sourceFiles(sourcesDir, 'photos', /\.(jpe?g|png|webp)$/i);
  const files = new Map(photos.map((file) => [path.parse(file).name, file]));
  const creditsFile = path.join(sourcesDir, 'photos', 'credits.json');
  const credits = existsSync(creditsFile)
    ? readJsonFile(creditsFile, z.record(z.string(), z.string()), 'a credit for each photo')
    : {};

  return async (id: string): Promise<{ bytes: Uint8Array; credit: string }> => {
    const file = files.get(id);
    if (!file) return NO_PHOTO;
    const credit = withoutPhoneNumbers(credits[id] ?? '').trim();
    if (!credit) {
      log.reject(file, undefined, 'credits.json has no credit for it');
      return NO_PHOTO;
    }
    const { default: sharp } = await import('sharp');
    try {
      const bytes = await sharp(file)
        .autoOrient()
        .resize(PHOTO.width, PHOTO.height, { withoutEnlargement: true })
        .webp({ quality: PHOTO.quality })
        .toBuffer();
      return { bytes, credit };
    } catch {
      log.reject(file, undefined, 'not a readable picture');
      return NO_PHOTO;
    }
  };
}

/** The `guide` and `photos` sections. */
export async function packGuide(attractions: Attraction[], context: BuildContext) {
  const readPhoto = photoReader(context);
  const deflated: Uint8Array[] = [];
  const pictures: Awaited<ReturnType<typeof readPhoto>>[] = [];
  for (let at = 0; at < attractions.length; at += DESCRIPTIONS_PER_BLOCK) {
    const block = attractions.slice(at, at + DESCRIPTIONS_PER_BLOCK);
    const text = block.map(({ description }) => description).join(DESCRIPTION_END);
    deflated.push(deflateSync(strToU8(text), { level: 9 }));
    pictures.push(...(await Promise.all(block.map(({ id }) => readPhoto(id)))));
  }

  const blocks = packBlobs(deflated);
  const photos = packBlobs(pictures.map(({ bytes }) => bytes));
  const credits = packStrings(pictures.map(({ credit }) => credit));
  return {
    guide: packColumns(GUIDE_LAYOUT, {
      blockStarts: blocks.starts,
      blocks: blocks.bytes,
    }),
    photos: packColumns(PHOTOS_LAYOUT, {
      photoStarts: photos.starts,
      photos: photos.bytes,
      creditStarts: credits.starts,
      credits: credits.bytes,
    }),
  };
}
