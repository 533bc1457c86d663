import { mapAt, type Atlas } from '@shunlu/engine/format/regionMap';
import { pointSchema } from '@shunlu/engine/geo/pointSchema';
import { createReplay, type Frame, type TrackPoint } from '@shunlu/engine/guidance/replay';
import { ROUTE_KINDS, type Router } from '@shunlu/engine/routing/types';
import { z } from 'zod';

/** A day at one fix a second, and then some. */
const MOST_FIXES = 100_000;
const LAST_DATE_MS = 8.64e15;

const reading = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);

const trackPointSchema = z
  .object({
    t: z.number().min(0).max(LAST_DATE_MS),
    lat: pointSchema.shape.lat.nullish(),
    lon: pointSchema.shape.lon.nullish(),
    speedMs: reading,
    headingDeg: reading,
    accuracyM: reading,
  })
  .refine(({ lat, lon }) => (lat == null) === (lon == null), 'give both lat and lon, or neither')
  .transform(({ lat, lon, ...rest }): TrackPoint =>
    lat == null || lon == null ? { t: rest.t } : { lat, lon, ...rest }
  );

/** Scripts often write null for a value that they leave out. */
const orElse = <T extends z.ZodType>(fallback: unknown, schema: T) =>
  z.preprocess((value) => value ?? fallback, schema);

/** The defaults are the app's. */
export const settingsSchema = z.object({
  language: orElse('zh', z.enum(['zh', 'en'])),
  voiceOn: orElse(true, z.boolean()),
  cameraAlertOn: orElse(true, z.boolean()),
  overLimitToleranceKmh: orElse(0, z.number().min(0).max(10)),
});

export const driveRequestSchema = z.object({
  fixes: z.array(z.unknown()).max(MOST_FIXES).pipe(z.array(trackPointSchema)),
  to: pointSchema.nullish(),
  kind: orElse('recommended', z.enum(ROUTE_KINDS)),
  settings: orElse({}, settingsSchema),
});

const toCentimetres = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

function tickOf({ t, state, car, events, progress, camera, averageZone }: Frame) {
  // The new route is already in hand, but this is the second in which the driver saw the toast.
  const rerouted = state === 'guiding' && events.some(({ type }) => type === 'reroute');
  return {
    t,
    state: rerouted ? 'rerouting' : state,
    lat: car ? toCentimetres(car.lat) : null,
    lon: car ? toCentimetres(car.lon) : null,
    roadName: car?.roadName ?? '',
    level: car?.level ?? 0,
    limitKmh: car?.limitKmh ?? null,
    overLimit: car?.overLimit ?? false,
    events,
    simulated: car?.simulated ?? false,
    remainingM: progress && Math.round(progress.remainingM),
    camera,
    averageZone,
  };
}

/** One tick for each fix, or the reason why the trip could not start. */
export function answerDrive(
  atlas: Atlas,
  router: Router,
  request: z.infer<typeof driveRequestSchema>
) {
  const { fixes, to, kind, settings } = request;
  const destination = to && mapAt(atlas, to);
  if (typeof destination === 'string') return { error: destination };

  const play = createReplay({ atlas, settings }, to ? { router, to, kind } : undefined);
  const ticks: ReturnType<typeof tickOf>[] = [];
  for (const point of fixes) {
    const frame = play(point);
    if (frame.failure) return { error: frame.failure.error };
    ticks.push(tickOf(frame));
  }
  return { ticks };
}
