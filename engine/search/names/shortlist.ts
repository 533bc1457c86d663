import type { LatLon } from '../../geo/point';
import type { Area } from '../areas';
import { PlaceFlag, type Places } from '../places';
import { Match, distancePoints, importancePoints, type Hit } from '../ranking';
import type { PlaceCategory } from '../types';
import { NO_MATCH, joinMarks, type Marks } from './match';
import type { Matcher } from './matchers';
import { Sieve } from './sieve';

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
    const { origin, radiusM = Infinity, area, categories, trust, ceiling = Infinity } = scope;
    if (!(ceiling > this.floor)) return;
    const { wholeLengths, mostPoints, isVague } = matcher;
    const isKind = mostPoints === Match.kind;
    // Whoever asks for a kind of place wants the nearest one, unless they name its town.
    const isByDistance = isKind && origin !== undefined && !area;

    for (const places of this.regions) {
      const candidates = matcher.candidates(places);
      if (candidates.length === 0) continue;
      const sieve = new Sieve(places, candidates, { origin, radiusM, area, wholeLengths });
      for (let entry = sieve.next(); entry >= 0; entry = sieve.next()) {
        const importance = isByDistance ? 0 : places.importance[entry];
        const distance = distancePoints(importance, sieve.metres);
        const most =
          places.nameLengths[entry] & wholeLengths
            ? Match.whole + importancePoints(importance, true)
            : mostPoints + importancePoints(importance, isKind);
        if (!(most * trust + distance > this.floor)) {
          sieve.tighten();
          continue;
        }
        if (categories && !categories.includes(places.category(entry))) continue;
        let points = matcher.points(places, entry);
        if (points === NO_MATCH) continue;
        const isPlain = places.flags[entry] & PlaceFlag.plainName;
        if (isPlain && points >= WHOLE_POINTS && points <= Match.whole) points += Match.plainName;
        const isWhole = points >= WHOLE_POINTS;
        const weight = isVague && isWhole && points < Match.whole ? VAGUE_DISTANCE_WEIGHT : 1;
        const earned = (points + importancePoints(importance, isWhole)) * trust + distance * weight;
        const score = earned < ceiling ? earned : ceiling - 1 / (2 + earned - ceiling);
        if (score > this.floor) this.add({ places, entry, score, isWhole, matcher });
      }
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
