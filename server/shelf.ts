import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { PackageError } from '@shunlu/engine/format/bytes';
import { PACKAGE_EXTENSION } from '@shunlu/engine/format/header';
import { REGIONS } from '@shunlu/engine/geo/coverage';
import { manifestSchema, type Manifest } from '@shunlu/engine/updates/manifest';
import { openDocument } from './document';
import { editionOfFile, verifyPackage } from './packageFile';
import { Refusal } from './refusal';

export const PACKAGES_PATH = '/packages/';

/** A killed publish that is run again within this time doesn't upload its files twice. */
const UPLOAD_KEPT_MS = 24 * 3_600_000;

const PARTIAL = '.part';

async function receive(body: Readable, file: string, maxBytes: number): Promise<string> {
  const digest = createHash('sha256');
  let size = 0;
  await pipeline(
    async function* () {
      // The request stays open after a refusal, so that its sender can be told why.
      for await (const piece of body.iterator({ destroyOnReturn: false })) {
        size += piece.length;
        if (size > maxBytes) throw tooLarge(maxBytes);
        digest.update(piece);
        yield piece;
      }
    },
    createWriteStream(file, { flush: true })
  );
  return digest.digest('hex');
}

export function tooLarge(maxBytes: number): Refusal {
  return new Refusal(413, `a package may hold at most ${maxBytes / 1e6} MB`);
}

/**
 * The packages in a data folder, each named by its checksum. An upload waits in `uploads/`, where
 * no driver sees it, until a release moves it to `packages/` and replaces the manifest.
 */
export async function openShelf(dir: string) {
  const packagesDir = path.join(dir, 'packages');
  const uploadsDir = path.join(dir, 'uploads');
  await mkdir(packagesDir, { recursive: true });
  await mkdir(uploadsDir, { recursive: true });
  const manifest = await openDocument(path.join(dir, 'manifest.json'), manifestSchema, {
    version: '',
    regions: [],
  });

  const published = (sha256: string) => path.join(packagesDir, sha256 + PACKAGE_EXTENSION);
  const uploaded = (sha256: string) => path.join(uploadsDir, sha256 + PACKAGE_EXTENSION);
  const find = (sha256: string) => [published(sha256), uploaded(sha256)].find(existsSync);

  async function filesIn(folder: string): Promise<string[]> {
    return (await readdir(folder)).map((name) => path.join(folder, name));
  }

  async function describe(sha256: string) {
    const file = find(sha256);
    if (!file) throw new Refusal(409, `package ${sha256} has not been uploaded`);
    const { id, head, header, sizeBytes } = await editionOfFile(file);
    const listing = {
      region: header.region,
      sizeBytes,
      url: PACKAGES_PATH + sha256 + PACKAGE_EXTENSION,
      sha256,
      headerBytes: head.length,
      headerSha256: id,
    };
    return { file, listing, version: header.mapVersion };
  }

  async function keepOnly(...manifests: Manifest[]): Promise<void> {
    const kept = manifests.flatMap(({ regions }) => regions.map(({ sha256 }) => published(sha256)));
    const isPackage = (file: string) => file.endsWith(PACKAGE_EXTENSION);
    for (const file of (await filesIn(packagesDir)).filter(isPackage)) {
      if (!kept.includes(file)) await rm(file);
    }
    for (const file of (await filesIn(uploadsDir)).filter(isPackage)) {
      if (Date.now() - (await stat(file)).mtimeMs > UPLOAD_KEPT_MS) await rm(file);
    }
  }

  for (const file of await filesIn(uploadsDir)) if (file.endsWith(PARTIAL)) await rm(file);

  return {
    manifest,
    packagesDir,
    has: (sha256: string) => find(sha256) !== undefined,

    async upload(sha256: string, body: Readable, maxBytes: number): Promise<void> {
      const partial = path.join(uploadsDir, randomUUID() + PARTIAL);
      try {
        if ((await receive(body, partial, maxBytes)) !== sha256) {
          throw new Refusal(400, 'the upload does not match its checksum');
        }
        await verifyPackage(partial);
        await rename(partial, uploaded(sha256));
      } catch (error) {
        await rm(partial, { force: true });
        if (body.readableAborted) throw new Refusal(400, 'the upload was cut off');
        throw error instanceof PackageError ? new Refusal(400, error.message) : error;
      }
    },

    /** Makes these packages the map, and keeps the one before. One call at a time. */
    async release(checksums: string[]): Promise<Manifest> {
      const packages = await Promise.all(checksums.map(describe));
      const [{ version }] = packages;
      const regions = REGIONS.flatMap(
        (region) => packages.find(({ listing }) => listing.region === region)?.listing ?? []
      );
      if (regions.length < packages.length) throw new Refusal(400, 'a region is named twice');
      if (packages.some((each) => each.version !== version)) {
        throw new Refusal(400, 'the packages are of different versions');
      }
      const before = manifest.value;
      const urlsOf = (listings: typeof regions) => listings.map(({ url }) => url).join();
      // Publishing the same map twice must not push the version before it off the shelf.
      if (urlsOf(regions) === urlsOf(before.regions)) return before;

      for (const { file, listing } of packages) await rename(file, published(listing.sha256));
      await manifest.replace({ version, regions });
      await keepOnly(before, manifest.value);
      return manifest.value;
    },
  };
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;
