import { memorySource } from '../format/bytes';
import { openColumns, packColumns } from '../format/columns';
import { perMap } from '../format/regionMap';
import { blobAt, packBlobs, packStrings, stringAt } from '../format/strings';
import type { RouteJunction } from './types';

/** Apart from the records, so that new images are all that a phone downloads. */
export const IMAGES_SECTION = 'junctionImages';

const LAYOUT = {
  /** A row for each way through a junction that has an image. */
  inArc: 'u32',
  outArc: 'u32',
  image: 'u32',
  /** For each image, its key and its WebP file. */
  keyStarts: 'u32',
  keyBytes: 'u8',
  imageStarts: 'u32',
  imageBytes: 'u8',
} as const;

export interface JunctionImage {
  key: string;
  inArc: number;
  outArcs: readonly number[];
  webp: Uint8Array;
}

export function packImages(images: readonly JunctionImage[]): Uint8Array {
  const keys = packStrings(images.map(({ key }) => key));
  const files = packBlobs(images.map(({ webp }) => webp));
  return packColumns(LAYOUT, {
    inArc: images.flatMap(({ inArc, outArcs }) => outArcs.map(() => inArc)),
    outArc: images.flatMap(({ outArcs }) => outArcs),
    image: images.flatMap(({ outArcs }, index) => outArcs.map(() => index)),
    keyStarts: keys.starts,
    keyBytes: keys.bytes,
    imageStarts: files.starts,
    imageBytes: files.bytes,
  });
}

type Passage = Pick<RouteJunction, 'inArc' | 'outArc'>;

/** The operator's own images, which take the place of drawn pictures. */
export const imagesOf = perMap((map) => {
  const source = map.has(IMAGES_SECTION)
    ? map.section(IMAGES_SECTION)
    : memorySource(packImages([]));
  const columns = openColumns(LAYOUT, source);
  const inArcs = columns.inArc.read();
  const outArcs = columns.outArc.read();
  const images = new Map(
    [...columns.image.read()].map((image, i) => [`${inArcs[i]} ${outArcs[i]}`, image])
  );
  const find = ({ inArc, outArc }: Passage) => images.get(`${inArc} ${outArc}`);
  return {
    keyOf(passage: Passage): string | undefined {
      const image = find(passage);
      return image === undefined ? undefined : stringAt(columns.keyStarts, columns.keyBytes, image);
    },
    webpOf(passage: Passage): Uint8Array | undefined {
      const image = find(passage);
      return image === undefined
        ? undefined
        : blobAt(columns.imageStarts, columns.imageBytes, image);
    },
  };
});
