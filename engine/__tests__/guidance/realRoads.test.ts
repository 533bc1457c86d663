import { describe, expect, it } from 'vitest';
import { DRIVE_START, cruise, measurePath } from '../../../dev/drives/driver';
import { realMaps } from '../../../dev/maps/realMaps';
import { camerasOf } from '../../alerts/cameras';
import type { LatLon } from '../../geo/point';
import { graphOf } from '../../graph/roadGraph';
import { createRouter } from '../../routing/router';
import type { Route } from '../../routing/types';
import { runToEnd } from '../../work/job';
import { eventsOf, noisy, play } from './support';

async function drive(from: LatLon, to: LatLon) {
  const maps = await realMaps();
  const request = { from, to, atMs: DRIVE_START, language: 'zh' } as const;
  const route = runToEnd(createRouter(maps.atlas).route(request, 'fastest')) as Route;
  const graph = graphOf(maps.map);
  // At a steady speed, since nothing tells the phone of a change of speed underground.
  const truths = cruise(graph, route.path, 55);
  const roads = truths.map(({ arc }) => graph.road(arc));
  return { roads, frames: play(maps, noisy(truths, 1), route) };
}

describe.skipIf(!process.env.SHUNLU_SOURCES)('on real roads', () => {
  it('guides from Taipei to 礁溪 on the right decks, past the eight cameras of 雪山隧道', async () => {
    const { roads, frames } = await drive(
      { lat: 25.0478, lon: 121.517 },
      { lat: 24.8271, lon: 121.7753 }
    );
    expect(frames.at(-1)?.state).toBe('arrived');
    expect(eventsOf(frames, 'reroute')).toEqual([]);
    const inTunnel = eventsOf(frames, 'camera').filter(
      ({ second }) => roads[second].name?.zh === '雪山隧道'
    );
    expect(inTunnel.map(({ limitKmh }) => limitKmh)).toEqual(Array(8).fill(90));
    const wrongDeck = frames.filter(
      ({ car }, i) => car && !car.simulated && car.level !== roads[i].level
    );
    expect(wrongDeck.length / frames.length).toBeLessThan(0.01);
  });

  it('finds the 3.9 km zone at 台9線 19K along its bends, both ways', async () => {
    const { map } = await realMaps();
    const graph = graphOf(map);
    const lengthsKm = camerasOf(map)
      .zones.filter(({ arcs }) => /北宜路[三四]段/.test(graph.road(arcs[0]).name?.zh ?? ''))
      .map((zone) => Math.round(measurePath(graph, zone).lengthM / 1000));
    expect(lengthsKm).toEqual([4, 4]);
  });
});
