import { expect, it } from 'vitest';
import { detailsOf, guideCounties, listAttractions } from '../../search/guide';
import { placeId } from '../../search/ranking';
import { JIAOXI, XINYI, north, resultsFor } from './support';
import { towns } from './towns';

const { atlas } = await towns();
const listed = (request: Parameters<typeof listAttractions>[1]) =>
  listAttractions(atlas, request).map(({ name }) => name);

it('counts the attractions of each county', () => {
  expect(guideCounties(atlas)).toEqual([
    { name: { zh: '臺北市', en: 'Taipei City' }, count: 1 },
    { name: { zh: '宜蘭縣', en: 'Yilan County' }, count: 2 },
    { name: { zh: '澎湖縣', en: 'Penghu County' }, count: 1 },
  ]);
});

it('lists by county, by category and by what is near', () => {
  expect(listed({ county: '宜蘭縣', limit: 9 }).sort()).toEqual(['五峰旗瀑布', '礁溪溫泉公園']);
  expect(listed({ category: 'worship', limit: 9 })).toEqual(['澎湖天后宮']);
  expect(listed({ county: '宜蘭縣', category: 'hotSpring', limit: 9 })).toEqual(['礁溪溫泉公園']);
  expect(listed({ near: JIAOXI, limit: 3 })).not.toContain('澎湖天后宮');
});

it('gives the description and the English name', () => {
  const [tower] = resultsFor(atlas, '台北101');
  expect(tower.isAttraction).toBe(true);
  expect(detailsOf(atlas, tower.id)).toEqual({
    nameEn: 'Taipei 101',
    description: '台北101的介紹。',
  });
});

it('knows a place that an update has moved a little, and no other', () => {
  expect(detailsOf(atlas, placeId(north(XINYI, 40), '台北101')).description).toBeDefined();
  expect(detailsOf(atlas, placeId(JIAOXI, '台北101'))).toEqual({});
  expect(detailsOf(atlas, 'a saved place’s own id')).toEqual({});
});
