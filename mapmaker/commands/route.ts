import { InvalidArgumentError, Option, type Command } from 'commander';
import { z, type ZodType } from 'zod';
import type { Atlas } from '@shunlu/engine/format/regionMap';
import { pointSchema } from '@shunlu/engine/geo/pointSchema';
import { createRouter } from '@shunlu/engine/routing/router';
import { ROUTE_KINDS, type Route, type RouteKind } from '@shunlu/engine/routing/types';
import type { Place } from '@shunlu/engine/search/types';
import type { Language } from '@shunlu/engine/text/language';
import { statusFeedSchema } from '@shunlu/engine/traffic/cameraStatus';
import { runToEnd } from '@shunlu/engine/work/job';
import { openMaps } from '../packages/open';
import { runBatch, timed } from './batch';
import { explain } from './explain';

const isoTimeSchema = z.union(
  [
    z.iso.datetime({ offset: true, local: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ],
  'write it like 2027-01-08T07:30:00+08:00'
);

/** A time with no zone is by Taiwan's clock, wherever the command runs. `%z` writes one as +0800. */
const timeSchema = z
  .string()
  .transform((text) => text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(isoTimeSchema)
  .transform((text) => Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}+08:00`));

const requestSchema = z.object({
  from: pointSchema,
  to: pointSchema,
  kind: z.enum(ROUTE_KINDS).nullish(),
  headingDeg: z.number().nullish(),
  at: timeSchema.nullish(),
  traffic: statusFeedSchema.nullish(),
  toRoadName: z.string().optional(),
});

interface Options {
  batch?: boolean;
  kind: RouteKind;
  heading?: number;
  at?: number;
  language: Language;
}

function answerBatch(atlas: Atlas, { language }: Options) {
  const router = createRouter(atlas);
  let placedFeed = '[]';
  return runBatch(requestSchema, ({ kind, at, headingDeg, traffic, ...ends }) => {
    const feed = JSON.stringify(traffic ?? []);
    if (feed !== placedFeed) runToEnd(router.setTraffic(traffic ?? []));
    placedFeed = feed;
    const request = {
      ...ends,
      headingDeg: headingDeg ?? undefined,
      atMs: at ?? Date.now(),
      language,
    };
    return timed(() => {
      const route = runToEnd(router.route(request, kind ?? 'recommended'));
      return 'error' in route ? route : { route };
    });
  });
}

/** Search is loaded only here, since a batch has no use for it. */
async function findPlace(atlas: Atlas, query: string, near?: Place): Promise<Place> {
  const { search } = await import('@shunlu/engine/search/search');
  const answer = search(atlas, { query, near });
  if ('error' in answer) throw new Error(`${query}: ${explain(answer)}`);
  if (answer.results.length === 0) throw new Error(`${query}: no such place in these maps`);
  return answer.results[0];
}

const kilometres = (metres: number) => `${(metres / 1000).toFixed(1)} km`;

function print(from: Place, to: Place, route: Route) {
  const minutes = Math.round(route.durationS / 60);
  const time =
    minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  const tolls = `${route.tolls} toll ${route.tolls === 1 ? 'gantry' : 'gantries'}`;
  console.log(`${from.name} → ${to.name}`);
  console.log(`${kilometres(route.distanceM)}, ${time}, ${tolls}`);
  if (route.tollsUnavoidable) console.log('There is no way without a tolled road.');
  console.log();
  for (const step of route.steps)
    console.log(`${kilometres(step.atM).padStart(9)}  ${step.instruction}`);
}

const parsedBy = (schema: ZodType<number>, example: string) => (text: string) => {
  const { data } = schema.safeParse(text);
  if (data === undefined) throw new InvalidArgumentError(`Write it like ${example}.`);
  return data;
};

export function define(command: Command): void {
  command
    .argument('<maps>', 'a folder of map packages')
    .argument('[from]', '"lat,lon", an address or a place name')
    .argument('[to]', 'the same')
    .addOption(
      new Option('--kind <kind>', 'the kind of route').choices(ROUTE_KINDS).default('recommended')
    )
    .option(
      '--heading <degrees>',
      'the way the car faces, clockwise from north',
      parsedBy(z.coerce.number(), '90')
    )
    .option(
      '--at <time>',
      'when the trip starts (default: now)',
      parsedBy(timeSchema, '2027-01-08T07:30')
    )
    .addOption(
      new Option('--language <language>', 'of the steps').choices(['zh', 'en']).default('zh')
    )
    .option('--batch', 'answer one JSON request a line from standard input')
    .action(async (mapsDir: string, fromText?: string, toText?: string) => {
      const options = command.opts<Options>();
      const atlas = openMaps(mapsDir);
      if (options.batch) return answerBatch(atlas, options);
      if (!fromText || !toText) throw new Error('give both FROM and TO, or --batch');

      const from = await findPlace(atlas, fromText);
      const to = await findPlace(atlas, toText, from);
      const { kind, heading: headingDeg, at: atMs = Date.now(), language } = options;
      const request = { from, to, toRoadName: to.roadName, headingDeg, atMs, language };
      const route = runToEnd(createRouter(atlas).route(request, kind));
      if ('error' in route) throw new Error(explain(route));
      print(from, to, route);
    });
}
