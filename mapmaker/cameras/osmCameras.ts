import { bearingDeg, type LatLon } from '@shunlu/engine/geo/point';
import type { OsmFeature, OsmRelation, OsmWay } from '../osm/feature';
import { parseLimit, type CameraRecord } from './record';

/**
 * Gathers `highway=speed_camera` nodes. A direction in degrees is ignored, since mappers use it
 * both for the way the lens points and for the way the traffic goes.
 */
export function collectOsmCameras() {
  const cameras = new Map<number, CameraRecord>();
  /** 1 for a camera tagged `direction=forward`, and -1 for `backward`. */
  const senses = new Map<number, number>();
  /** The nodes of the ways that carry a camera, which is where a relation's `from` and `to` lie. */
  const nodes = new Map<number, LatLon>();

  function takeWay(way: OsmWay): void {
    if (!way.tags.highway || !way.refs.some((ref) => cameras.has(ref))) return;
    const points = way.points();
    if (points.length !== way.refs.length) return;
    way.refs.forEach((ref, i) => {
      nodes.set(ref, points[i]);
      const camera = cameras.get(ref);
      if (!camera) return;
      camera.place ||= way.tags.name ?? '';
      const sense = senses.get(ref);
      if (!sense) return;
      const headingDeg = bearingDeg(points[i - sense] ?? points[i], points[i + sense] ?? points[i]);
      camera.facings = [{ headingDeg }];
    });
  }

  function takeEnforcement({ tags, members }: OsmRelation): void {
    const refsOf = (wanted: string) =>
      members.filter(({ type, role }) => type === 'node' && role === wanted).map(({ ref }) => ref);
    const devices = refsOf('device').flatMap((ref) => cameras.get(ref) ?? []);
    const [from, to] = [nodes.get(refsOf('from')[0]), nodes.get(refsOf('to')[0])];
    for (const device of devices) {
      device.limitKmh ??= parseLimit(tags.maxspeed ?? '');
      if (tags.enforcement === 'average_speed') device.isAverage = true;
      else if (from) device.facings.push({ headingDeg: bearingDeg(from, to ?? device) });
    }
    const entry = cameras.get(refsOf('from')[0]);
    if (entry && to && tags.enforcement === 'average_speed') entry.zoneEnd = to;
  }

  function collect(feature: OsmFeature): void {
    const { id, tags } = feature;
    if (feature.type === 'node') {
      if (tags.highway !== 'speed_camera') return;
      const { lat, lon } = feature;
      const limitKmh = parseLimit(tags.maxspeed ?? '');
      cameras.set(id, {
        file: `node ${id}`,
        lat,
        lon,
        place: '',
        facings: [],
        limitKmh,
        isAverage: false,
      });
      if (tags.direction === 'forward') senses.set(id, 1);
      if (tags.direction === 'backward') senses.set(id, -1);
    } else if (feature.type === 'way') {
      if (cameras.size > 0) takeWay(feature);
    } else if (tags.enforcement === 'maxspeed' || tags.enforcement === 'average_speed') {
      takeEnforcement(feature);
    }
  }

  return { collect, records: () => [...cameras.values()] };
}
