import { changedBytes, dataDateOf, type Edition } from '@shunlu/engine/updates/edition';
import { UpdateError } from '@shunlu/engine/updates/failure';
import type { InstalledMap } from '@shunlu/engine/updates/installed';
import { fetchEdition, fetchManifest } from '@shunlu/engine/updates/published';
import type { MapServer, MapStorage } from '@shunlu/engine/updates/types';
import type { ByRegion, Offer } from './slice';

export function offerOf({ id, header, sizeBytes }: Edition, installed?: InstalledMap): Offer {
  return {
    editionId: id,
    version: header.mapVersion,
    dataDate: dataDateOf(header),
    sizeBytes,
    changedBytes: changedBytes(header, installed?.map.header),
  };
}

/** Reads the manifest and each package's header: a few tens of kilobytes in all. */
export async function fetchOffers(
  server: MapServer,
  storage: MapStorage,
  installed: ByRegion<InstalledMap>
): Promise<ByRegion<Offer>> {
  const { regions } = await fetchManifest(server);
  if (regions.length === 0) throw new UpdateError({ reason: 'not-published' });
  const offers = regions.map(async (listing) => {
    const edition = await fetchEdition(server, storage, listing);
    return [listing.region, offerOf(edition, installed[listing.region])];
  });
  return Object.fromEntries(await Promise.all(offers));
}
