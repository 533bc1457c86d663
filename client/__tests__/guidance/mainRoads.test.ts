import { mainRoads } from '@/modules/guidance/preview/mainRoads';

function refsOf(...legs) {
  let atM = 0;
  const steps = legs.map(([ref, distanceM]) => ({
    shield: ref && { kind: 'freeway', ref },
    atM: (atM += distanceM) - distanceM,
    distanceM,
  }));
  return mainRoads({ steps, distanceM: atM }).map(({ ref }) => ref);
}

test('a route is known by its longest numbered roads, each once and in driving order', () => {
  expect(refsOf(['1', 6], ['2', 4], ['1', 6], ['', 30], ['3', 54])).toEqual(['1', '3']);
  expect(refsOf(['1', 20], ['2', 15], ['3', 40], ['6', 25])).toEqual(['1', '3', '6']);
  expect(refsOf(['', 900])).toEqual([]);
});
