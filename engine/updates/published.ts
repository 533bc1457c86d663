import { PackageError } from '../format/bytes';
import { CHUNK_BYTES } from '../format/header';
import { readEdition, type Edition } from './edition';
import { UpdateError } from './failure';
import { manifestSchema, type Listing, type Manifest } from './manifest';
import type { MapServer, MapStorage } from './types';

export async function fetchManifest(server: MapServer): Promise<Manifest> {
  const { data, error } = manifestSchema.safeParse(await server.manifest());
  if (!data) throw new UpdateError({ reason: 'bad-answer' }, error);
  return data;
}

/** Bytes of a package, given only if they match their checksum. */
export async function fetchVerified(
  server: MapServer,
  storage: MapStorage,
  url: string,
  { offset, size, sha256 }: { offset: number; size: number; sha256: string }
): Promise<Uint8Array> {
  const bytes = await server.range(url, offset, size);
  if (bytes.length !== size || (await storage.sha256(bytes)) !== sha256) {
    throw new UpdateError({ reason: 'bad-answer' });
  }
  return bytes;
}

export async function fetchEdition(
  server: MapServer,
  storage: MapStorage,
  { region, url, headerBytes: size, headerSha256: sha256 }: Listing
): Promise<Edition> {
  if (size > CHUNK_BYTES) throw new UpdateError({ reason: 'bad-answer' });
  const head = await fetchVerified(server, storage, url, { offset: 0, size, sha256 });
  try {
    const edition = readEdition(sha256, head);
    if (edition.header.region !== region) throw new Error(`not a map of ${region}`);
    return edition;
  } catch (error) {
    const newer = error instanceof PackageError && error.fault === 'newer-format';
    throw new UpdateError({ reason: newer ? 'newer-format' : 'bad-answer' }, error);
  }
}
