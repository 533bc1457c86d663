import { z } from 'zod';
import { REGIONS } from '../geo/coverage';

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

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

export const manifestSchema = z.object({
  /** Empty until something is published. */
  version: z.string(),
  regions: z.array(listingSchema),
});

export type Listing = z.infer<typeof listingSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
