import fc from 'fast-check';
import { expect, it } from 'vitest';
import { nodeId } from '../../../dev/maps/drawMap';
import { scratchDir } from '../../../dev/maps/scratch';
import { readEdits } from '../../osm/edits';
import { STREET, drawRoads } from './support';

/** In the files, `#A` stands for a node's id and `@1` for a point's position. */
const edit = (files: Record<string, string>) =>
  drawRoads('A--B--C\n\n1  2', {
    ways: { AB: { ...STREET, name: '舊路' }, BC: STREET },
    files: (at) =>
      Object.fromEntries(
        Object.entries(files).map(([name, xml]) => [
          `edits/${name}`,
          xml
            .replace(/#([A-Z])/g, (_, mark) => String(nodeId(mark)))
            .replace(/@(\d)/g, (_, mark) => `lat='${at(mark).lat}' lon='${at(mark).lon}'`),
        ])
      ),
  });

const way = (attributes: string, from: string, to: string, name = '新路') =>
  `<way ${attributes}><nd ref='${from}'/><nd ref='${to}'/><tag k='highway' v='primary'/><tag k='name' v='${name}'/></way>`;
const josm = (body: string) =>
  `<?xml version='1.0' encoding='UTF-8'?>\n<osm version='0.6' generator='JOSM'>${body}</osm>`;

it('opens roads from two JOSM files that use the same new ids', async () => {
  const { graph, arc, road } = await edit({
    'a.osm': josm(
      `<node id='-1' action='modify' @1/>${way("id='-2' action='modify'", '#A', '-1', '甲&amp;乙&#36335;')}`
    ),
    'b.osm': josm(`<node id='-1' @2/>${way("id='-2'", '#B', '-1')}`),
  });
  expect(road('A1').name.zh).toBe('甲&乙路');
  expect(graph.arcsAfter(arc('AB'))).toContain(arc('B2'));
});

it('corrects and closes roads, and leaves alone what JOSM only downloaded', async () => {
  const kept = await edit({
    'a.osm': josm(`${way("id='1'", '#A', '#B')}<way id='2' action='delete'/>`),
  });
  expect([kept.graph.edgeCount, kept.road('AB').name.zh]).toEqual([1, '舊路']);
  const moved = await edit({
    'a.osm': josm(`<node id='77' @1/>${way("id='1' action='modify'", '77', '#B')}`),
  });
  expect(moved.road('1B').name.zh).toBe('新路');
});

it('applies change files in the order of their names', async () => {
  const { graph, road } = await edit({
    '1.osc': `<osmChange><modify>${way("id='1'", '#A', '#B', '甲路')}</modify><modify><node id='#A' @1/></modify></osmChange>`,
    '2.osc': `<osmChange><create/><modify>${way("id='1'", '#A', '#B', '乙路')}</modify><delete><way id='2'/></delete></osmChange>`,
  });
  expect([graph.edgeCount, road('1B').name.zh]).toEqual([1, '乙路']);
});

it('reports files that change nothing, and a new road that joins no other', async () => {
  const { result } = await edit({
    'a.osm': josm(way("id='1'", '#A', '#B')),
    'b.txt': '',
    'c.osm': josm(`<node id='-1' @1/><node id='-2' @2/>${way("id='-3'", '-1', '-2')}`),
  });
  expect(result.rejected.map(({ file }) => file)).toEqual(['edits/a.osm', 'edits/b.txt', 'edits']);
});

it.each([
  [josm(way("id='-1'", '#A', '99')), /a.osm: a way uses node 99/],
  [josm("<node id='-1' lat='north' lon='121'/>"), /a.osm: node -1 has no valid lat/],
  [josm(way("id='1'", '#A', '#B')).slice(0, -20), /a.osm: .*cut off/],
  ['<gpx/>', /a.osm: .*no <osm>/],
])('refuses a faulty file by name', async (xml, message) => {
  await expect(edit({ 'a.osm': xml })).rejects.toThrow(message);
});

it('reads a damaged file or refuses it by name', () => {
  const xml = josm(
    `<node id='-1' lat='25' lon='121'/>${way("id='-2'", '5', '-1')}<relation id='-3'><member type='way' ref='-2' role='to'/></relation>`
  );
  fc.assert(
    fc.property(fc.nat(xml.length), fc.nat(20), fc.string(), (at, length, insert) => {
      const dir = scratchDir({ 'edits/a.osm': xml.slice(0, at) + insert + xml.slice(at + length) });
      try {
        readEdits(dir, { reject() {} });
      } catch (error) {
        expect(error.message).toMatch(/a.osm: /);
      }
    }),
    { seed: 1, numRuns: 150 }
  );
});
