import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { verifyPackage } from '@shunlu/server/packageFile';
import { openMaps, packagePath } from '../packages/open';

/** Opens a folder of packages, and checks every section against its checksums. */
export async function openVerifiedMaps(mapsDir: string): Promise<RegionMap[]> {
  const maps = openMaps(mapsDir);
  for (const { header } of maps) {
    const file = packagePath(mapsDir, header.region);
    await verifyPackage(file).catch((cause: Error) => {
      throw new Error(`${file}: ${cause.message}`, { cause });
    });
  }
  return maps;
}
