import { existsSync, readFileSync } from 'node:fs';
import { memorySource } from '@shunlu/engine/format/bytes';
import { openPackage, type RegionMap } from '@shunlu/engine/format/regionMap';
import { REGIONS } from '@shunlu/engine/geo/coverage';
import { distanceM, movedBy, type LatLon } from '@shunlu/engine/geo/point';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { buildMaps, type BuildOptions, type BuildResult } from '@shunlu/mapmaker/build/buildMaps';
import type { PartName } from '@shunlu/mapmaker/build/parts';
import type { Tags } from '@shunlu/mapmaker/osm/feature';
import { packagePath } from '@shunlu/mapmaker/packages/open';
import { writeOsmPbf } from './osmPbf';
import { scratchDir, type Files } from './scratch';

const TAIPEI = { lat: 25.05, lon: 121.52 };
const DRIVING_PARTS: PartName[] = ['roads', 'hierarchy', 'cameras', 'junctions'];
/** Node ids lie above 32 bits, as real ones do. */
const FIRST_NODE_ID = 2 ** 33;

export interface Drawing {
  /** Metres from one character, or one row, to the next. */
  gridM: number;
  /** The drawing's top left corner; by default in Taipei. North is up. */
  origin?: LatLon;
  /** Each key lists a way's nodes in order. Their ids count from 1. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** Members by role: one letter is a node, and more are a way, such as `{from: 'AB', via: 'B'}`. */
  relations?: { tags: Tags; members: Record<string, string | string[]> }[];
  /** More of the sources folder, such as `{'cameras/list.csv': text}`; or a function that makes it. */
  files?: Files | ((at: (mark: string) => LatLon) => Files);
  /** The day that the map speaks for. */
  date?: string;
}

export interface DrawOptions
  extends Drawing, Pick<BuildOptions, 'mapVersion' | 'previous' | 'label' | 'force'> {
  parts?: readonly PartName[];
}

export interface DrawnMap {
  atlas: RegionMap[];
  map: RegionMap;
  /** Where a letter or digit is. */
  at(mark: string): LatLon;
  /** The arc that runs straight from one junction or end to the next, such as `AB`. */
  arc(ends: string): number;
  /** The folder of packages, and the sources that it was built from. */
  dir: string;
  sourcesDir: string;
  result: BuildResult;
}

export const nodeId = (mark: string) => FIRST_NODE_ID + mark.charCodeAt(0);

function findMarks(ascii: string, gridM: number, origin: LatLon): Map<string, LatLon> {
  const rows = ascii.replace(/^\s*\n/, '').split('\n');
  const indent = Math.min(...rows.map((row) => row.search(/\S/)).filter((at) => at >= 0));
  const marks = new Map<string, LatLon>();
  rows.forEach((row, y) => {
    for (const { 0: mark, index } of row.matchAll(/[A-Za-z0-9]/g)) {
      if (marks.has(mark)) throw new Error(`the drawing has ${mark} twice`);
      const { lon } = movedBy(origin, 90, (index - indent) * gridM);
      marks.set(mark, { lat: movedBy(origin, 180, y * gridM).lat, lon });
    }
  });
  return marks;
}

/** Lays a drawing out as a sources folder. Letters are nodes, and digits are free points. */
export function drawSources(ascii: string, drawing: Drawing) {
  const { gridM, origin = TAIPEI, ways, nodes = {}, relations = [], files } = drawing;
  const marks = findMarks(ascii, gridM, origin);
  const at = (mark: string) => {
    const point = marks.get(mark);
    if (!point) throw new Error(`the drawing has no ${mark}`);
    return { ...point };
  };
  const wayNames = Object.keys(ways);
  const member = (role: string, name: string) => {
    if (name.length === 1) return { type: 'node', ref: nodeId(name), role } as const;
    if (!ways[name]) throw new Error(`the drawing has no way ${name}`);
    return { type: 'way', ref: wayNames.indexOf(name) + 1, role } as const;
  };
  const used = [...new Set([...wayNames.join(''), ...Object.keys(nodes)])].sort();
  const extract = writeOsmPbf({
    date: drawing.date ?? '2026-01-05',
    nodes: used.map((mark) => ({ id: nodeId(mark), ...at(mark), tags: nodes[mark] })),
    ways: wayNames.map((name, i) => ({ id: i + 1, refs: [...name].map(nodeId), tags: ways[name] })),
    relations: relations.map(({ tags, members }, i) => ({
      id: i + 1,
      tags,
      members: Object.entries(members).flatMap(([role, names]) =>
        [names].flat().map((name) => member(role, name))
      ),
    })),
  });
  const others = typeof files === 'function' ? files(at) : files;
  return { at, sourcesDir: scratchDir({ 'osm/drawn.osm.pbf': extract, ...others }) };
}

/** Sends a map drawn in ASCII through the real builder. Marks other than letters and digits only decorate. */
export async function drawMap(ascii: string, options: DrawOptions): Promise<DrawnMap> {
  const { parts: only = DRIVING_PARTS, mapVersion, previous, label, force } = options;
  const { at, sourcesDir } = drawSources(ascii, options);
  const dir = scratchDir();
  const result = await buildMaps({
    sourcesDir,
    outDir: dir,
    only,
    mapVersion,
    previous,
    label,
    force,
  });
  const atlas = REGIONS.map((region) => packagePath(dir, region))
    .filter(existsSync)
    .map((file) => openPackage(memorySource(new Uint8Array(readFileSync(file)))));

  const arc = ([from, to]: string) => {
    const graph = graphOf(atlas[0]);
    const endsAt = (candidate: number, mark: string) =>
      distanceM(graph.nodePoint(graph.arcHead[candidate]), at(mark)) < 0.5;
    const found = graph.arcHead.findIndex((_, a) => endsAt(a, to) && endsAt(a ^ 1, from));
    if (found < 0) throw new Error(`no arc runs from ${from} to ${to}`);
    return found;
  };
  return { atlas, map: atlas[0], at, arc, dir, sourcesDir, result };
}
