import {
  METRES_PER_DEGREE_LAT,
  UNITS_PER_DEGREE,
  metresPerDegreeLon,
  type LatLon,
} from '../../geo/point';
import type { Area } from '../areas';
import type { Places } from '../places';

interface Mesh {
  origin: LatLon | undefined;
  radiusM: number;
  area: Area | undefined;
  /** The `lengthBit`s of the names that can match whole. */
  wholeLengths: number;
}

/** Squared metres for each grade: an importance, with or without a name that can match whole. */
const limits = new Float64Array(2 * 256);

/**
 * Passes over the candidates that are too far away to make the list, without scoring them. Once one
 * has proved too far, so is every farther one of its grade. Only the newest sieve may be used.
 */
export class Sieve {
  private readonly places: Places;
  private readonly candidates: Int32Array;
  private readonly isInArea: Uint8Array | undefined;
  private readonly wholeLengths: number;
  private readonly from: { lat: number; lon: number; northM: number; eastM: number };
  private at = 0;
  private grade = 0;
  /** How far away the last entry given is. */
  metres = NaN;

  constructor(places: Places, candidates: Int32Array, mesh: Mesh) {
    const { origin, radiusM, area, wholeLengths } = mesh;
    this.places = places;
    this.candidates = candidates;
    this.isInArea = area && places.districtFlags(area);
    this.wholeLengths = wholeLengths;
    this.from = {
      lat: (origin?.lat ?? 0) * UNITS_PER_DEGREE,
      lon: (origin?.lon ?? 0) * UNITS_PER_DEGREE,
      northM: origin ? METRES_PER_DEGREE_LAT / UNITS_PER_DEGREE : 0,
      eastM: origin ? metresPerDegreeLon(origin.lat) / UNITS_PER_DEGREE : 0,
    };
    limits.fill(radiusM * radiusM);
  }

  /** The next entry worth scoring, or -1 at the end. */
  next(): number {
    const { candidates, isInArea, wholeLengths } = this;
    const { lat, lon, district, importance, nameLengths } = this.places;
    const { lat: fromLat, lon: fromLon, northM, eastM } = this.from;
    for (let at = this.at, end = candidates.length; at < end; at++) {
      const entry = candidates[at];
      if (isInArea && !isInArea[district[entry]]) continue;
      const north = (lat[entry] - fromLat) * northM;
      const east = (lon[entry] - fromLon) * eastM;
      const squared = north * north + east * east;
      const grade = 2 * importance[entry] + (nameLengths[entry] & wholeLengths ? 1 : 0);
      if (squared > limits[grade]) continue;
      this.at = at + 1;
      this.grade = grade;
      this.metres = Math.sqrt(squared);
      return entry;
    }
    return -1;
  }

  /** Says that the last entry given was too far away, however well it might match. */
  tighten(): void {
    limits[this.grade] = this.metres * this.metres;
  }
}
