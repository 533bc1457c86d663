import { hash } from 'node:crypto';
import { memorySource } from '@shunlu/engine/format/bytes';
import { headerSchema, type Counts, type SourceCredit } from '@shunlu/engine/format/header';
import { packJson, readJson } from '@shunlu/engine/format/json';
import { assembleMap, type RegionMap } from '@shunlu/engine/format/regionMap';
import { regionBounds, type Region } from '@shunlu/engine/geo/coverage';
import type { Bounds } from '@shunlu/engine/geo/point';
import { z } from 'zod';
import { packPackage } from '../packages/pack';
import type { PartOutput } from './part';
import { PART_NAMES, type PartName } from './parts';
import { distinctSources } from './report';

export const NO_COUNTS: Counts = {
  roadSegments: 0,
  addresses: 0,
  pois: 0,
  attractions: 0,
  junctionPictures: 0,
  speedCameras: 0,
  landmarks: 0,
};

/** Section `parts`: what each part put into the package, so that it can be made again alone. */
const partsSchema = z.array(
  z.object({
    name: z.enum(PART_NAMES),
    sections: z.array(z.string()),
    counts: headerSchema.shape.counts.partial().optional(),
    sources: headerSchema.shape.sources,
  })
);

/** The parts that `--only` left out of a package. */
export function missingParts(map: RegionMap): PartName[] {
  const made = readJson(partsSchema, map.section('parts')).map(({ name }) => name);
  return PART_NAMES.filter((name) => !made.includes(name));
}

interface MadePart extends PartOutput {
  sources: SourceCredit[];
}

export interface Edition {
  mapVersion: string;
  label?: string;
}

/** One region's package while it is being made. */
export class RegionPackage {
  readonly region: Region;
  private bounds: Bounds;
  private readonly parts = new Map<PartName, MadePart>();
  private readonly checksums = new WeakMap<Uint8Array, string>();

  constructor(region: Region) {
    this.region = region;
    this.bounds = regionBounds(region);
  }

  /** Takes a finished package apart again. */
  static from(map: RegionMap): RegionPackage {
    const { region, bounds } = map.header;
    const opened = new RegionPackage(region);
    const whole = (name: string) => [name, map.section(name).read(0, map.section(name).size)];
    for (const { name, sections, counts, sources } of readJson(partsSchema, map.section('parts'))) {
      opened.put(name, {
        sections: Object.fromEntries(sections.map(whole)),
        counts,
        sources,
        bounds,
      });
    }
    return opened;
  }

  put(name: PartName, part: MadePart): void {
    this.parts.set(name, part);
    this.bounds = part.bounds ?? this.bounds;
  }

  /** The parts that gave it any section. */
  partNames(): PartName[] {
    return PART_NAMES.filter((name) => this.checksumOf(name) !== '');
  }

  checksumOf(name: PartName): string {
    return Object.values(this.parts.get(name)?.sections ?? {})
      .map((bytes) => this.checksum(bytes))
      .join();
  }

  /** The sections made so far, open to the engine's readers. */
  open(edition: Edition): RegionMap {
    const sections = this.sections();
    const entries = Object.entries(sections).map(([name, bytes]) => {
      return { name, offset: 0, size: bytes.length, sha256: this.checksum(bytes), chunks: [] };
    });
    const header = { ...this.header(edition), sections: entries };
    return assembleMap(header, ({ name }) => memorySource(sections[name]));
  }

  pack(edition: Edition): Uint8Array[] {
    const parts = this.inOrder().map((part) => ({ ...part, sections: Object.keys(part.sections) }));
    const sections = { ...this.sections(), parts: packJson(partsSchema.parse(parts)) };
    return packPackage(this.header(edition), sections);
  }

  sources(): SourceCredit[] {
    return distinctSources(this.inOrder().flatMap((part) => part.sources));
  }

  private header(edition: Edition) {
    const counts: Counts = Object.assign({ ...NO_COUNTS }, ...this.inOrder().map((p) => p.counts));
    return {
      ...edition,
      region: this.region,
      bounds: this.bounds,
      counts,
      sources: this.sources(),
    };
  }

  private sections(): Record<string, Uint8Array> {
    return Object.assign({}, ...this.inOrder().map((part) => part.sections));
  }

  private inOrder() {
    return PART_NAMES.flatMap((name) => {
      const part = this.parts.get(name);
      return part ? [{ name, ...part }] : [];
    });
  }

  private checksum(bytes: Uint8Array): string {
    const checksum = this.checksums.get(bytes) ?? hash('sha256', bytes);
    this.checksums.set(bytes, checksum);
    return checksum;
  }
}
