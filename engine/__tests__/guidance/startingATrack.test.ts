import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { createReplay, type TrackPoint } from '../../guidance/replay';
import { createRouter } from '../../routing/router';
import {
  SETTINGS,
  across,
  along,
  altered,
  eventsOf,
  exact,
  joined,
  shifted,
  standing,
  street,
} from './support';

const town = await drawMap(
  `
         F--------------G
         |              |
         |              |
         |              |
    D----E              |
    A-X-----------------B----C
      |                      |
      |                      |
      |                      |
      |                      |
      |                      |
      Y----------------------Z`,
  {
    gridM: 30,
    ways: { AXBC: street('中山路'), DEFGB: street('民生路'), XYZC: street('民權路') },
  }
);

function replay(track: TrackPoint[]) {
  const { atlas } = town;
  const plan = { router: createRouter(atlas), to: town.at('C'), kind: 'recommended' } as const;
  return track.map(createReplay({ atlas, settings: SETTINGS }, plan));
}

describe('a track that brings no route', () => {
  const track = exact(along(town, 'AXBC', 36));

  it('starts again, with no reroute, when its first fix lay on the next street', () => {
    const frames = replay(altered(track.slice(3), 0, 1, shifted(0, 30)));
    expect(frames[0].car?.roadName).toBe('民生路');
    expect(eventsOf(frames, 'reroute')).toEqual([]);
    expect(frames.at(-1)?.state).toBe('arrived');
  });

  it('starts again when a parked car sets off the other way', () => {
    const back = along(town, 'BXC', 36).slice(20);
    const frames = replay(exact(joined(standing(back[0], 20), back)));
    expect(eventsOf(frames, 'reroute')).toEqual([]);
    expect(frames.at(-1)?.state).toBe('arrived');
  });

  it('waits for a fix that can tell roads apart', () => {
    const frames = replay(
      altered(track, 0, 1, (fix) => ({ ...shifted(0, 900)(fix), accuracyM: 2000 }))
    );
    expect(frames.slice(0, 2).map(({ state }) => state)).toEqual(['idle', 'guiding']);
    expect(eventsOf(frames, 'reroute')).toEqual([]);
  });

  it('still reroutes for a wrong turn in its first seconds', () => {
    expect(eventsOf(replay(exact(across(town, 'AXY', 50))), 'reroute')).toHaveLength(1);
  });
});
