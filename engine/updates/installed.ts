import { PackageError, memorySource, type ByteSource } from '../format/bytes';
import { assembleMap, type RegionMap } from '../format/regionMap';
import type { Region } from '../geo/coverage';
import { sectionFile } from './chunks';
import { readEdition, type Edition } from './edition';
import type { MapFolder, MapStorage } from './types';

// A region's index is its package's header, in a file named `REGION.TIME.CHECKSUM.index`. The latest
// one that matches its checksum is the installed map, so writing it switches maps in one step and
// half of one changes nothing. (Phones have no call that renames a file over another at once.)

interface Index {
  file: string;
  edition: Edition;
  /** Epoch milliseconds. */
  installedAt: number;
}

export interface InstalledMap {
  editionId: string;
  sizeBytes: number;
  installedAt: number;
  map: RegionMap;
}

/** Latest first. */
async function indexFiles(folder: MapFolder, region: Region) {
  return (await folder.list())
    .filter((file) => file.startsWith(`${region}.`) && file.endsWith('.index'))
    .map((file) => {
      const [, time, id] = file.split('.');
      return { file, installedAt: Number(time), id };
    })
    .sort((a, b) => b.installedAt - a.installedAt);
}

export async function readIndex(
  { folder, sha256 }: MapStorage,
  region: Region
): Promise<Index | undefined> {
  for (const { file, installedAt, id } of await indexFiles(folder, region)) {
    const head = await folder.readChunk(file, 0);
    if (head.length > 0 && (await sha256(head)) === id) {
      return { file, installedAt, edition: readEdition(id, head) };
    }
  }
  return undefined;
}

async function openEdition(
  folder: MapFolder,
  { id, header, sizeBytes }: Edition,
  installedAt: number
): Promise<InstalledMap> {
  const files = new Set(await folder.list());
  const sources = new Map<string, ByteSource>();
  for (const section of header.sections) {
    const file = sectionFile(header.region, section);
    if (files.has(file)) sources.set(section.name, await folder.open(file));
  }
  // An empty section has no file. Any other without one is refused here as cut off.
  const map = assembleMap(
    header,
    ({ name }) => sources.get(name) ?? memorySource(new Uint8Array())
  );
  return { editionId: id, sizeBytes, installedAt, map };
}

/** Reads no section, so it is quick. Throws a `PackageError` where a file is lost or cut off. */
export async function openInstalled(
  storage: MapStorage,
  region: Region
): Promise<InstalledMap | undefined> {
  const index = await readIndex(storage, region);
  if (index) return openEdition(storage.folder, index.edition, index.installedAt);
  if ((await indexFiles(storage.folder, region)).length === 0) return undefined;
  throw new PackageError('damaged', "the map's index is damaged");
}

/** Makes a downloaded edition the installed one. The old one stays readable until `tidyRegion`. */
export async function switchTo(
  { folder }: MapStorage,
  edition: Edition,
  nowMs: number
): Promise<InstalledMap> {
  const { region } = edition.header;
  // Later than every other index, even if the clock has been put back.
  const times = (await indexFiles(folder, region)).map(({ installedAt }) => installedAt + 1);
  const installed = await openEdition(folder, edition, Math.max(Math.floor(nowMs), ...times));
  await folder.writeChunk(
    `${region}.${installed.installedAt}.${edition.id}.index`,
    0,
    edition.head
  );
  return installed;
}

/** Removes a region's files, but for those of its installed map and of one on its way. */
export async function tidyRegion(
  storage: MapStorage,
  region: Region,
  arriving?: Edition
): Promise<void> {
  const index = await readIndex(storage, region);
  const sections = [index?.edition, arriving].flatMap((edition) => edition?.header.sections ?? []);
  const kept = new Set([index?.file, ...sections.map((section) => sectionFile(region, section))]);
  for (const file of await storage.folder.list()) {
    if (file.startsWith(`${region}.`) && !kept.has(file)) await storage.folder.remove(file);
  }
}

export async function removeRegion(storage: MapStorage, region: Region): Promise<void> {
  // Oldest first, so that a kill part-way can't bring an older map back.
  const indexes = (await indexFiles(storage.folder, region)).reverse();
  for (const { file } of indexes) await storage.folder.remove(file);
  await tidyRegion(storage, region);
}
