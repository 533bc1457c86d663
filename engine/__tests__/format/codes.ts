import { hash } from 'node:crypto';
import { CHUNK_BYTES, FORMAT_VERSION } from '../../format/header';
import { packBoxTree } from '../../graph/boxTree';
import { EDGES_PER_BLOCK } from '../../graph/layout';
import { NodeFlag, RoadClass, RoadFlag } from '../../graph/types';
import { PLACES_PER_COURSE } from '../../junctions/section';
import { SETTINGS } from '../../junctions/types';
import { COMPASS } from '../../maneuvers/types';
import { MEASURES, METRICS } from '../../routing/costs';
import { BLOCK_BITS, DOWN, UP } from '../../routing/hierarchy';
import { addressKey } from '../../search/addresses/spelling';
import { blankDoor, packStreet } from '../../search/addresses/streetRecord';
import { cellOf, toSpot } from '../../search/addresses/streets';
import { DESCRIPTIONS_PER_BLOCK } from '../../search/guide';
import { hashGram, outlineBit } from '../../search/names/grams';
import { PlaceFlag } from '../../search/places';
import { fold } from '../../search/text/fold';
import { SYLLABLES } from '../../search/text/syllables';
import { PLACE_CATEGORIES } from '../../search/types';
import { TERRAIN, TILES } from '../../tiles/schema';

const spot = toSpot({ lat: 25.03367, lon: 121.5648 });
const door = { ...blankDoor({ ...spot, village: 3 }), number: 7 };
const doors = [door, { ...door, number: 8, sub: 1, mark: '臨', neighbourhood: 2, x: spot.x + 90 }];

/** What a package's numbers mean, and samples of how its keys and records are made. */
export const CODES = {
  package: { FORMAT_VERSION, CHUNK_BYTES },
  roads: { RoadClass, RoadFlag, NodeFlag, EDGES_PER_BLOCK },
  boxTree: packBoxTree([25_033_000, 121_564_000, 25_034_000, 121_566_000]).join(),
  hierarchy: { measures: MEASURES.join(), metrics: METRICS.join(), UP, DOWN, BLOCK_BITS },
  junctions: { settings: SETTINGS.join(), compass: COMPASS.join(), PLACES_PER_COURSE },
  addresses: {
    key: addressKey('臺灣大道二段'),
    cell: cellOf(spot),
    record: Buffer.from(packStreet([{ name: '27巷3弄', doors }], spot)).toString('hex'),
  },
  places: {
    categories: PLACE_CATEGORIES.join(),
    PlaceFlag,
    folded: fold('臺北１０１ Mall'),
    gram: hashGram(0x53f0, 0x5317),
    outline: outlineBit(2, 0x53f0),
    syllables: hash('sha256', SYLLABLES.map(({ pinyin }) => pinyin).join()),
    DESCRIPTIONS_PER_BLOCK,
  },
  tiles: { TILES, TERRAIN },
};
