import { createCipheriv, hash } from 'node:crypto';
import { regionBounds, type Region } from '@shunlu/engine/geo/coverage';
import type { Listing } from '@shunlu/engine/updates/manifest';
import { NO_COUNTS } from '@shunlu/mapmaker/build/regionPackage';
import { packPackage } from '@shunlu/mapmaker/packages/pack';

/** Bytes with no pattern, the same for the same seed. */
export function filler(seed: string, size: number): Buffer {
  const key = hash('sha256', seed, 'buffer');
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(size));
}

/** A sound package around any bytes, for tests of how packages travel. */
export function fillerPackage(
  mapVersion: string,
  sections: Record<string, Uint8Array>,
  { region = 'taiwan', newerFormat = false }: { region?: Region; newerFormat?: boolean } = {}
) {
  const sources = [{ kind: 'osm', credit: 'Filler', licence: 'None', date: '2027-01-04' }];
  const header = { mapVersion, region, bounds: regionBounds(region), counts: NO_COUNTS, sources };
  const [head, ...body] = packPackage(header, sections);
  if (newerFormat) new Uint32Array(head.buffer)[2]++;
  const bytes = Buffer.concat([head, ...body]);
  const sha256 = hash('sha256', bytes);
  const listing: Listing = {
    region,
    sizeBytes: bytes.length,
    url: `/packages/${sha256}.shunlu`,
    sha256,
    headerBytes: head.length,
    headerSha256: hash('sha256', head),
  };
  return { mapVersion, sections, bytes, listing };
}

export type FillerPackage = ReturnType<typeof fillerPackage>;
