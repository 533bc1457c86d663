import { regionAt, type Region } from '@shunlu/engine/geo/coverage';
import type { LatLon } from '@shunlu/engine/geo/point';
import type { OsmFeature, OsmNode, OsmRelation, OsmWay, Polygon } from '../osm/feature';
import { profileOf, type Profile } from './tags/profile';
import { RoadWays } from './ways';

const ROAD_NODES = ['traffic_signals', 'motorway_junction', 'toll_gantry'];
const PREMISES = { highway: ['services', 'rest_area'], amenity: ['fuel', 'parking'] };

export type RestrictionRelation = Pick<OsmRelation, 'id' | 'tags' | 'members'>;

export interface Premises {
  polygon: Polygon;
  isRestArea: boolean;
}

/** Keeps what the roads need of OpenStreetMap. */
export class RoadCollector {
  readonly waysIn = new Map<Region, RoadWays>();
  /** Barriers, signals, exits and gantries. */
  readonly nodes = new Map<number, OsmNode>();
  readonly restrictions: RestrictionRelation[] = [];
  readonly premises: Premises[] = [];
  private readonly profiles = new Map<string, Profile | undefined>();
  private readonly dataDate: string;

  constructor(dataDate: string) {
    this.dataDate = dataDate;
  }

  collect(feature: OsmFeature): void {
    const { id, tags } = feature;
    if (feature.type === 'node') {
      if (tags.barrier || ROAD_NODES.includes(tags.highway ?? '')) this.nodes.set(id, feature);
      return;
    }
    const isRestArea = PREMISES.highway.includes(tags.highway ?? '');
    if (isRestArea || PREMISES.amenity.includes(tags.amenity ?? '')) {
      for (const polygon of feature.polygons()) this.premises.push({ polygon, isRestArea });
    }
    if (feature.type === 'way') {
      if (tags.highway) this.collectWay(feature);
    } else if (tags.type?.startsWith('restriction')) {
      this.restrictions.push({ id, tags, members: feature.members });
    }
  }

  private collectWay(way: OsmWay): void {
    const key = JSON.stringify(way.tags);
    if (!this.profiles.has(key)) this.profiles.set(key, profileOf(way.tags, this.dataDate));
    const profile = this.profiles.get(key);
    if (!profile) return;

    // Where the extract lacks a node, the road stops and starts again. A line across is no road.
    const positions = way.positions();
    for (let start = 0, end = 0; end <= positions.length; end++) {
      if (positions[end]) continue;
      const points = positions.slice(start, end) as LatLon[];
      const region = points.length > 1 && regionAt(points[points.length >> 1]);
      if (region) {
        const ways = this.waysIn.get(region) ?? new RoadWays();
        this.waysIn.set(region, ways);
        ways.add(way.id, profile, way.refs.slice(start, end), points);
      }
      start = end + 1;
    }
  }
}
