import { describe, expect, it } from 'vitest';
import { seededRandom } from '../../../dev/random';
import { PackageError, memorySource } from '../../format/bytes';
import { junctionsAlong } from '../../junctions/along';
import { sceneOf } from '../../junctions/scene/scene';
import { draw, freeway, ramp, road } from '../steps/drive';
import { avenue, freewayExit } from './maps';

describe('on a freeway', async () => {
  const { map, drive } = await freewayExit();

  it('lists the gantry, the exit and the turn at its end, in order', () => {
    const route = drive('ATBDEFGH');
    const junctions = junctionsAlong(map, route);
    expect(junctions.map(({ kind, stepIndex }) => [kind, stepIndex])).toEqual([
      ['toll', undefined],
      ['ramp', 1],
      ['intersection', 2],
    ]);
    expect(junctions[0].atM).toBeCloseTo(300, -1);
    expect(route.steps.map((step) => step.junctionId)).toEqual([
      undefined,
      junctions[1].id,
      junctions[2].id,
      undefined,
    ]);
  });

  it('shows an exit that is passed, with the arrow on the main line', () => {
    const [, passed] = junctionsAlong(map, drive('ATBC'));
    expect(passed.stepIndex).toBeUndefined();
    expect(sceneOf(map, passed)).toMatchObject({ branches: [{ taken: true }, { taken: false }] });
  });

  it('leaves out a gantry that is behind the start', () => {
    const { path, steps } = drive('ATB');
    const later = { ...path, startOffsetM: 400, arcEndM: path.arcEndM.map((m) => m - 400) };
    expect(junctionsAlong(map, { path: later, steps })).toEqual([]);
  });

  it("makes the exit's scene from its own lanes, curve, climb and signs", () => {
    const scene = sceneOf(map, junctionsAlong(map, drive('ATBDEFGH'))[1]);
    expect(scene).toMatchObject({
      lanes: 3,
      deck: 'ground',
      branches: [
        { main: true, lanes: 3, rise: 0 },
        { main: false, lanes: 1, rise: 1, taken: true },
      ],
      signs: [
        { shield: { kind: 'freeway', ref: '3' }, arrowDeg: 0 },
        {
          shield: { kind: 'county', ref: '106' },
          title: '石碇 宜蘭',
          caption: '16 深坑',
          arrowDeg: 45,
        },
      ],
    });
    expect(scene).toHaveProperty('branches.1.curve.0', expect.closeTo(14, 0));
  });

  it('gives pictures or a named error, whatever bytes of the records are damaged', () => {
    const random = seededRandom(3);
    const route = drive('ATBDEFGH');
    const source = map.section('junctions');
    const outcomes = new Set<string>();
    for (let run = 0; run < 200; run++) {
      const bytes = new Uint8Array(source.read(0, source.size));
      bytes[Math.floor(random() * bytes.length)] = random() * 256;
      const section = (name: string) =>
        name === 'junctions' ? memorySource(bytes) : map.section(name);
      const damaged = { ...map, section };
      try {
        junctionsAlong(damaged, route).forEach((junction) => sceneOf(damaged, junction));
        outcomes.add('pictures');
      } catch (error) {
        outcomes.add(error instanceof PackageError ? 'refused' : String(error));
      }
    }
    expect([...outcomes].sort()).toEqual(['pictures', 'refused']);
  });
});

describe('in town', async () => {
  const { map, drive } = await avenue();

  it('counts each way into a big intersection once, though it has two nodes', () => {
    expect(map.header.counts.junctionPictures).toBe(3);
  });

  it('shows no crossing that is driven straight through, and no side street', () => {
    expect(junctionsAlong(map, drive('AKBCD'))).toEqual([]);
    expect(junctionsAlong(map, drive('AKN'))).toEqual([]);
  });

  it('shows a turn across a divided road as one intersection', () => {
    const [junction] = junctionsAlong(map, drive('AKBCH'));
    expect(sceneOf(map, junction)).toMatchObject({
      streets: [
        { angleDeg: -180, lanesIn: 3, lanesOut: 0 },
        { angleDeg: -90, divided: true, taken: true },
        { angleDeg: 0, divided: false, taken: false },
        { angleDeg: 90, divided: true, taken: false },
      ],
      laneArrows: [['left'], ['straight'], ['straight', 'right']],
      signs: [
        { title: '敦化南路', taken: true },
        { title: '信義路' },
        { title: '敦化南路', taken: false },
      ],
    });
  });
});

it('signs the route’s way with the road that its step names, where a ramp leads to several', async () => {
  const { map, drive } = await draw(
    `
      A-----B--------------------C
      .         D---E-----F-----G
      .                 H-----I-----J`,
    {
      gridM: 50,
      ways: {
        ABC: freeway('1'),
        BDEF: ramp(),
        EHI: ramp(),
        FG: road('primary', '中清路', { ref: '10' }),
        IJ: road('tertiary', '環中路'),
      },
      nodes: { B: { highway: 'motorway_junction', name: '大雅交流道' } },
    }
  );
  const signs = ['ABDEFG', 'ABDEHIJ'].map(
    (marks) => sceneOf(map, junctionsAlong(map, drive(marks))[0]).signs[1]
  );
  expect(signs).toMatchObject([
    { shield: { ref: '10' }, title: '大雅', caption: '中清路' },
    { shield: undefined, title: '大雅', caption: '環中路' },
  ]);
});
