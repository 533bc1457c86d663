import type { LatLon } from '../../geo/point';
import {
  BANQIAO,
  DAAN,
  JIAOXI,
  MAGONG,
  QIANZHEN,
  XINYI,
  ZHONGZHENG,
  attractionList,
  buildWorld,
  countyFile,
  countyRow,
  east,
  north,
  type World,
} from './support';

const DOORS: [LatLon, string][] = [
  [DAAN, '龍淵里,005,和平東路二段,,,,８號'],
  [DAAN, '龍淵里,005,和平東路二段,,,,８號二樓'],
  [east(DAAN, 3), '龍淵里,006,和平東路二段,,,,８號三樓之１'],
  [east(DAAN, 20), '龍淵里,005,和平東路二段,,,,８之１號'],
  [east(DAAN, 60), '龍淵里,005,和平東路二段,,,,１６號'],
  [north(DAAN, 30), '龍淵里,005,和平東路二段,,,,１３號'],
  [east(DAAN, 90), '龍淵里,005,和平東路二段,,,,臨２０號'],
  [east(DAAN, 300), '龍淵里,007,和平東路二段,,１１８巷,,１號'],
  [east(DAAN, 320), '龍淵里,007,和平東路二段,,１１８巷,２弄,６號'],
  [east(DAAN, 400), '龍淵里,008,和平東路三段,,,,８號'],
  [north(DAAN, 400), '民炤里,001,大安路一段,,,,５號'],
  [north(XINYI, 300), '西村里,001,八德路四段,,,,４號'],
  [north(XINYI, 500), '西村里,001,三民路,,,,３號'],
  [XINYI, '西村里,008,信義路五段,,,,７號'],
  [BANQIAO, '留侯里,001,中山路,,,,１００號'],
  [north(BANQIAO, 700), '留侯里,001,中山路一段,,,,１０２號'],
  [QIANZHEN, '竹東里,001,中山路,,,,１００號'],
  [north(QIANZHEN, 200), '竹東里,001,中山二路,,,,２號'],
  [north(QIANZHEN, 300), '竹東里,001,仁心路,,博愛巷,１弄,２號'],
  [north(JIAOXI, 100), '大忠村,001,中山路,,,,１００號'],
  [north(JIAOXI, -600), '二龍村,002,,淇武蘭,,,１２號'],
  [MAGONG, '西衛里,003,,,,,９號'],
  [north(MAGONG, 500), '西衛里,012,,,,,９號'],
];

const street = (name: string, from: LatLon): NonNullable<World['roads']>[number] => [
  { name },
  from,
  east(from, 200),
  east(from, 400),
];

const WORLD: World = {
  roads: [
    street('和平東路二段', north(DAAN, 15)),
    street('信義路五段', north(XINYI, -30)),
    street('重慶南路一段', north(ZHONGZHENG, -200)),
    street('厦門街', north(ZHONGZHENG, -400)),
    street('新民街', north(BANQIAO, -300)),
    street('長安東路一段', north(ZHONGZHENG, -600)),
    street('礁溪路五段', JIAOXI),
    [{ name: '礁溪路五段108巷' }, east(JIAOXI, 200), north(east(JIAOXI, 200), -200)],
    street('曾文路', QIANZHEN),
    street('光復路', north(MAGONG, 20)),
  ],
  places: [
    [ZHONGZHENG, { railway: 'station', name: '臺北', 'name:en': 'Taipei Main Station' }],
    [east(ZHONGZHENG, 200), { amenity: 'parking', name: '臺北車站東側停車場' }],
    [XINYI, { tourism: 'attraction', name: '台北101' }],
    [east(XINYI, -90), { shop: 'gift', name: '台北101紀念品店' }],
    [north(XINYI, 150), { amenity: 'parking', name: '府前廣場停車場' }],
    [north(DAAN, -900), { amenity: 'university', name: '國立臺灣大學' }],
    [north(DAAN, -100), { shop: 'books', name: '台大書局' }],
    [north(DAAN, 200), { leisure: 'park', name: '大安森林公園', 'name:en': 'Daan Forest Park' }],
    [east(DAAN, 150), { shop: 'convenience', name: '7-Eleven' }],
    [east(DAAN, 250), { shop: 'convenience', name: '全家便利商店' }],
    [north(DAAN, 250), { amenity: 'restaurant', name: '礁溪蔥油餅' }],
    [north(DAAN, 300), { shop: 'beverages', name: '冬瓜茶' }],
    [north(DAAN, 600), { amenity: 'fuel', name: '台灣中油' }],
    [north(DAAN, 50), { amenity: 'parking' }],
    [north(DAAN, 700), { amenity: 'marketplace', name: '臨江街觀光夜市' }],
    [north(BANQIAO, 100), { amenity: 'fuel', name: '板橋加油站' }],
    [north(JIAOXI, 60), { place: 'town', name: '礁溪鄉' }],
    [east(JIAOXI, 100), { shop: 'convenience', name: 'FamilyMart' }],
    [north(MAGONG, 450), { place: 'hamlet', name: '後窟潭' }],
  ],
  files: {
    'addresses/towns.csv': countyFile(DOORS.map(([at, cells]) => countyRow(at, cells))),
    'attractions/list.json': attractionList([
      [north(XINYI, 80), '台北101'],
      [north(JIAOXI, 400), '礁溪溫泉公園', { AttractionClasses: [10] }],
      [east(JIAOXI, -900), '五峰旗瀑布'],
      [east(MAGONG, 300), '澎湖天后宮'],
    ]),
  },
};

let built: ReturnType<typeof buildWorld> | undefined;

/** A few streets and places in Taipei, Banqiao, Jiaoxi, Kaohsiung and Penghu. */
export const towns = () => (built ??= buildWorld(WORLD));
