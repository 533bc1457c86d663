import { distanceM } from '@shunlu/engine/geo/point';
import type { Frame } from '@shunlu/engine/guidance/replay';
import type { Car, GuidanceEvent } from '@shunlu/engine/guidance/types';

const kilometres = (metres: number) => `${(metres / 1000).toFixed(1)} km`;

function clock(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  const twoDigits = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
}

function describeRoad(car: Car | undefined): string {
  if (!car) return '';
  if (!car.onRoad) return car.region ? 'off the roads' : 'off the installed maps';
  const deck = car.inTunnel ? ', tunnel' : car.level === 0 ? '' : `, level ${car.level}`;
  const limit = `${car.limitKmh} km/h${car.limitPosted ? '' : ' assumed'}`;
  return `${car.roadName || 'unnamed road'}${deck}, ${limit}`;
}

function describeEvent(event: GuidanceEvent): [topic: string, text: string] {
  switch (event.type) {
    case 'voice':
      return ['voice', event.text];
    case 'camera':
      return ['camera', `in ${event.distanceM} m, limit ${event.limitKmh} km/h`];
    case 'cameraOverLimit':
      return ['camera', 'over the limit'];
    case 'reroute':
      return ['reroute', 'off the route'];
    case 'junctionPicture':
      return ['picture', event.id];
    case 'signalLost':
      return ['signal', 'lost'];
    case 'arrived':
      return ['arrived', ''];
  }
}

function remarksOn(frame: Frame, before: Frame | undefined): [topic: string, text: string][] {
  const remarks: [string, string][] = [];
  const road = describeRoad(frame.car);
  if (road !== describeRoad(before?.car)) remarks.push(['road', road]);
  if (Boolean(frame.car?.simulated) !== Boolean(before?.car?.simulated)) {
    remarks.push(['tunnel', frame.car?.simulated ? 'simulation starts' : 'simulation ends']);
  }
  remarks.push(...frame.events.map(describeEvent));
  if (frame.route && frame.route !== before?.route) {
    const { distanceM: routeM, durationS } = frame.route;
    remarks.push(['route', `${kilometres(routeM)}, ${Math.ceil(durationS / 60)} min`]);
  }
  return remarks;
}

/** What the driver would have seen and heard, a line for each change, and then the totals. */
export function* commentOn(frames: Iterable<Frame>): Generator<string> {
  const counts = { voice: 0, camera: 0, reroute: 0 };
  let first: Frame | undefined;
  let before: Frame | undefined;
  let drivenM = 0;
  for (const frame of frames) {
    first ??= frame;
    if (before?.car && frame.car) drivenM += distanceM(before.car, frame.car);
    const when = `${clock(frame.t - first.t)} ${kilometres(drivenM).padStart(9)}`;
    for (const [topic, text] of remarksOn(frame, before)) {
      yield `${when}  ${topic.padEnd(8)} ${text}`.trimEnd();
    }
    for (const { type } of frame.events) if (type in counts) counts[type as keyof typeof counts]++;
    before = frame;
  }
  if (!first || !before) return;
  const left = before.progress
    ? ` The track ends ${kilometres(before.progress.remainingM)} short.`
    : '';
  yield `\n${kilometres(drivenM)} in ${clock(before.t - first.t)}. Prompts: ${counts.voice}, cameras: ${counts.camera}, reroutes: ${counts.reroute}.${left}`;
}
