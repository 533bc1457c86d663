import { describe, expect, it } from 'vitest';
import { distanceM } from '../../geo/point';
import { DAAN, JIAOXI, MAGONG, QIANZHEN, east, north, resultsFor } from './support';
import { towns } from './towns';

const { atlas } = await towns();
const first = (query: string) => resultsFor(atlas, query)[0];
const names = (query: string) => resultsFor(atlas, query).map(({ name }) => name);

describe('an address as people type it', () => {
  it.each([
    '臺北市大安區和平東路二段8之1號',
    '台北市大安區和平東路二段8之1號',
    '和平東路2段8之1號',
    '和平東路二段8-1號',
    '和平東路二段8號之1',
    '和平東路二段８－１號',
    '和平東路二段八之一號',
    '和平東路二段8-1',
    '106台北市大安區龍淵里5鄰和平東路二段8之1號12樓之3',
    '106-43 台灣 台北市 大安區 和平東路 2 段 8-1 號 5F',
    '台北市106大安區和平東路二段8號之15樓',
    '北市大安和平東路二段8之1號(後門)',
    '台北市大安區台北市大安區和平東路二段8之1號',
    '台北市大安区和平东路二段8之1号',
    '王小明 地址：台北市大安區和平東路二段8之1號',
    '台北市大安區和平冬路二段8之1號',
    'ㄏㄆㄉㄌ2段8-1',
    '和平東路二段8-1ㄏㄠ',
    '台北市大安區臺大科學園區和平東路二段8之1號',
    'No. 8-1號, 和平東路二段大安區台北市 106',
    'No. 8號之1, 和平東路二段, 大安區, 台北市, 台灣 106',
    "No. 8-1號3樓, Section 2, Heping E Rd, Da'an District, Taipei City, 106",
    "3F., No. 8-1, Sec. 2, Heping E. Rd., Da'an Dist., Taipei City 106, Taiwan (R.O.C.)",
  ])('finds %s', (query) => {
    const door = first(query);
    expect(door).toMatchObject({ address: '臺北市大安區和平東路二段8之1號', approximate: false });
    expect(distanceM(door, east(DAAN, 20))).toBeLessThan(1);
  });

  it('gives the parts of the address, and the road for the route to end on', () => {
    expect(first('和平東路二段118巷2弄6號')).toMatchObject({
      category: 'address',
      roadName: '和平東路二段118巷2弄',
      door: {
        city: '臺北市',
        district: '大安區',
        road: '和平東路二段',
        lane: '118巷',
        alley: '2弄',
        number: '6號',
      },
    });
    expect(first('仁心路博愛巷1弄2號').door).toMatchObject({
      road: '仁心路',
      lane: '博愛巷',
      alley: '1弄',
    });
  });

  it('gives the hamlet, marked approximate, where none of its doors has the number', () => {
    expect(first('澎湖縣馬公市後窟潭76號')).toMatchObject({ name: '後窟潭', approximate: true });
  });

  it('gives no other county’s door for a road that the typed county lacks', () => {
    expect(names('桃園市 永安里 和平東路二段 8號')).toEqual([]);
  });

  it('lists a door once, however many floors it has', () => {
    expect(names('和平東路二段8號')).toEqual(['和平東路二段8號']);
  });

  it.each([
    ['三民路3號', '三民路3號'],
    ['中山二路2號', '中山二路2號'],
    ['中山2路2號', '中山二路2號'],
    ['中山路一○○號', '中山路100號'],
    ['八德路四段', '八德路四段'],
    ['八德路4段4號', '八德路四段4號'],
  ])('keeps the numerals that belong to the name in %s', (query, name) => {
    expect(first(query)).toMatchObject({ name, approximate: false });
  });

  it('does not take the start of a road for its district', () => {
    expect(first('大安路一段5號').address).toBe('臺北市大安區大安路一段5號');
  });

  it('knows the old names of counties and towns', () => {
    expect(resultsFor(atlas, '台北縣板橋市中山路100號', QIANZHEN)).toMatchObject([
      { address: '新北市板橋區中山路100號' },
    ]);
  });

  it('finds a door that was put in the wrong district of its city', () => {
    expect(first('台北市大安區信義路五段7號').address).toBe('臺北市信義區信義路五段7號');
  });

  it('lists the towns that have an address, nearest first', () => {
    const districts = (near: typeof DAAN) =>
      resultsFor(atlas, '中山路100號', near).map(({ door }) => door?.district);
    expect(districts(DAAN)).toEqual(['板橋區', '礁溪鄉', '前鎮區']);
    expect(districts(QIANZHEN)).toEqual(['前鎮區', '礁溪鄉', '板橋區']);
  });

  it('tries each section when none is given', () => {
    expect(names('和平東路8號')).toEqual(['和平東路二段8號', '和平東路三段8號']);
  });

  it('finds a temporary number with or without its 臨', () => {
    expect([first('和平東路二段臨20號').name, first('和平東路二段20號').name]).toEqual([
      '和平東路二段臨20號',
      '和平東路二段臨20號',
    ]);
  });
});

