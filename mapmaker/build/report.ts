import { statSync } from 'node:fs';
import type { Counts, SourceCredit } from '@shunlu/engine/format/header';
import { newRoadsOf } from '@shunlu/engine/graph/newRoads';
import { packagePath } from '../packages/open';
import type { RejectedRows } from './rejections';
import { openVerifiedMaps } from './verify';

const COUNT_NAMES: Record<keyof Counts, string> = {
  roadSegments: 'Road segments',
  addresses: 'Addresses',
  pois: 'Places',
  attractions: 'Attractions',
  junctionPictures: 'Junction pictures',
  speedCameras: 'Speed cameras',
  landmarks: 'Landmarks',
};

export function distinctSources(sources: readonly SourceCredit[]): SourceCredit[] {
  const key = ({ kind, credit, date }: SourceCredit) => [kind, credit, date].join();
  return [...new Map(sources.map((source) => [key(source), source])).values()];
}

/** What a folder of packages holds, once their checksums have been checked. */
export async function inspectMaps(mapsDir: string) {
  const maps = await openVerifiedMaps(mapsDir);
  const { mapVersion: version, label } = maps[0].header;
  if (maps.some(({ header }) => header.mapVersion !== version)) {
    throw new Error(`${mapsDir}: its packages are from different builds`);
  }
  return {
    version,
    label,
    sources: distinctSources(maps.flatMap(({ header }) => header.sources)),
    regions: maps.map((map) => ({
      region: map.header.region,
      sizeBytes: statSync(packagePath(mapsDir, map.header.region)).size,
      counts: map.header.counts,
      newRoads: newRoadsOf(map).map(({ name, lengthM, lat, lon, openedOn, kind }) => {
        return { name, lengthM, lat, lon, openedOn, kind };
      }),
      sectionBytes: Object.fromEntries(map.header.sections.map(({ name, size }) => [name, size])),
    })),
  };
}

export type MapsInfo = Awaited<ReturnType<typeof inspectMaps>>;

function countsTable({ regions }: MapsInfo): string[] {
  const row = (name: string, values: number[], digits = 0) => [
    name,
    ...[...values, values.reduce((sum, value) => sum + value)].map((value) =>
      value.toLocaleString('en', { minimumFractionDigits: digits, maximumFractionDigits: digits })
    ),
  ];
  const rows = [
    ['', ...regions.map(({ region }) => region), 'in all'],
    ...Object.entries(COUNT_NAMES).map(([key, name]) => {
      const values = regions.map(({ counts }) => counts[key as keyof Counts]);
      return row(name, values);
    }),
    row(
      'Size, MB',
      regions.map(({ sizeBytes }) => sizeBytes / 1e6),
      1
    ),
  ];
  return rows.map(
    ([name, ...cells]) => name.padEnd(18) + cells.map((c) => c.padStart(12)).join('')
  );
}

/** A heading and the first of its lines, or nothing if there are none. */
function listed(heading: string, lines: string[], most: number, total = lines.length): string[] {
  const shown = lines.slice(0, most);
  if (total > shown.length) shown.push(`and ${(total - shown.length).toLocaleString('en')} more`);
  return total > 0 ? ['', heading, ...shown.map((line) => `  ${line}`)] : [];
}

/** The report for a person, with up to `most` new roads, and as many rows of each file. */
export function formatReport(info: MapsInfo, rejected: RejectedRows[] = [], most = Infinity) {
  const sources = info.sources.map(
    ({ kind, date = 'undated', credit, licence }) =>
      `${kind.padEnd(12)}${date.padEnd(12)}${credit} (${licence})`
  );
  const newRoads = info.regions
    .flatMap((region) => region.newRoads)
    .sort((a, b) => b.openedOn.localeCompare(a.openedOn))
    .map(({ openedOn, lengthM, lat, lon, name }) =>
      [openedOn, `${lengthM} m`.padStart(7), `${lat.toFixed(5)},${lon.toFixed(5)}`, name].join('  ')
    );
  return [
    `Map ${info.version}${info.label ? ` (${info.label})` : ''}`,
    '',
    ...countsTable(info),
    ...listed('Sources', sources, Infinity),
    ...listed('Newly opened roads', newRoads, most),
    ...rejected.flatMap(({ file, count, rows }) => {
      const lines = rows.map(({ line, reason }) => (line ? `line ${line}: ${reason}` : reason));
      return listed(`Left out of ${file}`, lines, most, count);
    }),
    '',
  ].join('\n');
}
