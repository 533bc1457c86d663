import { describe, expect, it } from 'vitest';
import { CAMERAS_SECTION, camerasOf } from '@shunlu/engine/alerts/cameras';
import { PackageError, memorySource } from '@shunlu/engine/format/bytes';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { drawMap, type Drawing } from '../../../dev/maps/drawMap';

/** Each row is a mark, then the camera's place, direction and limit. */
async function build(ascii: string, drawing: Drawing, rows: string[]) {
  const drawn = await drawMap(ascii, {
    ...drawing,
    parts: ['roads', 'cameras'],
    files: (at) => ({
      'cameras/list.csv': [
        'Latitude,Longitude,Address,direct,limit',
        ...rows.map((row) => `${at(row[0]).lat},${at(row[0]).lon}${row.slice(1)}`),
      ].join('\n'),
    }),
  });
  const cameras = camerasOf(drawn.map);
  const watched = cameras.all.map(({ watches }) => watches.map(({ arc }) => arc));
  const limits = (arcs: string) => arcs.split(' ').map((ends) => cameras.limitOn(drawn.arc(ends)));
  return { ...drawn, cameras, watched, limits };
}

const road = (name: string) => ({ highway: 'secondary', name });
const freeway = { highway: 'motorway', ref: '1', oneway: 'yes' };
const ramp = { highway: 'motorway_link', oneway: 'yes' };

describe('tying a camera to its road', () => {
  const DIVIDED = `
    B-----1-----A
    C-----------D`;
  const divided = {
    gridM: 25,
    ways: { AB: { ...road('中山路'), oneway: 'yes' }, CD: { ...road('中山路'), oneway: 'yes' } },
  };

  it('takes the carriageway that the text names, not the nearest', async () => {
    const { watched, arc, cameras } = await build(DIVIDED, divided, ['1,中山路,西向東,50']);
    expect(watched).toEqual([[arc('CD')]]);
    expect(cameras.all[0].headingDeg).toBe(90);
  });

  it.each(['往大溪方向', '北向南'])(
    'takes both when %s is unclear for the road',
    async (direction) => {
      const { watched, arc, cameras } = await build(DIVIDED, divided, [`1,中山路,${direction},50`]);
      expect(watched).toEqual([[arc('AB'), arc('CD')]]);
      expect(cameras.all[0].headingDeg).toBeUndefined();
    }
  );

  it('gives each direction its own limit', async () => {
    expect((await build(DIVIDED, divided, ['1,中山路,東向60西向70,60'])).limits('CD AB')).toEqual([
      60, 70,
    ]);
  });

  it('keeps one of two rows for the same camera', async () => {
    const { watched } = await build(DIVIDED, divided, [
      '1,中山路,往東,50',
      '1,中山路,西向東,50',
      '1,中山路,往西,50',
    ]);
    expect(watched).toHaveLength(2);
  });

  it('watches both roads of a crossing unless the direction tells, and gives the first its limit', async () => {
    const crossing = (direction: string) =>
      build(
        `
                C
                1
          A-----B-----E
                D`,
        { gridM: 12, ways: { ABE: road('中華路二段'), CBD: road('自強路') } },
        [`1,中華路2段與自強路口,${direction},50`]
      );
    const namesOf = ({ map, watched }: Awaited<ReturnType<typeof build>>) =>
      watched[0].map((arc) => graphOf(map).road(arc).name?.zh.slice(0, 3)).join();
    const unclear = await crossing('雙向');
    expect(namesOf(unclear)).toBe('中華路,中華路,自強路,自強路');
    expect(unclear.watched[0].map(unclear.cameras.limitOn)).toEqual([50, 50, undefined, undefined]);
    expect(namesOf(await crossing('東西雙向'))).toBe('中華路,中華路');
  });

  it('reads 南向 on a freeway as toward its south end, even where it runs north', async () => {
    const { watched, arc } = await build(
      `
        c-----b
        |f---g|
        ||   1|
        ||   HA
        ||
        ||
        ||
        ||
        DE`,
      { gridM: 60, ways: { AbcD: freeway, EfgH: freeway } },
      ['1,國道一號南向23公里,往南,100']
    );
    expect(watched).toEqual([[arc('AD')]]);
  });

  it('puts a slow freeway row on the ramp, and leaves the main line its limit', async () => {
    const { watched, arc, limits } = await build(
      `
        A--B----1-----C
             d------E`,
      { gridM: 25, ways: { ABC: freeway, BdE: ramp } },
      ['1,國道一號東向34.4公里,往東,50']
    );
    expect(watched).toEqual([[arc('BE')]]);
    expect(limits('BC BE')).toEqual([undefined, 50]);
  });

  it.each([
    ['68', 'BC', 600],
    ['66', 'AB', 600],
  ])('moves a misplaced freeway row to its post at %s km', async (kilometres, ends, offsetM) => {
    const { cameras, arc } = await build(
      `
        A
        T 1
        B
        CD-E`,
      {
        gridM: 1000,
        ways: { ATBC: freeway, BDE: ramp },
        nodes: { T: { highway: 'toll_gantry', ref: '01F-066.4S' } },
      },
      [`1,國道一號南向${kilometres}公里,往南,100`]
    );
    expect(cameras.all).toMatchObject([{ watches: [{ arc: arc(ends), offsetM }] }]);
  });

  it('leaves out rows that are far from their road', async () => {
    const { cameras } = await build(
      `
        A---1---B

            2`,
      { gridM: 400, ways: { AB: road('中山路') } },
      ['1,國道一號南向68公里,往南,100', '2,中山路,雙向,50']
    );
    expect(cameras.all).toEqual([]);
  });
});

