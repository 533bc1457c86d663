import { z } from 'zod';
import { sha256Schema } from '../format/header';
import { REGIONS } from '../geo/coverage';

const listingSchema = z.object({
  region: z.enum(REGIONS),
  sizeBytes: z.int().positive(),
  /** A path on the server that gave the manifest, so no manifest can send the app elsewhere. */
  url: z.string().regex(/^(\/[\w-][\w.-]*)+$/),
  sha256: sha256Schema,
  /** All that comes before the package's body. The header vouches for every chunk in turn. */
  headerBytes: z.int().positive(),
  headerSha256: sha256Schema,
});

/** A region that a later release adds must not cost this one the others. */
const laterRegionSchema = z.object({
  region: z.string().refine((name) => !REGIONS.some((known) => known === name)),
});

export const manifestSchema = z.object({
  /** Empty until something is published. */
  version: z.string(),
  regions: z
    .array(listingSchema.or(laterRegionSchema.transform(() => [])))
    .transform((all) => all.flat()),
});

export type Listing = z.infer<typeof listingSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
