import { z } from 'zod';
import { readJsonFile } from '../sources/json';
import { FREEWAY_BUREAU } from '../traffic/feeds';

const sourceSchema = z.object({
  /** Where it goes in the sources folder. */
  path: z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)+$/, 'expected a path such as osm/taiwan.osm.pbf'),
  /**
   * `dataset`: the address is an entry of data.gov.tw, whose link changes with each release.
   * `tiles`: it holds {z}, {x} and {y}, and the path is a folder.
   */
  kind: z.enum(['file', 'dataset', 'tiles']),
  url: z.url({ protocol: /^https?$/ }),
  /** No map can be built without it. */
  required: z.boolean().optional(),
  /** The least time before a second try, where the publisher asks for one. */
  retryGapMs: z.number().nonnegative().optional(),
});

export type Source = z.infer<typeof sourceSchema>;

const file = (path: string, url: string): Source => ({ path, kind: 'file', url });

const dataset = (path: string, id: number): Source => ({
  path,
  kind: 'dataset',
  url: `https://data.gov.tw/api/v2/rest/dataset/${id}`,
});

const freeway = (name: string): Source => ({
  ...file(`freeway/${name}`, FREEWAY_BUREAU.base + name),
  retryGapMs: 40_000,
});

const TERRAIN_MODELS = 'https://www.tgos.tw/MDE/VirtualDir_TC/Product';

/** Every public source, in the order in which they are fetched. */
export const PUBLIC_SOURCES: Source[] = [
  {
    ...file('osm/taiwan.osm.pbf', 'https://download.geofabrik.de/asia/taiwan-latest.osm.pbf'),
    required: true,
  },

  dataset('cameras/NPA_TD1.csv', 7320),
  dataset('cameras/ntpc_sections_126156.csv', 126156),

  file(
    'attractions/AttractionList.json',
    'https://media.taiwan.net.tw/XMLReleaseAll_public/v2.0/Zh_tw/Attraction-json.zip'
  ),

  freeway(FREEWAY_BUREAU.sections),
  freeway(FREEWAY_BUREAU.shapes),
  freeway(FREEWAY_BUREAU.live),
  dataset('freeway/etc-gantries-fares.csv', 21165),

  dataset('addresses/63-taipei.csv', 155472),
  dataset('addresses/64-kaohsiung.csv', 172400),
  dataset('addresses/65-new-taipei.csv', 168887),
  dataset('addresses/66-taichung.csv', 169806),
  dataset('addresses/67-tainan.csv', 120044),
  dataset('addresses/68-taoyuan.csv', 157689),
  dataset('addresses/10004-hsinchu-county.csv', 172380),
  dataset('addresses/10005-miaoli.csv', 176511),
  dataset('addresses/10007-changhua.csv', 170727),
  dataset('addresses/10010-chiayi-county.csv', 172873),
  dataset('addresses/10013-pingtung.csv', 170847),
  dataset('addresses/10014-taitung.csv', 165619),
  dataset('addresses/10015-hualien.csv', 175221),
  dataset('addresses/10016-penghu.csv', 170852),
  dataset('addresses/10018-hsinchu-city.csv', 157547),

  {
    path: 'terrain/terrain-rgb',
    kind: 'tiles',
    url: 'https://raw.githubusercontent.com/OsmHackTW/terrain-rgb/gh-pages/tiles/{z}/{x}/{y}.png',
  },
  file(
    'terrain/phDEM_20m_119.tif',
    `${TERRAIN_MODELS}/47910269-7315-4cd2-9101-7cdf524b47f5/不分幅_澎湖20MDEM(2025).zip`
  ),
];

/** An operator's own table: a JSON list of sources, for a mirror or a link that has moved. */
export function readSourceTable(tableFile: string): Source[] {
  return readJsonFile(tableFile, z.array(sourceSchema), 'a list of sources');
}
