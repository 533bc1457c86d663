import { z } from 'zod';
import { LANE_ARROWS } from './types';

// The roads take four sections, so that a corrected limit or rule leaves the large ones unchanged.

/** Section `roadGraph`: what joins what. `RoadGraph` describes each column. */
export const GRAPH_LAYOUT = {
  firstArc: 'u32',
  nodeArcs: 'u32',
  arcHead: 'u32',
  arcHeading: 'u8',
  edgeLengthDm: 'u16',
  edgeBend: 'u8',
} as const;

/** Section `roadShapes`: where it all lies, as latitude then longitude in millionths of a degree. */
export const SHAPES_LAYOUT = {
  /** The low 16 bits of each node's position. */
  nodeLow: 'u16',
  /** The high bits, which whole runs of nodes share, and each run's first node. */
  runHigh: 'i16',
  runFirstNode: 'u32',
  /** An edge's first byte in `steps` is its block's start plus its own. One more ends the last. */
  blockStart: 'u32',
  edgeStart: 'u16',
  /** The step to each point between an edge's two nodes from the one before, as zigzag varints. */
  steps: 'u8',
  boxTree: 'u16',
} as const;

export const EDGES_PER_BLOCK = 16;
/** At up to six bytes a point, this keeps a block of edges within 16 bits. */
export const MAX_EDGE_POINTS = 640;

/** Section `roadFacts`: what kind of road each edge is. */
export const FACTS_LAYOUT = {
  nodeFlags: 'u8',
  edgeType: 'u16',
  typeClass: 'u8',
  typeFlags: 'u16',
  typeLevel: 'i8',
  typeLimitKmh: 'u8',
  /** The number of each edge's label, in 24 bits. */
  edgeLabelLow: 'u16',
  edgeLabelHigh: 'u8',
  /** Two records for each label: the road's, then one whose names (27巷, Lane 27) follow on. */
  labelRecords: 'u32',
  /** The records, each a `Label` as JSON. */
  recordStarts: 'u32',
  recordBytes: 'u8',
} as const;

const name = z.object({ zh: z.string(), en: z.string() });

const signsSchema = z.object({
  laneCount: z.int().optional(),
  lanes: z
    .array(z.object({ arrows: z.array(z.enum(LANE_ARROWS)), forCars: z.boolean() }))
    .optional(),
  destinations: z.array(name).optional(),
  destinationRefs: z.array(z.string()).optional(),
});

/** The lanes and signposts of one direction of a road. */
export type Signs = z.infer<typeof signsSchema>;

/** Chinese name, English name, route numbers, and the signs along and against the shape. */
export const labelSchema = z.tuple([
  z.string(),
  z.string(),
  z.array(z.string()).optional(),
  signsSchema.optional(),
  signsSchema.optional(),
]);

export type Label = z.infer<typeof labelSchema>;

/** Section `roadRules`, as JSON: the few things that belong to single arcs and nodes. */
export function rulesSchema(arcCount: number) {
  const arc = z.int().nonnegative().lt(arcCount);
  const schedule = z.array(z.object({ days: z.int(), fromMinute: z.int(), toMinute: z.int() }));
  return z.object({
    restrictions: z.array(z.object({ arcs: z.array(arc).min(2), schedule: schedule.optional() })),
    closures: z.array(z.object({ arc, schedule })),
    gantries: z.array(
      z.object({
        id: z.string(),
        arc,
        offsetM: z.number(),
        lat: z.number(),
        lon: z.number(),
        from: z.string().optional(),
        to: z.string().optional(),
        fareTwd: z.number().optional(),
      })
    ),
    interchanges: z.array(
      z.tuple([z.int(), z.object({ name: name.optional(), exitNumber: z.string().optional() })])
    ),
  });
}

export type RoadRules = z.infer<ReturnType<typeof rulesSchema>>;
