import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { parseSectionShapes, parseSections } from '../../sources/freewaySections';
import { RAMP, STREET, drawRoads, freeway } from './support';

const FREEWAY = `
  A F U

  B
   1
  C E V

  D G W`;
const WAYS = { ABCD: freeway('1'), GEF: freeway('1'), UVW: freeway('1', '五股楊梅高架道路') };

const list = (rows: string[]) => (at) => ({
  'freeway/gantries.csv': ['編號,起點交流道,迄點交流道,小型車牌價,緯度,經度', ...rows]
    .join('\n')
    .replaceAll('HERE', `${at('1').lat},${at('1').lon}`),
});

it('puts each listed gantry over the carriageway and deck that its number names', async () => {
  const { graph, arc, result } = await drawRoads(FREEWAY, {
    gridM: 20,
    ways: WAYS,
    files: list([
      '01F-018.2S,內湖,圓山,7.3,HERE',
      '01F-018.2N,圓山,內湖,7.3,HERE',
      '01H-018.2S,堤頂,環北,8,HERE',
      '03F-001.0S,,,,HERE',
      '01F-020.0S,,,,0,0',
    ]),
  });
  expect(graph.gantries).toMatchObject([
    {
      id: '01F0182S',
      arc: arc('AD'),
      offsetM: expect.closeTo(60, 0),
      from: '內湖',
      to: '圓山',
      fareTwd: 7.3,
    },
    { id: '01F0182N', arc: arc('GF') },
    { id: '01H0182S', arc: arc('UW') },
  ]);
  expect(result.rejected).toMatchObject([
    { file: 'freeway/gantries.csv', rows: [{ line: 6 }, { line: 5 }] },
  ]);
});

it.each([{ ref: '01F-018.2S' }, {}])(
  'counts a gantry that is also mapped, with %j, once',
  async (tags) => {
    const { graph } = await drawRoads(FREEWAY, {
      gridM: 20,
      ways: WAYS,
      nodes: { B: { highway: 'toll_gantry', ...tags } },
      files: list(['01F-018.2S,內湖,圓山,7.3,HERE']),
    });
    expect(graph.gantries).toMatchObject([{ id: '01F0182S', fareTwd: 7.3 }]);
  }
);

it('takes no toll at the gantries of a free freeway', async () => {
  const nodes = { B: { highway: 'toll_gantry' }, V: { highway: 'toll_gantry' } };
  const { graph, arc } = await drawRoads(FREEWAY, {
    ways: { ABCD: freeway('2'), UVW: freeway('3') },
    nodes,
  });
  expect(graph.gantries).toMatchObject([{ arc: arc('UW') }]);
});

const SECTIONS = `<?xml version="1.0"?>
<SectionList xmlns="http://example.org/schema"><UpdateTime>2024-05-14T14:37:24+08:00</UpdateTime>
  <Sections><Section><SectionID>0001</SectionID><RoadName>國道1號</RoadName><RoadDirection>S</RoadDirection>
    <RoadSection><Start>竹北交流道</Start><End>新竹一交流道</End></RoadSection>
    <SectionMile><StartKM>91K+000</StartKM><EndKM>95K+300</EndKM></SectionMile>
  </Section></Sections></SectionList>`;

const shapes = (points: string) =>
  `<t:SectionShapeList xmlns:t="x"><t:SectionShapes><t:SectionShape><t:SectionID>0001</t:SectionID>
   <t:Geometry>LINESTRING(${points})</t:Geometry></t:SectionShape></t:SectionShapes></t:SectionShapeList>`;

async function exit(ramp: object, B?: object, { aheadM = 600, sections = SECTIONS } = {}) {
  const drawing = `A--------B${'-'.repeat(aheadM / 200 - 1)}C\n           D-E`;
  const { graph, arc, map, road } = await drawRoads(drawing, {
    gridM: 200,
    ways: { ABC: freeway('1'), BD: { ...RAMP, ...ramp }, DE: STREET },
    nodes: B && { B: { highway: 'motorway_junction', ...B } },
    files: (at) => ({
      'freeway/Section.xml': sections,
      'freeway/SectionShape.xml': shapes(
        ['A', 'C'].map((mark) => `${at(mark).lon} ${at(mark).lat}`).join()
      ),
    }),
  });
  return { ...graph.interchangeAt(graph.arcHead[arc('AB')]), ramp: road('BD'), map };
}

it("names an exit by its node, or else its ramp, or else the Bureau's sections", async () => {
  expect(await exit({}, { name: '堤頂交流道', ref: '18', exit_to: '內湖' })).toMatchObject({
    name: { zh: '堤頂交流道' },
    exitNumber: '18',
    ramp: { destinations: [{ zh: '內湖' }] },
  });
  expect((await exit({ name: '楠梓交流道南下出口' })).name.zh).toBe('楠梓交流道');
  const { name, exitNumber, map } = await exit({});
  expect([name.zh, exitNumber]).toEqual(['新竹交流道', '95']);
  expect(map.header.sources[1]).toMatchObject({ kind: 'freeway', date: '2024-05-14' });
});

it("gives a rest area's name only to an exit close to it", async () => {
  const sections = SECTIONS.replace('新竹一交流道', '新營服務區');
  expect((await exit({}, undefined, { sections })).name.zh).toBe('新營服務區');
  expect((await exit({}, undefined, { sections, aheadM: 3200 })).name).toBeUndefined();
  expect((await exit({}, undefined, { aheadM: 3200 })).name.zh).toBe('新竹交流道');
});

it.each(['utf8', 'utf16le', 'big5'])('reads the sections in %s', (encoding) => {
  const bytes = iconv.encode(SECTIONS, encoding, { addBOM: true });
  expect(parseSections(bytes, 'Section.xml')).toMatchObject([
    { id: '0001', start: '竹北交流道', endKm: 95.3 },
  ]);
});

it('names the file for XML that is cut off, damaged or of another kind', () => {
  expect(() => parseSections(SECTIONS.slice(0, 300), 'a.xml')).toThrow(/^a.xml: .*cut off/);
  expect(() => parseSections('<html></html>', 'a.xml')).toThrow(/^a.xml: .*SectionList/);
  fc.assert(
    fc.property(fc.nat(500), fc.nat(60), fc.string(), (at, length, insert) => {
      for (const [parse, text] of [
        [parseSections, SECTIONS],
        [parseSectionShapes, shapes('121 25,121.1 25')],
      ] as const) {
        try {
          parse(text.slice(0, at) + insert + text.slice(at + length), 'a.xml');
        } catch (error) {
          expect(error.message).toMatch(/^a.xml: /);
        }
      }
    }),
    { seed: 1, numRuns: 300 }
  );
});
