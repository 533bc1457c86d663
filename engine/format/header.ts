import { strToU8 } from 'fflate';
import { z } from 'zod';
import { REGIONS } from '../geo/coverage';
import { PackageError, aligned, windowOf, type ByteSource } from './bytes';
import { packJson, readJson } from './json';

export const FORMAT_VERSION = 1;
export const PACKAGE_EXTENSION = '.shunlu';

/** A section is checksummed in chunks of this size, so a download is verified as it arrives. */
export const CHUNK_BYTES = 1 << 20;

const MAGIC = strToU8('SHUNLUMP');
/** The magic, then the format version and the header's length as u32. */
export const PREFIX_BYTES = 16;
const MAX_HEADER_BYTES = 1 << 20;

const count = z.int().nonnegative();
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** A version names folders and addresses, so it holds nothing that a path would read. */
export const mapVersionSchema = z.string().regex(/^[0-9A-Za-z][0-9A-Za-z._-]{0,63}$/);

const sectionSchema = z
  .object({
    name: z.string(),
    /** From the start of the package's body. */
    offset: count,
    size: count,
    sha256: sha256Schema,
    chunks: z.array(sha256Schema),
  })
  .refine(({ size, chunks }) => chunks.length === Math.ceil(size / CHUNK_BYTES));

const countsSchema = z.object({
  roadSegments: count,
  addresses: count,
  pois: count,
  attractions: count,
  junctionPictures: count,
  speedCameras: count,
  landmarks: count,
});

const sourceCreditSchema = z.object({
  /** The folder of the sources that it came from: `osm`, `addresses`, `cameras` and so on. */
  kind: z.string(),
  credit: z.string(),
  licence: z.string(),
  /** The data's own date, as YYYY-MM-DD or YYYY-MM, where the source tells it. */
  date: z.string().optional(),
});

export const headerSchema = z.object({
  mapVersion: mapVersionSchema,
  region: z.enum(REGIONS),
  /** Shown beside the version, for a map that is not the ordinary one. */
  label: z.string().optional(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  counts: countsSchema,
  sources: z.array(sourceCreditSchema),
  sections: z.array(sectionSchema),
});

export type PackageHeader = z.infer<typeof headerSchema>;
export type SectionEntry = z.infer<typeof sectionSchema>;
export type Counts = z.infer<typeof countsSchema>;
export type SourceCredit = z.infer<typeof sourceCreditSchema>;

/** All of a package that comes before its body. */
export function packHeader(header: PackageHeader): Uint8Array {
  const json = packJson(headerSchema.parse(header));
  const bytes = new Uint8Array(aligned(PREFIX_BYTES + json.length));
  bytes.set(MAGIC);
  new Uint32Array(bytes.buffer, MAGIC.length, 2).set([FORMAT_VERSION, json.length]);
  bytes.set(json, PREFIX_BYTES);
  return bytes;
}

/** Checks a package's first `PREFIX_BYTES`, and says how much of it the header takes. */
export function readPrefix(source: ByteSource): { jsonBytes: number; bodyOffset: number } {
  const prefix = new Uint8Array(source.read(0, Math.min(PREFIX_BYTES, source.size)));
  if (!MAGIC.every((byte, index) => prefix[index] === byte)) {
    throw new PackageError('not-a-package', 'not a Shunlu map package');
  }
  if (prefix.length < PREFIX_BYTES) throw new PackageError('cut-off', 'the map data is cut off');
  const [formatVersion, jsonBytes] = new Uint32Array(prefix.buffer, MAGIC.length, 2);
  if (formatVersion > FORMAT_VERSION) {
    throw new PackageError('newer-format', `map format ${formatVersion} needs a newer Shunlu`);
  }
  if (jsonBytes > MAX_HEADER_BYTES) throw new PackageError('damaged', 'the map data is damaged');
  return { jsonBytes, bodyOffset: aligned(PREFIX_BYTES + jsonBytes) };
}

/** Needs only the bytes before the body, so it also reads the start of a download. */
export function readHeader(source: ByteSource): { header: PackageHeader; bodyOffset: number } {
  const { jsonBytes, bodyOffset } = readPrefix(source);
  return { header: readJson(headerSchema, windowOf(source, PREFIX_BYTES, jsonBytes)), bodyOffset };
}
