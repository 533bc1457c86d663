import { existsSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../sources/json';

const LEDGER_FILE = 'fetched.json';

const receiptSchema = z.object({
  /** The day that the publisher last changed it, or else the day it was fetched. */
  date: z.iso.date(),
  url: z.string().optional(),
  etag: z.string().optional(),
  lastModified: z.string().optional(),
});

/** What `shunlu fetch` knows of each source, by its path in the sources folder. */
const ledgerSchema = z.record(z.string(), receiptSchema);

export type Receipt = z.infer<typeof receiptSchema>;
export type Ledger = Partial<Record<string, Receipt>>;

export function readLedger(sourcesDir: string): Ledger {
  const file = path.join(sourcesDir, LEDGER_FILE);
  return existsSync(file) ? readJsonFile(file, ledgerSchema, 'a record of fetched sources') : {};
}

export function writeLedger(sourcesDir: string, ledger: Ledger): void {
  const file = path.join(sourcesDir, LEDGER_FILE);
  writeFileSync(`${file}.next`, JSON.stringify(ledger, null, 2));
  renameSync(`${file}.next`, file);
}

/**
 * The date, as YYYY-MM-DD, of a file or folder that `shunlu fetch` brought. `file` is a path as
 * `sourceFiles` gives it, or one within the sources, such as `terrain/terrain-rgb`.
 */
export function fetchedDate(sourcesDir: string, file: string): string | undefined {
  const ledger = readLedger(sourcesDir);
  return (ledger[file] ?? ledger[path.relative(sourcesDir, file).replaceAll(path.sep, '/')])?.date;
}
