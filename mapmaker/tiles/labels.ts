import { regionAt, type Region } from '@shunlu/engine/geo/coverage';
import type { LabelKind } from '@shunlu/engine/tiles/schema';
import type { OsmFeature, OsmNode, OsmRelation, OsmWay } from '../osm/feature';
import { insideTest } from '../osm/polygons';
import type { Districts } from '../sources/districts';
import type { Drawing } from './drawing';
import { surfaceOf } from './ground';
import { zoomToShow } from './mercator';
import { measureRing } from './outlines';
import { thin, type Candidate } from './thin';

export interface Label extends Candidate {
  kind: LabelKind;
  name: string;
  en?: string;
  /** Among labels of one kind that compete for room, the greater wins. */
  weight: number;
}

const SETTLEMENTS = new Map<string | undefined, [kind: LabelKind, zoom: number]>([
  ['city', ['city', 5]],
  ['county', ['city', 6]],
  ['town', ['town', 9]],
  ['island', ['town', 10]],
  ['suburb', ['village', 12]],
  ['village', ['village', 12]],
  ['islet', ['village', 13]],
  ['hamlet', ['village', 14]],
  ['neighbourhood', ['village', 14]],
]);

/** Where cities crowd each other on the whole island, these are named first, the last foremost. */
const CHIEF_CITIES = ['新竹市', '臺南市', '臺中市', '高雄市', '臺北市'];
/** A summit is named from this zoom if it is at least this high. */
const PEAK_ZOOMS = [
  [3850, 8],
  [3000, 10],
  [1000, 11],
  [-Infinity, 13],
];
const SPACING_POINTS = { city: 36, town: 56, village: 80, peak: 220, water: 120 };
const LAKE_POINTS = 24;
const LAST_ZOOM = 16;

function nodeLabel({ tags, lat, lon }: OsmNode, name: string): Label | undefined {
  if (tags.natural === 'peak' || tags.natural === 'volcano') {
    const weight = parseFloat(tags.ele ?? '') || 0;
    const [, zoom] = PEAK_ZOOMS.find(([leastM]) => weight >= leastM)!;
    return { kind: 'peak', name, lat, lon, zoom, weight };
  }
  // A city's district is mapped as a suburb, but ranks with a county's town.
  const place = tags.place === 'suburb' && name.endsWith('區') ? 'town' : tags.place;
  const [kind, zoom] = SETTLEMENTS.get(place) ?? [];
  if (!kind || !zoom) return undefined;
  const weight = kind === 'city' ? CHIEF_CITIES.indexOf(name) : Number(tags.population) || 0;
  return { kind, name, en: tags['name:en'], lat, lon, zoom, weight };
}

function lakeLabel(feature: OsmWay | OsmRelation, name: string): Label | undefined {
  if (surfaceOf(feature.tags) !== 'water' || feature.tags.water === 'river') return undefined;
  const [polygon] = feature.polygons();
  if (!polygon) return undefined;
  const { areaM2, centre } = measureRing(polygon[0]);
  if (!insideTest(polygon)(centre)) return undefined;
  const zoom = zoomToShow(Math.sqrt(areaM2), LAKE_POINTS, centre.lat);
  return { kind: 'water', name, ...centre, zoom, weight: areaM2 };
}

/** The label of a settlement, island, summit or lake. */
export function labelOf(feature: OsmFeature): Label | undefined {
  const { name } = feature.tags;
  if (!name) return undefined;
  return feature.type === 'node' ? nodeLabel(feature, name) : lakeLabel(feature, name);
}

/** Counties and districts have official English names, which the extract may lack. */
function englishName(label: Label, districts: Districts): string | undefined {
  if (label.kind !== 'city' && label.kind !== 'town') return label.en;
  const district = districts.at(label);
  const official = [district?.county, district?.name].find((name) => name?.zh === label.name);
  return (official?.en ?? label.en)?.replace(/ (City|Township)$/, '');
}

export function drawLabels(
  drawing: Drawing,
  region: Region,
  labels: readonly Label[],
  districts: Districts
): void {
  for (const [kind, spacing] of Object.entries(SPACING_POINTS)) {
    const rivals = labels
      .filter((label) => label.kind === kind && regionAt(label) === region)
      .sort((a, b) => a.zoom - b.zoom || b.weight - a.weight);
    for (const label of thin(rivals, () => spacing, LAST_ZOOM)) {
      const { name, zoom } = label;
      const en = englishName(label, districts);
      drawing.add('label', [[label]], { kind: label.kind, name, en, zoom }, zoom);
    }
  }
}
