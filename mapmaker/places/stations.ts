import { distanceM } from '@shunlu/engine/geo/point';
import { fold } from '@shunlu/engine/search/text/fold';
import { RAILWAY_IMPORTANCE } from './categories';
import type { Draft } from './draft';

/** The map names a high-speed station just as it does the city's other one, kilometres away. */
// prettier-ignore
const HIGH_SPEED: [name: string, lat: number, lon: number][] = [
  ['南港', 25.053, 121.607], ['台北', 25.048, 121.517], ['板橋', 25.014, 121.464],
  ['桃園', 25.013, 121.215], ['新竹', 24.808, 121.04], ['苗栗', 24.605, 120.825],
  ['台中', 24.112, 120.616], ['彰化', 23.874, 120.575], ['雲林', 23.736, 120.417],
  ['嘉義', 23.459, 120.323], ['台南', 22.925, 120.286], ['左營', 22.687, 120.308],
];
/** These share one building with the ordinary railway. */
const SHARED = ['南港', '台北', '板橋'];
/** Some stations are on the map only as their front or back building. */
const FRONT_OR_BACK = /^(..)(?:火?車站)?[前後]站$/;
const STATION_M = 500;
const HIGH_SPEED_IMPORTANCE = 66;

/** Gives a station the name that people use, since the map often has only its town's: 板橋. */
export function nameStation(draft: Draft): void {
  if (draft.category !== 'station' && draft.category !== 'metro') return;
  const stem = /^(?:捷運|高鐵|[台臺]鐵)?(.+?)(?:捷運站|高鐵站|火車站|車站|站)?$/.exec(
    draft.category === 'station' ? draft.name.replace(FRONT_OR_BACK, '$1') : draft.name
  )?.[1];
  if (!stem || !/\p{Script=Han}$/u.test(stem) || /纜車?$/.test(stem)) return;

  const highSpeed = HIGH_SPEED.find(
    ([name, lat, lon]) => fold(name) === fold(stem) && distanceM(draft, { lat, lon }) < STATION_M
  )?.[0];
  const railway = [`${stem}車站`, `${stem}火車站`, `${stem}站`];
  let names = railway;
  if (draft.category === 'metro') {
    const own = draft.name.endsWith('車站') ? `${stem}車站` : `${stem}站`;
    names = [`捷運${own}`, `${stem}捷運站`, own];
  } else if (highSpeed) {
    const own = [`高鐵${highSpeed}站`, `${highSpeed}高鐵站`, `${highSpeed}高鐵`];
    names = SHARED.includes(highSpeed) ? [...railway, ...own] : own;
    draft.importance = HIGH_SPEED_IMPORTANCE;
  } else if (draft.importance < RAILWAY_IMPORTANCE && !draft.name.endsWith('車站')) {
    // Its tags don't say which kind of line it is on.
    names = [`${stem}站`, `捷運${stem}站`, `${stem}捷運站`, ...railway];
  }
  draft.otherNames = [...names, ...draft.otherNames.filter((other) => other !== stem)];
  draft.name = names[0];
}
