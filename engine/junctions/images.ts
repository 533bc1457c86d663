import { memorySource } from '../format/bytes';
import { openColumns, packColumns } from '../format/columns';
import { perMap } from '../format/regionMap';
import { blobAt, packBlobs, packStrings, stringAt } from '../format/strings';
import type { RouteJunction } from './types';

// The files are apart from the records and from the arcs, which each build numbers anew. So a phone
// downloads them only when the operator changes one, and then little else.
const WAYS_SECTION = 'junctionImageWays';
const FILES_SECTION = 'junctionImages';

/** A row for each way through a junction that has an image. */
const WAYS_LAYOUT = { inArc: 'u32', outArc: 'u32', image: 'u32' } as const;
/** For each image, its key and its WebP file. */
const FILES_LAYOUT = {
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

/** The two sections, by name. */
export function packImages(images: readonly JunctionImage[]): Record<string, Uint8Array> {
  const keys = packStrings(images.map(({ key }) => key));
  const files = packBlobs(images.map(({ webp }) => webp));
  return {
    [WAYS_SECTION]: packColumns(WAYS_LAYOUT, {
      inArc: images.flatMap(({ inArc, outArcs }) => outArcs.map(() => inArc)),
      outArc: images.flatMap(({ outArcs }) => outArcs),
      image: images.flatMap(({ outArcs }, index) => outArcs.map(() => index)),
    }),
    [FILES_SECTION]: packColumns(FILES_LAYOUT, {
      keyStarts: keys.starts,
      keyBytes: keys.bytes,
      imageStarts: files.starts,
      imageBytes: files.bytes,
    }),
  };
}

type Passage = Pick<RouteJunction, 'inArc' | 'outArc'>;

/** The operator's own images, which take the place of drawn pictures. */
export const imagesOf = perMap((map) => {
  const section = (name: string) =>
    map.has(WAYS_SECTION) ? map.section(name) : memorySource(packImages([])[name]);
  const ways = openColumns(WAYS_LAYOUT, section(WAYS_SECTION));
  const files = openColumns(FILES_LAYOUT, section(FILES_SECTION));
  const inArcs = ways.inArc.read();
  const outArcs = ways.outArc.read();
  const images = new Map(
    [...ways.image.read()].map((image, i) => [`${inArcs[i]} ${outArcs[i]}`, image])
  );
  const find = ({ inArc, outArc }: Passage) => images.get(`${inArc} ${outArc}`);
  return {
    keyOf(passage: Passage): string | undefined {
      const image = find(passage);
      return image === undefined ? undefined : stringAt(files.keyStarts, files.keyBytes, image);
    },
    webpOf(passage: Passage): Uint8Array | undefined {
      const image = find(passage);
      return image === undefined ? undefined : blobAt(files.imageStarts, files.imageBytes, image);
    },
  };
});
