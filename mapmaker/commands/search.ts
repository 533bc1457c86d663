import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import type { LatLon } from '@shunlu/engine/geo/point';
import { pointSchema } from '@shunlu/engine/geo/pointSchema';
import { formatCoordinates, parseCoordinates } from '@shunlu/engine/search/coordinates';
import { MAX_QUERY_LENGTH, openSearch, search } from '@shunlu/engine/search/search';
import type { SearchResult } from '@shunlu/engine/search/types';
import { runToEnd } from '@shunlu/engine/work/job';
import { openMaps } from '../packages/open';
import { runBatch, timed } from './batch';
import { explain } from './explain';

const TOO_LONG = `the text is over ${MAX_QUERY_LENGTH} characters`;

const isShortEnough = (query: string) =>
  query.length <= MAX_QUERY_LENGTH || parseCoordinates(query) !== undefined;

const requestSchema = z.object({
  query: z.string().refine(isShortEnough, TOO_LONG),
  near: pointSchema.nullish(),
});

function parseNear(text: string): LatLon {
  const point = parseCoordinates(text);
  if (!point) throw new InvalidArgumentError('Write it like 25.0478,121.517.');
  return point;
}

function print(result: SearchResult, at: number): void {
  const { name, category, distanceM, approximate, address } = result;
  const distance = distanceM !== undefined && `${(distanceM / 1000).toFixed(1)} km`;
  const notes = [category, distance, approximate && 'approximate'].filter(Boolean);
  console.log(`${String(at + 1).padStart(2)}. ${name}  (${notes.join(', ')})`);
  console.log(`    ${address}  ${formatCoordinates(result)}`);
}

export function define(command: Command): void {
  command
    .argument('<maps>', 'a folder of map packages')
    .argument('[text...]', 'an address, a name, Zhuyin or pinyin initials, or coordinates')
    .option('--near <lat,lon>', 'where the driver is', parseNear)
    .option('--batch', 'answer one JSON request a line from standard input')
    .action(async (mapsDir: string, words: string[], options: { near?: LatLon; batch?: true }) => {
      const atlas = openMaps(mapsDir);
      runToEnd(openSearch(atlas));
      if (options.batch) {
        return runBatch(requestSchema, ({ query, near }) =>
          timed(() => search(atlas, { query, near: near ?? options.near }))
        );
      }
      const query = words.join(' ');
      if (!query) throw new Error('give the TEXT to search for, or --batch');
      if (!isShortEnough(query)) throw new Error(TOO_LONG);

      const answer = search(atlas, { query, near: options.near });
      if ('error' in answer) throw new Error(explain(answer));
      if (answer.results.length === 0) console.log('Nothing found.');
      answer.results.forEach(print);
    });
}
