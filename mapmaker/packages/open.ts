import { existsSync, fstatSync, openSync, readSync } from 'node:fs';
import path from 'node:path';
import { windowOf, type ByteSource } from '@shunlu/engine/format/bytes';
import { PACKAGE_EXTENSION } from '@shunlu/engine/format/header';
import { openPackage, type RegionMap } from '@shunlu/engine/format/regionMap';
import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';

export function packagePath(mapsDir: string, region: Region): string {
  return path.join(mapsDir, region + PACKAGE_EXTENSION);
}

/** The file stays open for as long as the process runs. */
function fileSource(file: string): ByteSource {
  const descriptor = openSync(file, 'r');
  const { size } = fstatSync(descriptor);
  const read = (offset: number, length: number) => {
    const bytes = new Uint8Array(length);
    readSync(descriptor, bytes, 0, length, offset);
    return bytes;
  };
  return windowOf({ size, read }, 0, size);
}

/** Opens every region's package in a folder that `shunlu build` wrote. */
export function openMaps(mapsDir: string): RegionMap[] {
  const regions = REGIONS.filter((region) => existsSync(packagePath(mapsDir, region)));
  if (regions.length === 0) {
    throw new Error(`${mapsDir}: not a folder of map packages; make one with "shunlu build"`);
  }
  return regions.map((region) => {
    const file = packagePath(mapsDir, region);
    try {
      const map = openPackage(fileSource(file));
      if (map.header.region !== region) throw new Error(`it is the map of ${map.header.region}`);
      return map;
    } catch (cause) {
      throw new Error(`${file}: ${(cause as Error).message}`, { cause });
    }
  });
}