describe("a camera's limit", () => {
  it('holds past side streets to the next big junction each way', async () => {
    const { limits } = await build(
      `
        A---B---C-1-D---E---F
            G   H   I   J`,
      {
        gridM: 100,
        ways: {
          ABCDEF: road('中山路'),
          BG: road('甲路'),
          CH: { highway: 'residential' },
          DI: { highway: 'residential' },
          EJ: road('乙路'),
        },
      },
      ['1,中山路,往東,60']
    );
    expect(limits('AB BC CD DE EF ED CH')).toEqual([
      undefined,
      60,
      60,
      60,
      undefined,
      60,
      undefined,
    ]);
  });

  it.each([
    [110, 110],
    [90, undefined],
  ])('runs on along a freeway only to a camera that agrees (%i)', async (next, between) => {
    const { limits } = await build(
      `
        A-1-B---C-2-D
             E   F`,
      { gridM: 500, ways: { ABCD: freeway, BE: ramp, CF: ramp } },
      ['1,國道一號東向1公里,往東,110', `2,國道一號東向5公里,往東,${next}`]
    );
    expect(limits('AB BC CD')).toEqual([110, between, next]);
  });
});

describe("OpenStreetMap's cameras", () => {
  const STREET = 'A---P1---Q---B';
  const camera = { highway: 'speed_camera' };
  const drawing = { gridM: 80, ways: { APQB: road('中山路') } };

  it('add to the lists, and give way to a listed twin', async () => {
    const nodes = { P: { ...camera, maxspeed: '40' }, Q: { ...camera, direction: 'backward' } };
    const { cameras } = await build(STREET, { ...drawing, nodes }, ['1,中山路,雙向,60']);
    expect(cameras.all).toMatchObject([{ limitKmh: 60 }, { limitKmh: 50, headingDeg: 270 }]);
  });

  it('take their direction and limit from an enforcement relation', async () => {
    const relations = [
      {
        tags: { type: 'enforcement', enforcement: 'maxspeed', maxspeed: '70' },
        members: { from: 'A', device: 'P' },
      },
    ];
    const { cameras } = await build(STREET, { ...drawing, nodes: { P: camera }, relations }, []);
    expect(cameras.all).toMatchObject([{ limitKmh: 70, headingDeg: 90 }]);
  });

  it('make a zone of an average-speed relation', async () => {
    const relations = [
      {
        tags: { type: 'enforcement', enforcement: 'average_speed', maxspeed: '40' },
        members: { from: 'P', to: 'Q', device: ['P', 'Q'] },
      },
    ];
    const { cameras, arc } = await build(
      STREET,
      { ...drawing, nodes: { P: camera, Q: camera }, relations },
      []
    );
    expect(cameras.zones).toEqual([
      { limitKmh: 40, arcs: [arc('AB')], startOffsetM: 320, endOffsetM: 720 },
    ]);
  });
});

describe('a damaged cameras section', () => {
  it('is read or refused as damaged, whichever byte is wrong', async () => {
    const { map } = await build('A--1--B', { gridM: 50, ways: { AB: road('中山路') } }, [
      '1,中山路,雙向,50',
    ]);
    const whole = map.section(CAMERAS_SECTION);
    const outcomes = Array.from({ length: whole.size }, (_, at) => {
      const bytes = whole.read(0, whole.size).map((byte, i) => (i === at ? byte ^ 0x83 : byte));
      try {
        return camerasOf({ ...map, section: () => memorySource(bytes) }).all.length;
      } catch (error) {
        return error instanceof PackageError ? 'refused' : error;
      }
    });
    expect(new Set(outcomes)).toEqual(new Set([1, 'refused']));
  });
});

describe('a street’s camera beside a bigger road', () => {
  const BESIDE = `
    A---------------------------------------B
                        1
    C---------------------------------------D`;
  const viaduct = { highway: 'trunk', oneway: 'yes', bridge: 'viaduct', layer: '1' };

  it.each([
    ['基隆路長興街口', { ...viaduct, name: '基隆路高架道路' }, road('基隆路三段')],
    ['三商街機慢車專用道', { ...freeway, maxspeed: '60' }, { highway: 'residential' }],
  ])('at %s watches only the street', async (place, AB, CD) => {
    const { watched, arc } = await build(BESIDE, { gridM: 8, ways: { AB, CD } }, [
      `1,${place},西向東,50`,
    ]);
    expect(watched).toEqual([[arc('CD')]]);
  });
});
