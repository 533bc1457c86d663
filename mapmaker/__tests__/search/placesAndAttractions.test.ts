import { distanceM } from '@shunlu/engine/geo/point';
import { detailsOf, listAttractions } from '@shunlu/engine/search/guide';
import { allPlaces } from '@shunlu/engine/search/places';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  DAAN,
  attractionList,
  buildWorld,
  east,
  north,
  resultsFor,
  type World,
} from '../../../engine/__tests__/search/support';
import { withoutPhoneNumbers } from '../../text/phoneNumbers';

async function destinations(world: World) {
  const { atlas } = await buildWorld(world);
  return [...allPlaces(atlas[0])].filter(({ category }) => category !== 'town');
}

describe('places', () => {
  it('keeps what a driver would go to, in a driver’s categories', async () => {
    const tagged = [
      { amenity: 'fuel' },
      { amenity: 'fast_food', name: '摩斯漢堡', branch: '和平店' },
      { railway: 'station', station: 'subway', name: '科技大樓' },
      { building: 'yes', name: '大安區公所' },
      { amenity: 'bench', name: '愛心椅' },
      { amenity: 'waste_basket' },
      { amenity: 'parking', name: '公園機車停車場' },
      { amenity: 'parking', access: 'private' },
      { highway: 'bus_stop', name: '復興南路口' },
      { tourism: 'information', name: '導覽圖' },
      { building: 'yes', name: 'A棟' },
    ];
    const kept = await destinations({
      places: tagged.map((tags, at) => [east(DAAN, at * 50), tags]),
    });
    expect(kept.map(({ name, category, address }) => [name, category, address])).toEqual([
      ['加油站', 'fuel', '臺北市大安區'],
      ['捷運科技大樓站', 'metro', '臺北市大安區'],
      ['摩斯漢堡 和平店', 'restaurant', '臺北市大安區'],
      ['大安區公所', 'government', '臺北市大安區'],
    ]);
  });

  it('lists a place once though it is mapped twice, and two branches as two', async () => {
    const kept = await destinations({
      places: [
        [DAAN, { amenity: 'hospital', name: '仁愛醫院' }],
        [east(DAAN, 60), { building: 'yes', name: '仁愛醫院' }],
        [north(DAAN, 200), { shop: 'convenience', name: '全家' }],
        [north(DAAN, 210), { shop: 'convenience', name: 'FamilyMart' }],
        [north(DAAN, 300), { shop: 'convenience', name: '全家' }],
      ],
    });
    expect(kept.map(({ name }) => name)).toEqual(['全家', '全家', '仁愛醫院']);
  });

  it.each([
    [{ railway: 'station', name: '臺北' }, { station: 'subway', name: '台北車站' }, '臺北車站'],
    [
      { tourism: 'zoo', name: '臺北市立兒童樂園' },
      { tourism: 'zoo', name: '台北兒童樂園' },
      '臺北市立兒童樂園',
    ],
    [
      { aeroway: 'aerodrome', name: '大安國際機場' },
      { building: 'yes', name: '臺北航空站' },
      '大安國際機場',
    ],
    [
      { amenity: 'place_of_worship', name: '行天宮' },
      { amenity: 'bus_station', name: '行天宮' },
      '行天宮',
    ],
  ])('lists %o and %o as one', async (first, second, name) => {
    const kept = await destinations({
      places: [
        [DAAN, first],
        [east(DAAN, 80), second],
      ],
    });
    expect(kept).toMatchObject([{ name }]);
    expect(kept[0].category).not.toBe('busStation');
  });

  it('tells a high-speed station from the city’s other one', async () => {
    const kept = await destinations({
      places: [
        [
          { lat: 24.1121, lon: 120.616 },
          { railway: 'station', name: '台中' },
        ],
        [
          { lat: 24.1372, lon: 120.6867 },
          { railway: 'station', name: '臺中' },
        ],
      ],
    });
    expect(kept.map(({ name }) => name)).toEqual(['臺中車站', '高鐵台中站']);
  });
});

