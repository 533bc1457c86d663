import { deflateSync } from 'node:zlib';
import { ELEMENT_TYPES, type Elements } from '@shunlu/mapmaker/osm/element';
import type { Tags } from '@shunlu/mapmaker/osm/feature';
import { PbfWriter } from 'pbf';

export type PbfNode = Omit<Elements['node'], 'type'>;
export type PbfWay = Omit<Elements['way'], 'type'>;
export type PbfRelation = Omit<Elements['relation'], 'type'>;

export interface OsmData {
  nodes: Iterable<PbfNode>;
  ways?: Iterable<PbfWay>;
  relations?: Iterable<PbfRelation>;
  /** The day that the data speaks for, as YYYY-MM-DD. */
  date?: string;
}

/** As in published extracts. */
const OBJECTS_PER_BLOCK = 8000;

type Intern = (text: string) => number;

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function blob(type: string, content: Uint8Array): Buffer {
  const body = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, body.length);
  });
  const framed = Buffer.concat([Buffer.alloc(4), header, body]);
  framed.writeUInt32BE(header.length);
  return framed;
}

const deltas = (values: readonly number[]) => values.map((v, i) => (i > 0 ? v - values[i - 1] : v));

const pairsOf = (tags: Tags = {}) =>
  Object.entries(tags).filter((pair): pair is [string, string] => pair[1] !== undefined);

function writeNodes(group: PbfWriter, nodes: PbfNode[], intern: Intern): void {
  const dense = message((pbf) => {
    const tags = nodes.flatMap((node) => [...pairsOf(node.tags).flat().map(intern), 0]);
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(10, tags);
  });
  group.writeBytesField(2, dense);
}

function writeIdAndTags(pbf: PbfWriter, { id, tags }: PbfWay | PbfRelation, intern: Intern): void {
  const pairs = pairsOf(tags);
  const [keys, values] = [0, 1].map((side) => pairs.map((pair) => intern(pair[side])));
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, keys);
  pbf.writePackedVarint(3, values);
}

function writeWays(group: PbfWriter, ways: PbfWay[], intern: Intern): void {
  const write = (way: PbfWay, pbf: PbfWriter) => {
    writeIdAndTags(pbf, way, intern);
    pbf.writePackedSVarint(8, deltas(way.refs));
  };
  for (const way of ways) group.writeMessage(3, write, way);
}

function writeRelations(group: PbfWriter, relations: PbfRelation[], intern: Intern): void {
  const write = (relation: PbfRelation, pbf: PbfWriter) => {
    const roles = relation.members.map(({ role }) => intern(role));
    const types = relation.members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
    writeIdAndTags(pbf, relation, intern);
    pbf.writePackedVarint(8, roles);
    pbf.writePackedSVarint(9, deltas(relation.members.map(({ ref }) => ref)));
    pbf.writePackedVarint(10, types);
  };
  for (const relation of relations) group.writeMessage(4, write, relation);
}

function* blocks<T>(
  objects: Iterable<T>,
  write: (group: PbfWriter, batch: T[], intern: Intern) => void
): Generator<Buffer> {
  const block = (batch: T[]) => {
    // The format keeps string 0 to mark the end of a node's tags.
    const strings = new Map<string, number>();
    const intern = (text: string) => strings.get(text) ?? strings.set(text, strings.size + 1).size;
    const group = message((pbf) => write(pbf, batch, intern));
    const table = message((pbf) =>
      ['', ...strings.keys()].forEach((s) => pbf.writeStringField(1, s))
    );
    const content = message((pbf) => {
      pbf.writeBytesField(1, table);
      pbf.writeBytesField(2, group);
    });
    return blob('OSMData', content);
  };
  const batch: T[] = [];
  for (const object of objects) {
    if (batch.push(object) === OBJECTS_PER_BLOCK) yield block(batch.splice(0));
  }
  if (batch.length > 0) yield block(batch);
}

/** An .osm.pbf file piece by piece, for data too large to hold. */
export function* osmPbfPieces({ nodes, ways = [], relations = [], date }: OsmData) {
  const header = message((pbf) => {
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) pbf.writeStringField(4, feature);
    if (date) pbf.writeVarintField(32, Date.parse(date) / 1000);
  });
  yield blob('OSMHeader', header);
  yield* blocks(nodes, writeNodes);
  yield* blocks(ways, writeWays);
  yield* blocks(relations, writeRelations);
}

/** The bytes of an .osm.pbf file. */
export function writeOsmPbf(data: OsmData): Buffer {
  return Buffer.concat([...osmPbfPieces(data)]);
}
