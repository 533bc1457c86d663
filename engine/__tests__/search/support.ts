import { buildMaps } from '@shunlu/mapmaker/build/buildMaps';
import type { Tags } from '@shunlu/mapmaker/osm/feature';
import { openMaps } from '@shunlu/mapmaker/packages/open';
import { loadDistricts } from '@shunlu/mapmaker/sources/districts';
import { toGrid } from '@shunlu/mapmaker/sources/projection';
import { writeOsmPbf, type PbfNode } from '../../../dev/maps/osmPbf';
import { scratchDir, type Files } from '../../../dev/maps/scratch';
import type { Atlas } from '../../format/regionMap';
import { movedBy, type LatLon } from '../../geo/point';
import { search } from '../../search/search';

// Search needs towns far apart, which is more than a drawing can show.

export const DAAN = { lat: 25.028, lon: 121.543 };
export const XINYI = { lat: 25.034, lon: 121.567 };
export const ZHONGZHENG = { lat: 25.042, lon: 121.518 };
export const BANQIAO = { lat: 25.012, lon: 121.46 };
export const JIAOXI = { lat: 24.825, lon: 121.772 };
export const QIANZHEN = { lat: 22.6, lon: 120.31 };
export const MAGONG = { lat: 23.572, lon: 119.58 };

export const east = (from: LatLon, metres: number) => movedBy(from, 90, metres);
export const north = (from: LatLon, metres: number) => movedBy(from, 0, metres);

export const COUNTY_HEADER = '省市縣市代碼,鄉鎮市區代碼,村里,鄰,街路段,地區,巷,弄,號,橫座標,縱座標';

/** `cells` are 村里,鄰,街路段,地區,巷,弄,號. */
export function countyRow(at: LatLon, cells: string): string {
  const code = loadDistricts('none').at(at)?.code ?? '';
  const { x, y } = toGrid(at.lon < 120 ? 3825 : 3826, at);
  return [code.slice(0, 5), code, cells, x.toFixed(3), y.toFixed(3)].join();
}

export const countyFile = (rows: string[]) => [COUNTY_HEADER, ...rows].join('\n');

export function attractionList(records: [at: LatLon, name: string, more?: object][]): string {
  const Attractions = records.map(([{ lat, lon }, name, more], at) => ({
    AttractionID: `A${at}`,
    AttractionName: name,
    Description: `${name}的介紹。`,
    PositionLat: lat,
    PositionLon: lon,
    ...more,
  }));
  return JSON.stringify({ UpdateTime: '2026-03-01T00:00:00+08:00', Attractions });
}

export interface World {
  roads?: [tags: Tags, ...points: LatLon[]][];
  places?: [at: LatLon, tags: Tags][];
  files?: Files;
}

export async function buildWorld({ roads, places = [], files }: World) {
  const nodes: PbfNode[] = places.map(([at, tags], index) => ({ id: index + 1, ...at, tags }));
  const nodeAt = (at: LatLon) =>
    nodes.find(({ lat, lon, tags }) => !tags && lat === at.lat && lon === at.lon)?.id ??
    nodes.push({ id: nodes.length + 1, ...at });
  const ways = (roads ?? [[{}, DAAN, east(DAAN, 500)]]).map(([tags, ...points], index) => ({
    id: index + 1,
    refs: points.map(nodeAt),
    tags: { highway: 'residential', ...tags },
  }));
  const extract = writeOsmPbf({ nodes, ways, date: '2026-01-05' });
  const sourcesDir = scratchDir({ 'osm/world.osm.pbf': extract, ...files });
  const outDir = scratchDir();
  const { rejected } = await buildMaps({
    sourcesDir,
    outDir,
    only: ['roads', 'addresses', 'places'],
  });
  return { atlas: openMaps(outDir), dir: outDir, rejected: rejected.flatMap(({ rows }) => rows) };
}

export function resultsFor(atlas: Atlas, query: string, near: LatLon = DAAN) {
  const answer = search(atlas, { query, near });
  if ('error' in answer) throw new Error(answer.error);
  return answer.results;
}
