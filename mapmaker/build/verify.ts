import { createHash } from 'node:crypto';
import { CHUNK_BYTES, type SectionEntry } from '@shunlu/engine/format/header';
import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { openMaps, packagePath } from '../packages/open';

function isWhole(map: RegionMap, { name, size, sha256 }: SectionEntry): boolean {
  const digest = createHash('sha256');
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    digest.update(map.section(name).read(offset, Math.min(CHUNK_BYTES, size - offset)));
  }
  return digest.digest('hex') === sha256;
}

/** Opens a folder of packages, and checks every section against its checksum. */
export function openVerifiedMaps(mapsDir: string): RegionMap[] {
  const maps = openMaps(mapsDir);
  for (const map of maps) {
    const damaged = map.header.sections.find((entry) => !isWhole(map, entry));
    const file = packagePath(mapsDir, map.header.region);
    if (damaged) throw new Error(`${file}: the ${damaged.name} section is damaged`);
  }
  return maps;
}
