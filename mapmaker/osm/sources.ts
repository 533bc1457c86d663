import { statSync } from 'node:fs';
import path from 'node:path';
import type { SourceCredit } from '@shunlu/engine/format/header';
import { taiwanDate } from '../build/dates';
import { sourceFiles } from '../sources/folder';
import { openPbf, type PbfFile } from './pbfFile';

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
