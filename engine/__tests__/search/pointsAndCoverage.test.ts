import { describe, expect, it } from 'vitest';
import { parseCoordinates } from '../../search/coordinates';
import { placeAt } from '../../search/placeAt';
import { search } from '../../search/search';
import { DAAN, JIAOXI, MAGONG, east, north, resultsFor } from './support';
import { towns } from './towns';

const { atlas } = await towns();
const mainIsland = atlas.slice(0, 1);

describe('coordinates', () => {
  it.each([
    '25.0425, 121.565',
    '121.565,25.0425',
    '25.0425 121.565',
    '（２５.０４２５，１２１.５６５）',
    'N25.0425 E121.565',
    '25.0425°N, 121.565°E',
    `25°02'33"N 121°33'54"E`,
    '121°33′54″E, 25°2′33″N',
    '25 02 33 N 121 33 54 E',
    `N 25° 2.55' E 121° 33.9'`,
    '北緯25度2分33秒 東經121度33分54秒',
    'geo:25.0425,121.565',
    'https://maps.example/@25.0425,121.565,17z',
    `https://maps.example/place/${'%E5%8F%B0'.repeat(50)}/@25.03,121.54,14z/data=!3d25.0425!4d121.565`,
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(25.0425, 6),
      lon: expect.closeTo(121.565, 6),
    });
  });

  it.each(['7-11', '7 11', '101', '85度C', '1.5', '25.04', '8-1', '200.1, 300.2', `25°61'N 121°E`])(
    'leaves %s to be a name',
    (text) => expect(parseCoordinates(text)).toBeUndefined()
  );

  it('gives the point itself, with the address there', () => {
    expect(resultsFor(atlas, '25.028, 121.543')).toMatchObject([
      { ...DAAN, category: 'coordinates', address: '臺北市大安區和平東路二段8號' },
    ]);
  });

  it.each([
    ['Xiamen', '24.4798, 118.0894'],
    ['Tokyo', '35.68 139.76'],
    ['Sydney', '-33.86, 151.21'],
  ])('says that %s is outside the coverage', (_, query) => {
    expect(search(atlas, { query })).toEqual({ error: 'outside-coverage' });
  });
});

describe('a region that is not installed', () => {
  it.each(['23.572, 119.58', '澎湖縣馬公市西衛里9號', '馬公'])('is offered for %s', (query) => {
    expect(search(mainIsland, { query })).toEqual({
      error: 'region-not-installed',
      region: 'penghu',
    });
  });

  it('is offered for a long press', () => {
    expect(placeAt(mainIsland, MAGONG)).toEqual({
      error: 'region-not-installed',
      region: 'penghu',
    });
  });
});

describe('a long press', () => {
  it('stays where it was, and takes the nearest address', () => {
    const pressed = east(DAAN, 52);
    expect(placeAt(atlas, pressed)).toMatchObject({ ...pressed, name: '和平東路二段16號' });
  });

  it('takes the road where there is no door, and the district where there is no road', () => {
    expect(placeAt(atlas, north(east(JIAOXI, 380), 20))).toMatchObject({
      address: '宜蘭縣礁溪鄉礁溪路五段',
    });
    expect(placeAt(atlas, east(JIAOXI, 1500))).toMatchObject({
      category: 'coordinates',
      address: '宜蘭縣礁溪鄉',
    });
  });
});
