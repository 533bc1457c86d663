import {
  METRES_PER_DEGREE_LAT,
  UNITS_PER_DEGREE,
  metresPerDegreeLon,
  type LatLon,
} from '../../geo/point';
import type { Area } from '../areas';
import { PlaceFlag, type Places } from '../places';
import { MAX_IMPORTANCE, Match, distancePoints, importancePoints, type Hit } from '../ranking';
import type { PlaceCategory } from '../types';
import { NO_MATCH, joinMarks, type Marks } from './match';
import type { Matcher } from './matchers';

/** Where a matcher looks, and what its matches are worth. */
export interface Scope {
  origin?: LatLon;
  radiusM?: number;
  area?: Area;
  categories?: readonly PlaceCategory[];
  /** From 0 to 1: how sure it is that the text was meant this way. */
  trust: number;
  /** Its matches are guesses, to be listed only below this score. */
  ceiling?: number;
}

export interface Ranked {
  places: Places;
  entry: number;
  score: number;
  isWhole: boolean;
  matcher: Matcher;
}

const WHOLE_POINTS = Match.whole + Match.bySound;
/** `qj` spells names all over Taiwan, and is likelier the 全家 nearby than 前金區 far away. */
const VAGUE_DISTANCE_WEIGHT = 1.5;

/**
 * Squared metres beyond which no entry of a grade can make the list. A grade is an importance, with
 * or without a name that can match whole.
 */
const limits = new Float64Array(2 * (MAX_IMPORTANCE + 1));

/** The best entries so far, over all regions and all ways of reading the text. */
export class Shortlist {
  /** Best first. */
  readonly ranked: Ranked[] = [];
  readonly regions: readonly Places[];
  private readonly size: number;
  private floor = -Infinity;

  constructor(regions: readonly Places[], size: number) {
    this.regions = regions;
    this.size = size;
  }

  gather(matcher: Matcher, scope: Scope): void {
    const { area, ceiling = Infinity } = scope;
    for (let at = 0; at < this.regions.length && ceiling > this.floor; at++) {
      const places = this.regions[at];
      const isInArea = area && places.districtFlags(area);
      if (area && !isInArea) continue;
      const runs = matcher.candidates(places);
      if (runs.length > 0) this.scan(places, runs, matcher, scope, isInArea);
    }
  }

  /** Takes points from an entry, which leaves the list if one that was turned away may be better. */
  demote(listed: Ranked, points: number): void {
    this.ranked.splice(this.ranked.indexOf(listed), 1);
    listed.score -= points;
    if (listed.score >= this.floor) this.add(listed);
  }

  hits(): Hit[] {
    return this.ranked.map(({ places, entry, score, matcher }) => ({
      score,
      describe() {
        const marks: Marks = [];
        matcher.points(places, entry, marks);
        const place = places.describe(entry);
        place.matched = joinMarks(marks);
        return place;
      },
    }));
  }

  /**
   * The hot loop of every keystroke, so it makes no calls for an entry that is too far away. A run's
   * names are matched once, and only if one of its entries is near enough to matter.
   */
  private scan(
    places: Places,
    runs: Int32Array,
    matcher: Matcher,
    scope: Scope,
    isInArea: Uint8Array | undefined
  ): void {
    const { origin, radiusM = Infinity, categories, trust, ceiling = Infinity } = scope;
    const { wholeOutlines, mostPoints, isVague } = matcher;
    const { lat, lon, district, flags, outlines, importance: importances } = places;
    const { sameNames, plainName } = PlaceFlag;
    const isKind = mostPoints === Match.kind;
    // Whoever asks for a kind of place wants the nearest one, unless they name its town.
    const isByDistance = isKind && origin !== undefined && !isInArea;
    const fromLat = origin ? origin.lat * UNITS_PER_DEGREE : 0;
    const fromLon = origin ? origin.lon * UNITS_PER_DEGREE : 0;
    const northM = origin ? METRES_PER_DEGREE_LAT / UNITS_PER_DEGREE : 0;
    const eastM = origin ? metresPerDegreeLon(origin.lat) / UNITS_PER_DEGREE : 0;
    limits.fill(radiusM * radiusM);

    for (let at = 0, end = runs.length; at < end; at++) {
      let entry = runs[at];
      const mayBeWhole = outlines[entry] & wholeOutlines ? 1 : 0;
      let matched = NO_MATCH;
      // The last of the run to miss the list. No farther one that is no more important can make it.
      let missedImportance = -1;
      let missedSquared = 0;
      do {
        if (isInArea !== undefined && !isInArea[district[entry]]) continue;
        const north = (lat[entry] - fromLat) * northM;
        const east = (lon[entry] - fromLon) * eastM;
        const squared = north * north + east * east;
        const importance = isByDistance ? 0 : importances[entry];
        const grade = 2 * importance + mayBeWhole;
        if (squared > limits[grade]) continue;
        if (importance <= missedImportance && squared >= missedSquared) continue;

        const distance = distancePoints(importance, Math.sqrt(squared));
        const most = mayBeWhole
          ? Match.whole + importancePoints(importance, true)
          : mostPoints + importancePoints(importance, isKind);
        if (!(most * trust + distance > this.floor)) {
          limits[grade] = squared;
          continue;
        }
        if (matched === NO_MATCH) {
          if (categories && !categories.includes(places.category(entry))) break;
          matched = matcher.points(places, entry);
          if (matched === NO_MATCH) break;
        }

        const isPlain = flags[entry] & plainName && matched >= WHOLE_POINTS && !isKind;
        const points = isPlain ? matched + Match.plainName : matched;
        const isWhole = points >= WHOLE_POINTS;
        const weight = isVague && isWhole && points < Match.whole ? VAGUE_DISTANCE_WEIGHT : 1;
        const earned = (points + importancePoints(importance, isWhole)) * trust + distance * weight;
        const score = earned < ceiling ? earned : ceiling - 1 / (2 + earned - ceiling);
        if (score > this.floor) {
          this.add({ places, entry, score, isWhole, matcher });
        } else {
          missedImportance = importance;
          missedSquared = squared;
        }
      } while (flags[++entry] & sameNames);
    }
  }

  private add(added: Ranked): void {
    const { ranked } = this;
    let at = 0;
    while (
      at < ranked.length &&
      (ranked[at].entry !== added.entry || ranked[at].places !== added.places)
    ) {
      at++;
    }
    if (at < ranked.length && ranked[at].score >= added.score) return;
    if (at === this.size) at--;
    for (; at > 0 && ranked[at - 1].score < added.score; at--) ranked[at] = ranked[at - 1];
    ranked[at] = added;
    if (ranked.length === this.size) this.floor = ranked[this.size - 1].score;
  }
}