describe('a rural address', () => {
  it('has a hamlet for its road', () => {
    expect(first('礁溪鄉淇武蘭12號').address).toBe('宜蘭縣礁溪鄉二龍村淇武蘭12號');
  });

  it('tells doors of one number apart by their 鄰', () => {
    expect(names('馬公市西衛里9號').sort()).toEqual(['西衛里12鄰9號', '西衛里3鄰9號']);
    expect(distanceM(first('馬公市西衛里3鄰9號'), MAGONG)).toBeLessThan(1);
    expect(distanceM(first('馬公市西衛村12鄰9號'), north(MAGONG, 500))).toBeLessThan(1);
  });

  it.each(['馬公市後窟潭9號', '馬公市西衛里後窟潭9號'])(
    'uses the map for the hamlet in %s',
    (query) => {
      expect(resultsFor(atlas, query, north(MAGONG, -900))[0].name).toBe('西衛里12鄰9號');
    }
  );
});

describe('a number that the map lacks', () => {
  it('gives its neighbour on the same side, marked approximate', () => {
    expect(first('和平東路二段14號')).toMatchObject({
      name: '和平東路二段16號',
      approximate: true,
    });
    expect(first('和平東路二段8之2號')).toMatchObject({
      name: '和平東路二段8之1號',
      approximate: true,
    });
  });

  it('gives the door beside the mouth of a missing lane', () => {
    expect(first('和平東路二段15巷3號')).toMatchObject({
      name: '和平東路二段13號',
      approximate: true,
    });
  });

  it('goes by the numbers of the lanes on a road with no doors', () => {
    const mouth = first('礁溪鄉礁溪路五段110號');
    expect(mouth).toMatchObject({ name: '礁溪路五段108巷口', approximate: true });
    expect(distanceM(mouth, east(JIAOXI, 200))).toBeLessThan(2);
    expect(first('礁溪路五段108巷3號')).toMatchObject({
      name: '礁溪路五段108巷',
      approximate: true,
    });
  });

  it('keeps to the district and the road that were typed', () => {
    expect(first('板橋區中山路102號')).toMatchObject({
      address: '新北市板橋區中山路100號',
      approximate: true,
    });
  });
});

describe('a part of an address', () => {
  it('leads from the city to the door, one completion at a time', () => {
    let text = '台北市';
    for (const next of ['大安區', '和平東路二段', '和平東路二段118巷', '和平東路二段118巷2弄']) {
      text = resultsFor(atlas, text).find(({ name }) => name === next)?.completion ?? '';
    }
    expect(text).toBe('臺北市大安區和平東路二段118巷2弄');
    expect(names(text)).toEqual(['和平東路二段118巷2弄', '和平東路二段118巷2弄6號']);
  });

  it('offers the sections of a road, and the roads that begin so', () => {
    expect(names('和平東路')).toEqual(['和平東路二段', '和平東路三段']);
    expect(names('106台北市大安區和')).toEqual(['和平東路二段', '和平東路三段']);
  });

  it('reads last digits as the start of a section or a lane', () => {
    expect(first('和平東路3').name).toBe('和平東路三段');
    expect(first('和平東路二段11').name).toBe('和平東路二段118巷');
  });
});
