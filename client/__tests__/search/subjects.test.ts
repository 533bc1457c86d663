import { subjectOf } from '@/modules/search/illustrations/subjects';

test.each([
  ['十分瀑布', 'nature', 'Waterfall'],
  ['鯉魚潭(花蓮)', 'nature', 'Lake'],
  ['合歡山', 'nature', 'Mountains'],
  ['萬金天主堂', 'worship', 'Church'],
  ['澎湖天后宮', 'heritage', 'Temple'],
  ['臺北故宮', 'museum', 'Gallery'],
  ['三峽老街', 'market', 'OldStreet'],
  ['勝興車站', 'station', 'Signpost'],
])('%s (%s) is drawn as a %s', (name, category, subject) => {
  expect(subjectOf({ name, category }).name).toBe(subject);
});
