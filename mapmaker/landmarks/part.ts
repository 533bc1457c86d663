import { packJson } from '@shunlu/engine/format/json';
import { regionAt } from '@shunlu/engine/geo/coverage';
import { UNITS_PER_DEGREE, distanceM } from '@shunlu/engine/geo/point';
import {
  FOOTPRINT_MODEL,
  LANDMARKS_SECTION,
  type Landmark,
} from '@shunlu/engine/landmarks/landmarks';
import type { PartFactory } from '../build/part';
import type { OsmRelation, OsmWay, Tags } from '../osm/feature';
import { insideTest } from '../osm/polygons';
import { measureRing } from '../tiles/outlines';
import { extrusionOf, isBuilding, isPart, landmarkId } from './buildingTags';
import { MODELS } from './models';
import { groundsOf, heightOf } from './site';

/** About eighteen storeys, which stands clear of an ordinary block of flats. */
const TALL_M = 60;
const TOWERING_M = 150;
/** A model is used where the extract has a named building this near, so only where it has the site. */
const SITE_M = 60;

/** A sight or a station that an encyclopaedia knows, or whose height someone took care to map. */
function isWellKnown(tags: Tags): boolean {
  const isSight =
    tags.historic !== undefined ||
    ['attraction', 'museum'].includes(tags.tourism ?? '') ||
    ['train_station', 'stadium'].includes(tags.building ?? '') ||
    tags.man_made === 'lighthouse';
  return isSight && Boolean(tags.wikidata ?? tags.wikipedia ?? tags.height);
}

function namedBuilding(feature: OsmWay | OsmRelation): Landmark | undefined {
  const { tags } = feature;
  if (!tags.name || !isBuilding(tags) || isPart(tags)) return undefined;
  const [polygon] = feature.polygons();
  if (!polygon) return undefined;
  const { centre } = measureRing(polygon[0]);
  const heightM = extrusionOf(tags).height;
  return {
    id: landmarkId(feature.type, feature.id),
    name: tags.name,
    nameEn: tags['name:en'],
    lat: Math.round(centre.lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lon: Math.round(centre.lon * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    modelKey: FOOTPRINT_MODEL,
    heightM,
    prominent: heightM >= TOWERING_M || isWellKnown(tags),
  };
}

function modelled(key: string): Landmark {
  const { name, lat, lon } = MODELS[key];
  const heightM = Math.round(heightOf(MODELS[key]));
  return {
    id: key,
    name: name.zh,
    nameEn: name.en,
    lat,
    lon,
    modelKey: key,
    heightM,
    prominent: true,
  };
}

export const landmarksPart: PartFactory = () => {
  const mapped: Landmark[] = [];
  const modelKeys = Object.keys(MODELS);
  const sitesFound = new Set<string>();

  return {
    collect(feature) {
      const building = feature.type === 'node' ? undefined : namedBuilding(feature);
      if (!building) return;
      for (const key of modelKeys)
        if (distanceM(MODELS[key], building) < SITE_M) sitesFound.add(key);
      if (building.prominent || building.heightM >= TALL_M) mapped.push(building);
    },

    make({ region }) {
      const keys = modelKeys.filter((key) => sitesFound.has(key));
      const grounds = keys.map((key) => insideTest(groundsOf(MODELS[key])));
      const others = mapped
        .filter((building) => !grounds.some((holds) => holds(building)))
        .sort((a, b) => b.heightM - a.heightM);
      const landmarks = [...keys.map(modelled), ...others].filter((at) => regionAt(at) === region);
      return {
        sections: { [LANDMARKS_SECTION]: packJson(landmarks) },
        counts: { landmarks: landmarks.length },
      };
    },
  };
};
