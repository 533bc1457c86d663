import path from 'node:path';
import { regionAt } from '@shunlu/engine/geo/coverage';
import { distanceM, turnDeg } from '@shunlu/engine/geo/point';
import type { Viewpoint } from '@shunlu/engine/junctions/approach';
import type { Junction } from '@shunlu/engine/junctions/catalogue';
import type { JunctionImage } from '@shunlu/engine/junctions/images';
import sharp from 'sharp';
import type { BuildLog } from '../build/part';
import { sourceFiles } from '../sources/folder';

const FILE_NAME = /^((\d\d\.\d+)_(\d{3}\.\d+)_(\d{1,3})_([a-z]+\d?))\.(?:png|jpe?g|webp)$/;

/** A key still names its junction after mappers have moved it by this much. */
const MOVED_M = 40;
const TURNED_DEG = 30;
/** The width of a large phone's screen. */
const MOST_PIXELS = 1280;

export interface ImageFile extends Viewpoint {
  file: string;
  key: string;
  way: string;
}

export function listImageFiles(sourcesDir: string, log: BuildLog): ImageFile[] {
  return sourceFiles(sourcesDir, 'junction-images', /./).flatMap((file) => {
    const [, key, lat, lon, heading, way] = FILE_NAME.exec(path.basename(file).toLowerCase()) ?? [];
    const point = { lat: Number(lat), lon: Number(lon) };
    if (key && regionAt(point)) return { file, key, way, ...point, headingDeg: Number(heading) };
    log.reject(
      file,
      undefined,
      'not named KEY.png, .jpg or .webp; "shunlu junctions" lists the keys'
    );
    return [];
  });
}

/** Ties each file to the nearest junction that fits its key, and sizes it for a phone. */
export async function placeImages(
  files: readonly ImageFile[],
  junctions: readonly Junction[],
  log: BuildLog
): Promise<JunctionImage[]> {
  const images = new Map<Junction['ways'][number], JunctionImage>();
  for (const image of files) {
    const [junction] = junctions
      .filter((one) => distanceM(one, image) <= MOVED_M)
      .filter((one) => Math.abs(turnDeg(one.headingDeg, image.headingDeg)) <= TURNED_DEG)
      .sort((a, b) => distanceM(a, image) - distanceM(b, image));
    const way = junction?.ways.find(({ name }) => name === image.way);
    if (!way)
      log.reject(image.file, undefined, 'the map has no such junction, or no such way out of it');
    else if (images.has(way)) log.reject(image.file, undefined, 'another image shows the same way');
    else {
      const webp = await toWebp(image.file);
      images.set(way, { key: image.key, inArc: junction.inArc, outArcs: way.outArcs, webp });
    }
  }
  return [...images.values()];
}

async function toWebp(file: string): Promise<Uint8Array> {
  try {
    return await sharp(file)
      .autoOrient()
      .resize(MOST_PIXELS, MOST_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch (cause) {
    throw new Error(`${file}: not a whole PNG, JPEG or WebP image`, { cause });
  }
}
