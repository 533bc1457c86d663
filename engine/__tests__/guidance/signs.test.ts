import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { along, changes, eventsOf, exact, play, routeOf, street } from './support';

const ramp = { highway: 'motorway_link', oneway: 'yes' };

// Gantries stand at T and U. The route passes the exit at B and takes the one at C.
const freeway = await drawMap(
  `
    A-----------------------------T-----------------------------B--U-C---------D
                                                                   E    F-----G`,
  {
    gridM: 100,
    ways: {
      ATBUCD: { highway: 'motorway', ref: '1', oneway: 'yes', lanes: '3' },
      BE: ramp,
      CF: ramp,
      FG: street('中正路'),
    },
    nodes: {
      T: { highway: 'toll_gantry', ref: '01F-018.2S' },
      U: { highway: 'toll_gantry', ref: '01F-021.5S' },
    },
  }
);
const frames = play(freeway, exact(along(freeway, 'ABCFG', 90)), routeOf(freeway, 'ABCFG'));
const at = (metres: number) => frames[metres / 25].progress!;

describe('pictures, lanes and times along a freeway', () => {
  it('shows a picture only within 800 m', () => {
    expect([2150, 2250, 2950, 3050].map((metres) => at(metres).junction?.kind)).toEqual([
      undefined,
      'toll',
      'toll',
      undefined,
    ]);
  });

  it('never lets a gantry displace the exit', () => {
    expect(at(6200).junction).toMatchObject({ kind: 'ramp', stepIndex: 1 });
  });

  it('tells of each picture once, as it appears', () => {
    const shown = changes(frames.flatMap(({ progress }) => progress?.junction?.id ?? []));
    expect(eventsOf(frames, 'junctionPicture').map(({ id }) => id)).toEqual(shown);
  });

  it("keeps the exit's lanes back until the exit before it is passed", () => {
    expect(at(5900).lanes).toBeUndefined();
    expect(at(6050).lanes?.at(-1)?.use).toBeDefined();
  });

  it('says how far a long stretch goes, and nothing at the exit that is passed', () => {
    const said = eventsOf(frames, 'voice').filter(({ frame }) => frame.progress?.stepIndex === 1);
    expect(said.map(({ priority }) => priority)).toEqual([
      'ahead',
      'notice',
      'ahead',
      'ahead',
      'turn',
    ]);
  });

  it('counts down the distance and the time', () => {
    expect(at(1000).remainingM - at(3000).remainingM).toBeCloseTo(2000, -1);
    expect(at(1000).remainingS - at(3000).remainingS).toBeCloseTo(200, -1);
  });
});
