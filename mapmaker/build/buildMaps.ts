import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { mapVersionSchema, type SourceCredit } from '@shunlu/engine/format/header';
import type { Atlas } from '@shunlu/engine/format/regionMap';
import { REGIONS } from '@shunlu/engine/geo/coverage';
import { newRoadsOf } from '@shunlu/engine/graph/newRoads';
import { dataDateOf } from '@shunlu/engine/updates/edition';
import { noExtractError, openExtracts, readEditedOsm, type Extracts } from '../osm/sources';
import { dateIn } from './dates';
import { findLosses } from './guard';
import { checkOutDir, hasPackages, writePackages } from './output';
import type { BuildContext, PackagePart } from './part';
import { PARTS, PART_NAMES, type PartName } from './parts';
import { RegionPackage } from './regionPackage';
import { Rejections, type RejectedRows } from './rejections';
import { openVerifiedMaps } from './verify';

export interface BuildOptions {
  sourcesDir: string;
  outDir: string;
  /** By default the roads' date, then a few digits that change when the map does. */
  mapVersion?: string;
  /** The folder of the build before, to find new roads by and to guard against losses. */
  previous?: string;
  label?: string;
  /** Makes only these parts, and keeps the others from the packages in `outDir`. */
  only?: readonly PartName[];
  /** Goes on in spite of what was lost since the build before. */
  force?: boolean;
  onProgress?(message: string): void;
}

export interface BuildResult {
  mapVersion: string;
  rejected: RejectedRows[];
}

interface Started {
  name: PartName;
  part: PackagePart;
  sources: SourceCredit[];
}

/** What parts see in the header before the version, which follows from their work, is known. */
const UNFINISHED = { mapVersion: 'unfinished' };

async function startParts(
  names: readonly PartName[],
  { log, ...context }: Omit<BuildContext, 'log'> & { log: Omit<BuildContext['log'], 'credit'> },
  extracts: Extracts
): Promise<Started[]> {
  const started: Started[] = [];
  for (const name of PART_NAMES.filter((known) => names.includes(known))) {
    const sources: SourceCredit[] = [];
    const credit = (source: SourceCredit) => void sources.push(source);
    const factory = await PARTS[name]();
    started.push({ name, sources, part: await factory({ ...context, log: { ...log, credit } }) });
  }

  const collecting = started.filter(({ part }) => part.collect);
  if (collecting.length === 0) return started;
  for (const { sources } of collecting) sources.unshift(extracts.credit);
  readEditedOsm(context.sourcesDir, extracts, log, (feature) => {
    for (const { part } of collecting) part.collect?.(feature);
  });
  return started;
}

async function makePart(
  { name, part, sources }: Started,
  packages: RegionPackage[],
  previous: Atlas,
  progress: (message: string) => void
): Promise<void> {
  for (const made of packages) {
    // Parts work without a pause, so this is when the process hears that it should stop.
    await setImmediate();
    const { region } = made;
    progress(`${region}: ${name}`);
    const before = previous.find(({ header }) => header.region === region);
    made.put(name, { sections: {}, sources: [] });
    const output = await part.make({ region, map: made.open(UNFINISHED), previous: before });
    made.put(name, { ...output, sources });
  }
}

/** The other parts refer to roads by their numbers, which change whenever the roads do. */
function refuseStaleParts(packages: readonly RegionPackage[], remade: readonly PartName[]): void {
  const present = packages.flatMap((made) => made.partNames());
  const stale = [...new Set(present)].filter(
    (name) => name !== 'terrain' && !remade.includes(name)
  );
  if (stale.length > 0) {
    throw new Error(`the roads have changed, so --only must also name ${stale.join(',')}`);
  }
}

function defaultVersion(packages: readonly RegionPackage[]): string {
  const sources = packages.flatMap((made) => made.sources());
  const checksums = packages.map((made) => PART_NAMES.map((name) => made.checksumOf(name)));
  const digits = hash('sha256', JSON.stringify([checksums, sources])).slice(0, 6);
  return [dataDateOf({ sources }), digits].filter(Boolean).join('-');
}

function checkOptions({ sourcesDir, outDir, mapVersion }: BuildOptions): void {
  if (!statSync(sourcesDir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${sourcesDir}: not a folder of sources; "shunlu fetch" makes one`);
  }
  if (!mapVersionSchema.optional().safeParse(mapVersion).success) {
    throw new Error(`map version "${mapVersion}": use up to 64 letters, digits, dots and dashes`);
  }
  checkOutDir(outDir);
}

/** The year's new roads are on record nowhere but in the packages. Damaged ones may be replaced. */
async function refuseToForgetNewRoads(outDir: string): Promise<void> {
  const { length } = (await openVerifiedMaps(outDir).catch(() => [])).flatMap(newRoadsOf);
  if (length > 0) {
    throw new Error(
      `${outDir}: its list of newly opened roads would be lost; pass --previous ${outDir}, or --force`
    );
  }
}

/** Makes one package for each region that has roads. Until it succeeds, `outDir` is unchanged. */
export async function buildMaps(options: BuildOptions): Promise<BuildResult> {
  checkOptions(options);
  const { sourcesDir, outDir, only, onProgress: progress = () => {} } = options;
  const names = only ?? PART_NAMES;
  const extracts = openExtracts(sourcesDir);
  if (names.includes('roads') && extracts.files.length === 0) throw noExtractError(sourcesDir);
  const isRemake = only && (!only.includes('roads') || hasPackages(outDir));
  const kept = isRemake ? await openVerifiedMaps(outDir) : [];
  const previous = options.previous ? await openVerifiedMaps(options.previous) : kept;
  if (previous.length === 0 && !options.force) await refuseToForgetNewRoads(outDir);

  const rejections = new Rejections(sourcesDir);
  const dataDate = extracts.credit.date ?? dateIn(options.mapVersion ?? '') ?? extracts.savedOn;
  const log = { progress, reject: rejections.add.bind(rejections) };
  const queue = await startParts(names, { sourcesDir, dataDate, log }, extracts);

  let packages = REGIONS.flatMap((region) => {
    const map = kept.find(({ header }) => header.region === region);
    if (map) return [RegionPackage.from(map)];
    return names.includes('roads') ? [new RegionPackage(region)] : [];
  });
  // Each part leaves the queue when its turn comes, so that what it collected can be freed.
  for (let next = queue.shift(); next; next = queue.shift()) {
    const before = packages.map((made) => made.checksumOf('roads')).join();
    await makePart(next, packages, previous, progress);
    if (next.name !== 'roads') continue;
    if (before !== packages.map((made) => made.checksumOf('roads')).join()) {
      refuseStaleParts(packages, names);
    }
    packages = packages.filter((made) => made.partNames().includes('roads'));
    if (packages.length === 0) {
      const files = extracts.files.map(({ file }) => file).join(', ');
      throw new Error(`${files}: no roads in Taiwan, Penghu, Kinmen or Matsu`);
    }
  }

  const mapVersion = options.mapVersion ?? defaultVersion(packages);
  const edition = { mapVersion, label: options.label ?? kept[0]?.header.label };
  const built = packages.map((made) => made.open(edition));
  const losses = previous.length > 0 && !options.force ? findLosses(built, previous, dataDate) : [];
  if (losses.length > 0) {
    const since = `since the build in ${options.previous ?? outDir}`;
    throw new Error(`${since}, ${losses.join('; ')}. Check the sources, or pass --force`);
  }
  await writePackages(outDir, new Map(packages.map((made) => [made.region, made.pack(edition)])));
  return { mapVersion, rejected: rejections.list() };
}