describe('attractions', () => {
  it('merges one with its twin on the map, but not with the car park named after it', async () => {
    const kept = await destinations({
      places: [
        [DAAN, { amenity: 'place_of_worship', name: '奉天宮' }],
        [east(DAAN, 40), { amenity: 'parking', name: '松山奉天宮' }],
      ],
      files: {
        'attractions/list.json': attractionList([
          [
            north(DAAN, 90),
            '松山奉天宮',
            { PostalAddress: { StreetAddress: '臺北市106大安區福德街221巷12號' } },
          ],
        ]),
      },
    });
    expect(kept).toMatchObject([
      { category: 'parking' },
      {
        name: '松山奉天宮',
        category: 'worship',
        isAttraction: true,
        address: '臺北市大安區福德街221巷12號',
        roadName: '福德街221巷',
      },
    ]);
    expect(distanceM(kept[1], DAAN)).toBeLessThan(1);
  });

  it('gives a waterfall the description of the park around it', async () => {
    const { atlas } = await buildWorld({
      places: [[DAAN, { waterway: 'waterfall', name: '十分瀑布' }]],
      files: { 'attractions/list.json': attractionList([[east(DAAN, 300), '十分瀑布公園']]) },
    });
    expect(resultsFor(atlas, '十分瀑布')).toMatchObject([{ isAttraction: true }]);
  });

  it('tidies a listed name, and finds a listed airport’s twin under any name', async () => {
    const kept = await destinations({
      places: [[DAAN, { aeroway: 'aerodrome', name: '清泉崗機場' }]],
      files: {
        'attractions/list.json': attractionList([
          [east(DAAN, 2500), '大安國際機場'],
          [DAAN, '<b>臨江夜市</b>_臨江商圈'],
        ]),
      },
    });
    expect(kept).toMatchObject([
      { name: '清泉崗機場', isAttraction: true },
      { name: '臨江夜市(臨江商圈)' },
    ]);
  });

  it('keeps the bytes of its descriptions when the map around them changes', async () => {
    const files = {
      'attractions/list.json': attractionList([
        [DAAN, '甲園'],
        [east(DAAN, 900), '乙園'],
      ]),
    };
    const { atlas: before } = await buildWorld({ files });
    const { atlas } = await buildWorld({
      files,
      places: [[DAAN, { tourism: 'museum', name: '甲園' }]],
    });
    const [old, now] = [before, atlas].map(
      ([{ header }]) => header.sections.find(({ name }) => name === 'guide')!.sha256
    );
    expect(now).toBe(old);
    expect(detailsOf(atlas, resultsFor(atlas, '甲園')[0].id).description).toBe('甲園的介紹。');
  });

  it('leaves out and reports the closed, the misplaced and the malformed', async () => {
    const list = attractionList([
      [DAAN, '甲園'],
      [DAAN, '乙園', { ServiceStatus: 0 }],
      [{ lat: 0, lon: 0 }, '丙園'],
      [DAAN, '丁園', { AttractionName: null }],
    ]);
    const { atlas, rejected } = await buildWorld({
      files: { 'attractions/list.json': `\ufeff${list}` },
    });
    expect(atlas[0].header.counts.attractions).toBe(1);
    expect(rejected.map(({ reason }) => reason)).toEqual([
      'record 2: 乙園 is closed for good',
      'record 3: 丙園 is outside the coverage',
      'record 4: AttractionName is missing or wrong',
    ]);
  });

  it('stops at a list that is cut off, and names it', async () => {
    const files = { 'attractions/list.json': attractionList([[DAAN, '甲園']]).slice(0, -9) };
    await expect(buildWorld({ files })).rejects.toThrow(/list\.json: not a list of attractions/);
  });

  it('resizes a credited photo, and reports one that has no credit or is no picture', async () => {
    const create = { width: 1600, height: 1200, channels: 3, background: 'teal' } as const;
    const picture = await sharp({ create }).jpeg().toBuffer();
    const { atlas, rejected } = await buildWorld({
      files: {
        'attractions/list.json': attractionList(
          ['甲園', '乙園', '丙園'].map((name) => [DAAN, name])
        ),
        'photos/A0.jpg': picture,
        'photos/A1.jpg': picture,
        'photos/A2.png': 'not found',
        'photos/credits.json': JSON.stringify({ A0: '交通部觀光署', A2: '交通部觀光署' }),
      },
    });
    const { photo } = detailsOf(atlas, resultsFor(atlas, '甲園')[0].id);
    expect(photo).toMatchObject({ mimeType: 'image/webp', credit: '交通部觀光署' });
    expect(await sharp(photo?.bytes).metadata()).toMatchObject({ format: 'webp', width: 720 });
    expect(detailsOf(atlas, resultsFor(atlas, '乙園')[0].id).photo).toBeUndefined();
    expect(rejected.map(({ reason }) => reason).sort()).toEqual([
      'credits.json has no credit for it',
      'not a readable picture',
    ]);
  });
});

describe('phone numbers', () => {
  it('never enter a package, in a name or a description', async () => {
    const Description =
      '<p>百年老厝&hellip;</p>預約電話：(02)2345-6789。網址：https://example.tw/?id=1';
    const { atlas } = await buildWorld({
      places: [
        [DAAN, { tourism: 'guest_house', name: '好客民宿 0912-345-678', phone: '02 2345 6789' }],
      ],
      files: { 'attractions/list.json': attractionList([[DAAN, '林家古厝', { Description }]]) },
    });
    expect(resultsFor(atlas, '好客')[0].name).toBe('好客民宿');
    expect(resultsFor(atlas, '345')).toEqual([]);
    const [sight] = listAttractions(atlas, { limit: 1 });
    expect(detailsOf(atlas, sight.id).description).toBe('百年老厝…');
  });

  it.each([
    '04725-0057',
    '電　　話：（05）2539991',
    '+886-82-325628　分機82',
    '886-2-24952818、886-2-24952919',
    '0836-25138',
    '預約電話：998-2988',
    'TEL: 04-2386 0417',
    '０９３９０５７６００',
    '0800-011765',
    '04-22289111-25409',
    '07-6893118或6895123',
  ])('removes %s', (number) => expect(withoutPhoneNumbers(`前${number}後`)).toBe('前後'));

  it.each([
    '（1907-1999）',
    '海拔1000-1200公尺',
    '2007-09-27',
    '08:30-17:00',
    '09.00-17.00',
    '約10,000,000元',
  ])('leaves %s', (text) => expect(withoutPhoneNumbers(text)).toBe(text));
});
