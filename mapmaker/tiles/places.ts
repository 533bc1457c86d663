import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { distanceM } from '@shunlu/engine/geo/point';
import { FOOTPRINT_MODEL, landmarksOf, type Landmark } from '@shunlu/engine/landmarks/landmarks';
import { allPlaces } from '@shunlu/engine/search/places';
import type { PlaceCategory } from '@shunlu/engine/search/types';
import type { TileLayers } from '@shunlu/engine/tiles/schema';
import type { Drawing } from './drawing';
import { thin, type Candidate } from './thin';

type Icon = Candidate & TileLayers['place'];

/** These have labels of their own kind. */
const WITHOUT_ICON: PlaceCategory[] = ['town', 'interchange'];
/** What a driver looks out for, or steers by, counts for more on the map than in a search. */
const ROADSIDE_BONUS: Partial<Record<PlaceCategory, number>> = {
  fuel: 14,
  restArea: 10,
  charging: 4,
  convenience: 4,
};
/** A place of at least this importance may show from this zoom. */
// prettier-ignore
const FIRST_ZOOMS = [[50, 11], [42, 12], [28, 13], [22, 14], [14, 15], [6, 16], [0, 17]];
const LAST_ZOOM = 18;
const spacingPoints = (zoom: number) => (zoom < 13 ? 140 : zoom < 15 ? 90 : zoom < 17 ? 68 : 48);
/** A place with a landmark's name, this near to it, is that landmark. */
const TWIN_M = 300;
/** A longer name would cover the streets around it. */
const MOST_CHARACTERS = 14;

function landmarkIcon({ name, nameEn, lat, lon, heightM, prominent, modelKey }: Landmark): Icon {
  const zoom = modelKey !== FOOTPRINT_MODEL ? 12 : prominent ? 14 : 16;
  return {
    category: 'landmark',
    name: shortened(name),
    en: nameEn,
    height: heightM,
    lat,
    lon,
    zoom,
  };
}

/** Without a note in brackets, and cut to length. A Latin letter takes half a character's room. */
function shortened(name: string): string {
  const letters = [...name.replace(/(?<=.)\s*[(（].*$/, '')];
  const most = MOST_CHARACTERS * (/\p{Script=Han}/u.test(name) ? 1 : 2);
  return letters.length > most
    ? `${letters
        .slice(0, most - 1)
        .join('')
        .trim()}…`
    : letters.join('');
}

function placeIcons(map: RegionMap, landmarks: Icon[]): Icon[] {
  if (!map.has('places')) return [];
  const folded = (name: string) => name.replaceAll('臺', '台').replace(/^(國立|中華民國)/, '');
  const twins = new Map(landmarks.map((landmark) => [folded(landmark.name), landmark]));
  const icons: (Icon & { weight: number })[] = [];
  for (const place of allPlaces(map)) {
    const { category, lat, lon } = place;
    const name = shortened(place.name);
    const twin = twins.get(folded(name));
    if (WITHOUT_ICON.includes(category) || (twin && distanceM(twin, place) < TWIN_M)) continue;
    const weight = place.importance + (ROADSIDE_BONUS[category] ?? 0);
    const [, zoom] = FIRST_ZOOMS.find(([least]) => weight >= least)!;
    icons.push({ category, name, lat, lon, zoom, weight });
  }
  return icons.sort((a, b) => b.weight - a.weight);
}

export function drawPlaces(drawing: Drawing, map: RegionMap): void {
  const landmarks = landmarksOf(map).map(landmarkIcon);
  for (const icon of thin(
    [...landmarks, ...placeIcons(map, landmarks)],
    spacingPoints,
    LAST_ZOOM
  )) {
    const { category, name, en, height, zoom } = icon;
    drawing.add('place', [[icon]], { category, name, en, height, zoom }, zoom);
  }
}
