import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { PickedFile } from '@/services/backupFiles';
import { MAX_NAME_LENGTH, MAX_PLACES, savedPlaceSchema, type SavedPlace } from './savedPlace';

const FORMAT_VERSION = 1;
const MAX_BYTES = 10 * 1024 * 1024;

export interface BackupFault {
  fault:
    | 'unreadable'
    | 'tooLarge'
    | 'encoding'
    | 'notJson'
    | 'notBackup'
    | 'version'
    | 'tooMany'
    | 'record'
    | 'twice';
  version?: string;
  /** The record's number, and its name if it has one. */
  place?: string;
  field?: string;
}

const anyIsoDate = z
  .string()
  .transform((text) => parseISO(text.trim().toUpperCase()).toJSON())
  .pipe(savedPlaceSchema.shape.createdAt);

const textOrNone = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const recordSchema = savedPlaceSchema.extend({
  note: textOrNone.pipe(savedPlaceSchema.shape.note),
  address: textOrNone,
  category: z.string().trim().toLowerCase().pipe(savedPlaceSchema.shape.category),
  createdAt: anyIsoDate,
  updatedAt: anyIsoDate,
});

const envelopeSchema = z.object({
  formatVersion: z.number().or(z.string().max(20)),
  places: z.unknown().optional(),
});

export function writeBackup(places: readonly SavedPlace[], nowMs: number): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, exportedAt: new Date(nowMs), places });
}

function describe(record: unknown, index: number): string {
  const name = z.object({ name: z.string().trim() }).safeParse(record).data?.name;
  return name ? `${index + 1} (${name.slice(0, MAX_NAME_LENGTH)})` : `${index + 1}`;
}

function checkRecords(records: unknown[]): SavedPlace[] | BackupFault {
  const places = new Map<string, SavedPlace>();
  for (const [index, record] of records.entries()) {
    const { data, error } = recordSchema.safeParse(record);
    if (error)
      return {
        fault: 'record',
        place: describe(record, index),
        field: String(error.issues[0].path[0] ?? 'id'),
      };
    if (places.has(data.id)) return { fault: 'twice', place: describe(record, index) };
    places.set(data.id, data);
  }
  return [...places.values()];
}

/** Checks the whole file, and gives either all of its places or the first thing wrong with it. */
export async function readBackup(file: PickedFile): Promise<SavedPlace[] | BackupFault> {
  if (file.size > MAX_BYTES) return { fault: 'tooLarge' };
  const bytes = await file.arrayBuffer();
  let text, json;
  try {
    // Strictly, or a file saved again as Big5 would import with every Chinese name garbled.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    json = JSON.parse(text);
  } catch {
    return { fault: text === undefined ? 'encoding' : 'notJson' };
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { fault: 'notBackup' };
  const { formatVersion, places } = envelope;
  if (formatVersion !== FORMAT_VERSION)
    return { fault: 'version', version: JSON.stringify(formatVersion) };
  if (!Array.isArray(places)) return { fault: 'notBackup' };
  return places.length > MAX_PLACES ? { fault: 'tooMany' } : checkRecords(places);
}
