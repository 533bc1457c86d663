import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { fold } from '@shunlu/engine/search/text/fold';
import type { Draft } from './draft';
import { indexPoints } from './pointIndex';

/** From the middle of grounds this wide, the nearest road is seldom the way in. */
const LARGE_M = 700;
/** A gate's bus stop or car park may be across the road from the grounds. */
const OUTSIDE_M = 300;

const TERMINAL = /(航廈|航空站)$/;
const VISITOR_CENTRE = /(遊客|旅客|旅遊)(服務)?中心$/;

/** How the name of a way in ends, best first. The last is a stop or a station named after the place. */
const ENDINGS = [
  /(?<=機場)站$/,
  /(國際線?|第.)航廈$/,
  /航廈$/,
  /航空站$/,
  VISITOR_CENTRE,
  /([大正校]門口?|售票[處亭口])$/,
  /(第.|.側|地下|立體|公共)?停車場$/,
  /站?$/,
];

type Mark = LatLon & { name: string };
type Grounds = Draft & { sizeM: number };

/** How good a way into a place something is, from 0 for the best, or -1 if it is none. */
function rankOf(place: Draft, { name }: Mark): number {
  const rank = ENDINGS.findIndex((ending) => ending.test(name));
  if (TERMINAL.test(name)) return place.category === 'airport' ? rank : -1;
  const [own, stem] = [place.name, name.replace(ENDINGS[rank], '').replace(/^捷運/, '')].map(fold);
  const isNamedAfter = stem.length > 2 && own.endsWith(stem);
  return isNamedAfter || (VISITOR_CENTRE.test(name) && stem.startsWith(own)) ? rank : -1;
}

function needsGateway({ category, name, sizeM }: Grounds): boolean {
  return category === 'airport' ? !name.endsWith('航廈') : sizeM >= LARGE_M && category !== 'town';
}

/** Moves an airport from its runway to its terminal, and a lake or a campus to where visitors arrive. */
export function moveToGateways(drafts: Grounds[], mentions: Mark[]): void {
  const small = drafts.filter(({ sizeM, category }) => sizeM < LARGE_M && category !== 'nature');
  const around = indexPoints(
    [...small, ...mentions].map(({ name, lat, lon }) => ({ name, lat, lon }))
  );
  for (const place of drafts.filter(needsGateway)) {
    const [best] = around(place, place.extentM + OUTSIDE_M)
      .map((mark) => ({ mark, rank: rankOf(place, mark), metres: distanceM(place, mark) }))
      .filter(({ mark, rank }) => rank >= 0 && (mark.lat !== place.lat || TERMINAL.test(mark.name)))
      .sort((a, b) => a.rank - b.rank || a.metres - b.metres);
    if (best) Object.assign(place, { lat: best.mark.lat, lon: best.mark.lon });
  }
}
