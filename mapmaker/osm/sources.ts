import { statSync } from 'node:fs';
import path from 'node:path';
import type { SourceCredit } from '@shunlu/engine/format/header';
import { taiwanDate } from '../build/dates';
import type { BuildLog } from '../build/part';
import { fetchedDate } from '../fetch/ledger';
import { sourceFiles } from '../sources/folder';
import { readEdits } from './edits';
import type { OsmFeature } from './feature';
import { openPbf, type PbfFile } from './pbfFile';
import { readOsm } from './readOsm';

export interface Extracts {
  /** The newest first, so that it wins where two overlap. */
  files: PbfFile[];
  credit: SourceCredit;
  /** The day on which the newest was saved, for want of any other date. */
  savedOn: string;
}

export function noExtractError(sourcesDir: string): Error {
  return new Error(`${path.join(sourcesDir, 'osm')}: no .osm.pbf file; "shunlu fetch" gets one`);
}

/** Opens the OpenStreetMap extracts of a sources folder, which may have none. */
export function openExtracts(sourcesDir: string): Extracts {
  const files = sourceFiles(sourcesDir, 'osm', /\.pbf$/i)
    .map(openPbf)
    .map((pbf) => ({ ...pbf, date: pbf.date ?? fetchedDate(sourcesDir, pbf.file) }))
    .sort((a, b) => (b.date ?? '').localeCompare(a.date ?? ''));
  return {
    files,
    credit: {
      kind: 'osm',
      credit: '© OpenStreetMap contributors',
      licence: 'ODbL 1.0',
      date: files[0]?.date,
    },
    savedOn: taiwanDate(statSync(files[0]?.file ?? sourcesDir).mtimeMs),
  };
}

/** Gives `collect` each tagged object of the extracts, with the operator's edits applied. */
export function readEditedOsm(
  sourcesDir: string,
  { files }: Extracts,
  log: Omit<BuildLog, 'credit'>,
  collect: (feature: OsmFeature) => void
): void {
  if (files.length === 0) throw noExtractError(sourcesDir);
  const { changes, spareNodes, fileOfWay } = readEdits(sourcesDir, log);
  log.progress(`reading ${files.map(({ file }) => path.basename(file)).join(', ')}`);
  let count = 0;
  readOsm([changes, ...files, spareNodes], (feature) => {
    if (feature.type === 'way' && fileOfWay.has(feature.id)) {
      const missing = feature.refs[feature.positions().indexOf(undefined)];
      if (missing !== undefined) {
        const reason = `a way uses node ${missing}, which is neither in this file nor in the extract`;
        throw new Error(`${fileOfWay.get(feature.id)}: ${reason}`);
      }
    }
    if (++count % 1e6 === 0) log.progress(`read ${count / 1e6} million tagged objects`);
    collect(feature);
  });
}
