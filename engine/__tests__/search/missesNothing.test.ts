import { expect, it } from 'vitest';
import { seededRandom } from '../../../dev/random';
import { movedBy } from '../../geo/point';
import { allWords } from '../../search/names/matchers';
import { patternsOf } from '../../search/names/patterns';
import { runsBetween } from '../../search/names/postings';
import { Shortlist } from '../../search/names/shortlist';
import { placesOf } from '../../search/places';
import { DAAN, buildWorld } from './support';

const random = seededRandom(1);
const pick = (choices) => choices[Math.floor(random() * choices.length)];
const textOf = (pieces: string, least: number, most: number) =>
  Array.from({ length: least + random() * (most - least + 1) }, () => pick(pieces.split(' '))).join(
    ''
  );

const KINDS = [{ shop: 'books' }, { shop: 'books', wikidata: 'Q1' }, { tourism: 'hotel' }];
const { atlas } = await buildWorld({
  places: Array.from({ length: 800 }, () => [
    movedBy(DAAN, random() * 360, random() * 9000),
    { ...pick(KINDS), name: textOf('山 水 長 重 大 安 sa', 1, 5) },
  ]),
});
const places = placesOf(atlas[0]);

it('lists the very places that scoring every entry would, whatever the index skips', () => {
  let listed = 0;
  for (let round = 0; round < 300; round++) {
    const word = () => textOf('山 水 长 大 安 s c z a ㄕ ㄔ ㄉ shan', 2, 4);
    const words = round % 4 ? [word()] : [word(), pick(['山', 's', word()])];
    const matcher = allWords(words.map(patternsOf));
    const everyEntry = {
      ...matcher,
      wholeOutlines: -1,
      candidates: () => runsBetween(places, [[0, places.count]]),
    };
    const best = (used, size: number) => {
      const list = new Shortlist([places], size);
      list.gather(used, { origin: DAAN, trust: 1 });
      return list.ranked.slice(0, 5).map(({ score }) => score);
    };
    const expected = best(everyEntry, places.count);
    expect(best(matcher, 5), words.join(' ')).toEqual(expected);
    listed += expected.length;
  }
  expect(listed).toBeGreaterThan(800);
});
