import { InvalidArgumentError, Option, type Command } from 'commander';
import type { LatLon } from '@shunlu/engine/geo/point';
import { createReplay } from '@shunlu/engine/guidance/replay';
import { createRouter } from '@shunlu/engine/routing/router';
import { ROUTE_KINDS, type RouteKind } from '@shunlu/engine/routing/types';
import { parseCoordinates } from '@shunlu/engine/search/coordinates';
import type { Language } from '@shunlu/engine/text/language';
import { openMaps } from '../packages/open';
import { commentOn } from '../tracks/commentary';
import { readTrack } from '../tracks/gpx';
import { answerDrive, driveRequestSchema, settingsSchema } from '../tracks/request';
import { runBatch, timed } from './batch';
import { explain } from './explain';

interface Options {
  batch?: boolean;
  to?: LatLon;
  kind: RouteKind;
  language: Language;
  tolerance: number;
}

function parsePoint(text: string): LatLon {
  const point = parseCoordinates(text);
  if (!point) throw new InvalidArgumentError('Write it like 24.8271,121.7753.');
  return point;
}

function parseTolerance(text: string): number {
  const { data } = settingsSchema.shape.overLimitToleranceKmh.safeParse(Number(text));
  if (data === undefined) throw new InvalidArgumentError('Give a number from 0 to 10.');
  return data;
}

export function define(command: Command): void {
  command
    .argument('<maps>', 'a folder of map packages')
    .argument('[track]', 'a GPX file whose track points have times')
    .option('--to <lat,lon>', 'be guided to this point (default: free driving)', parsePoint)
    .addOption(
      new Option('--kind <kind>', 'the kind of route').choices(ROUTE_KINDS).default('recommended')
    )
    .addOption(
      new Option('--language <language>', 'of the voice').choices(['zh', 'en']).default('zh')
    )
    .option('--tolerance <km/h>', 'how far over a limit is let pass', parseTolerance, 0)
    .option('--batch', 'answer one JSON request a line from standard input')
    .action(async (mapsDir: string, file?: string) => {
      const { batch, to, kind, language, tolerance } = command.opts<Options>();
      const atlas = openMaps(mapsDir);
      const router = createRouter(atlas);
      if (batch) {
        return runBatch(driveRequestSchema, (request) =>
          timed(() => answerDrive(atlas, router, request))
        );
      }
      if (!file) throw new Error('give a GPX track, or --batch');

      const settings = settingsSchema.parse({ language, overLimitToleranceKmh: tolerance });
      const play = createReplay({ atlas, settings }, to && { router, to, kind });
      function* frames(track: string) {
        for (const point of readTrack(track)) {
          const frame = play(point);
          if (frame.failure) throw new Error(explain(frame.failure));
          yield frame;
        }
      }
      for (const line of commentOn(frames(file))) console.log(line);
    });
}
