import type { Atlas } from '../../format/regionMap';
import { distanceM, type LatLon } from '../../geo/point';
import { areaNamesOf, leadingAreas, trailingAreas, type Area, type AreaNames } from '../areas';
import { placesOf } from '../places';
import { MAX_RESULTS } from '../ranking';
import { foldWords, isHan, isLetter, withoutSpaces } from '../text/fold';
import { NO_MATCH } from './match';
import { allWords, mostCharacters, ofKind } from './matchers';
import { importanceOf, isBusiness, levelNamesakes } from './namesakes';
import { patternsOf, soundAlikePattern } from './patterns';
import { Shortlist, type Ranked, type Scope } from './shortlist';
import { kindNamed, withChineseWords } from './vocabulary';

/** How sure each reading of the text is, beside taking all of it as one name. */
const Trust = {
  /** 中油加油站 as 中油 among filling stations. */
  nameAndKind: 0.8,
  /** 全家 礁溪, or 礁溪鄉全家. */
  statedArea: 0.85,
  /** 礁溪全家, which has the same form as the chain 永和豆漿. */
  joinedArea: 0.55,
  soundAlike: 0.6,
} as const;

/** 台北101 停車場 means within a walk of it, but 日月潭 水社碼頭 is across the lake. */
const AROUND_M = [2000, 10_000];
/** 光復路 全家 begins with the town of 光復, so the first reading may be the wrong one. */
const MAX_ANCHORS = 2;
const AROUND_A_PLACE = / |..(停车场?|美食|住宿)$/;
/** Only a place this well known is searched around when the text also matches names. */
const LANDMARK_IMPORTANCE = 20;
/** A best score below this is a scrap of a name, far away. */
const POOR_SCORE = 0;
/** A driver this far from an area's centre is taken to be outside it. */
const ELSEWHERE_M = { county: 25_000, district: 6000 };
const LONGEST_KIND = 16;
/** Guessing tries every cut of the text, which is too slow for a pasted paragraph. */
const LONGEST_GUESSED = 40;
/** A postcode, and words for "near me". */
const NEEDLESS = /^(\d{3,6}(?= ?..[縣市])|最?附?近的|附近|nearest |nearby )| (near me|nearby)$/g;
const LINKING_WORDS = /附近的?| (near|in|at) /g;
/** One character, or two letters, begin too many names to say which place is meant. */
const TOO_SHORT = /^(.|[a-zㄅ-ㄩ ]{2})$/;
const BRANCH_ENDING = /(分?店|门市|分行)$/;

/** The places where folded words can be cut in two: anywhere but inside an English word. */
function cuts(words: string): [string, string][] {
  const halves: [string, string][] = [];
  for (let at = 1; at < words.length; at++) {
    const isInWord = isLetter(words.charCodeAt(at - 1)) && isLetter(words.charCodeAt(at));
    if (!isInWord && words[at] !== ' ')
      halves.push([words.slice(0, at).trimEnd(), words.slice(at)]);
  }
  return halves;
}

function gatherName(list: Shortlist, words: string, scope: Scope): void {
  list.gather(allWords([patternsOf(withoutSpaces(words))]), scope);
}

/** The best entry that has these words as a whole name. */
function bestNamed({ regions }: Shortlist, words: string, origin?: LatLon): Ranked | undefined {
  const list = new Shortlist(regions, 1);
  const matcher = allWords([patternsOf(withoutSpaces(words))]);
  matcher.mostPoints = NO_MATCH;
  list.gather(matcher, { origin, trust: 1 });
  return list.ranked.find(({ isWhole }) => isWhole);
}

function gatherSubject(list: Shortlist, words: string, scope: Scope): void {
  const word = withoutSpaces(words);
  const kind = kindNamed(word);
  if (kind) list.gather(ofKind(kind, patternsOf(word)[0]), scope);
  // Below the places of that kind, those that only have it in their names.
  gatherName(list, word, kind ? { ...scope, trust: scope.trust / 2 } : scope);
  if (kind) return;

  if (word !== words) list.gather(allWords(words.split(' ').map(patternsOf)), scope);
  for (const [name, last] of cuts(words)) {
    const categories = last.length <= LONGEST_KIND && kindNamed(withoutSpaces(last));
    if (!categories || name.length < 2) continue;
    gatherName(list, name, { ...scope, categories, trust: scope.trust * Trust.nameAndKind });
  }
}

/** From another town, 台中 星巴克 means the city's centre rather than its nearest edge. */
function viewpoint(list: Shortlist, area: Area, near?: LatLon): LatLon | undefined {
  const centres = list.regions.flatMap((places) => places.seatsOf(area).map(places.point));
  if (!near) return centres[0];
  const [centre] = centres.sort((a, b) => distanceM(near, a) - distanceM(near, b));
  return centre && distanceM(near, centre) > ELSEWHERE_M[area.level] ? centre : near;
}

function gatherInAreas(list: Shortlist, areaNames: AreaNames, phrasings: string[], near?: LatLon) {
  // 台北車站 is one station's name before it is a request for all of Taipei's.
  const ceiling = list.ranked.at(-1)?.score;
  const isOneName = list.ranked[0]?.isWhole && list.ranked[0].score > POOR_SCORE;
  const gathered = new Set<string>();
  for (const words of phrasings) {
    const splits = [
      ...leadingAreas(areaNames, words),
      ...trailingAreas(areaNames, words.replace(BRANCH_ENDING, '')),
    ];
    const isAllArea = splits.some(({ rest }) => !rest);
    for (const { area, rest } of splits) {
      const isApart = words.endsWith(` ${rest}`) || words.startsWith(`${rest} `);
      const isStated = (area.isFormal || isApart) && !isOneName;
      const reading = `${area.codes.size} ${rest}`;
      if (rest.length < (isStated ? 1 : 2) || gathered.has(reading)) continue;
      gathered.add(reading);
      const scope = isStated ? { trust: Trust.statedArea } : { trust: Trust.joinedArea, ceiling };
      const origin = isAllArea ? near : viewpoint(list, area, near);
      gatherSubject(list, rest, { ...scope, origin, area });
    }
  }
}

/** Each way to read the text as a whole name and something else, with the best-known name first. */
function anchorsIn(list: Shortlist, words: string, near?: LatLon) {
  const readings: { anchor: Ranked; subject: string }[] = [];
  for (const halves of cuts(words.replace(BRANCH_ENDING, ''))) {
    if (halves.some((half) => TOO_SHORT.test(half))) continue;
    for (const [name, subject] of [halves, [halves[1], halves[0]]]) {
      const anchor = !kindNamed(withoutSpaces(name)) && bestNamed(list, name, near);
      if (anchor) readings.push({ anchor, subject });
    }
  }
  // In 光復路 全家, the shop is what is looked for.
  const standing = (anchor: Ranked) => importanceOf(anchor) / (isBusiness(anchor) ? 4 : 1);
  return readings.sort((a, b) => standing(b.anchor) - standing(a.anchor));
}

/** Reads the text as a known place and something to find around it: 九份 停車場. */
function gatherAround(list: Shortlist, words: string, near?: LatLon): void {
  const isAnswered = () => list.ranked[0]?.score > POOR_SCORE;
  const readings = anchorsIn(list, words, near)
    .filter(({ anchor }) => !isAnswered() || importanceOf(anchor) >= LANDMARK_IMPORTANCE)
    .slice(0, MAX_ANCHORS);
  const listed = list.ranked.length;
  for (const radiusM of AROUND_M) {
    for (const { anchor, subject } of readings) {
      const origin = anchor.places.point(anchor.entry);
      gatherSubject(list, subject, { origin, radiusM, trust: Trust.joinedArea });
      if (isAnswered() || list.ranked.length > listed) return;
    }
  }
}

/** Reads 全家礁溪溫泉店 as a chain, a district, and a branch's name that the map may lack. */
function gatherBranches(list: Shortlist, areaNames: AreaNames, words: string, origin?: LatLon) {
  for (const [name, branch] of cuts(words)) {
    for (const { area, rest } of name.length > 1 ? leadingAreas(areaNames, branch) : []) {
      if (BRANCH_ENDING.test(rest))
        gatherName(list, name, { origin, area, trust: Trust.joinedArea });
    }
  }
}

/** 羅東火車站 shares most of its characters with 臺北火車站, but can only mean something near 羅東. */
function vicinityOf(list: Shortlist, areaNames: AreaNames, word: string, near?: LatLon) {
  const area = leadingAreas(areaNames, word).find(({ rest }) => kindNamed(rest))?.area;
  const origin = area && viewpoint(list, area, near);
  return origin ? { origin, radiusM: ELSEWHERE_M[area.level] } : {};
}

/** For a name that is in the map, but not as typed. */
function gatherNearMisses(list: Shortlist, word: string, scope: Scope): void {
  const chinese = word.split('').filter((unit) => isHan(unit.charCodeAt(0))).length;
  if (chinese < 2 || chinese * 2 <= word.length) return;
  const soundsAlike = allWords([[soundAlikePattern(list.regions[0], word)]]);
  list.gather(soundsAlike, { ...scope, trust: Trust.soundAlike });
  list.gather(mostCharacters(word), scope);
}

/** 麥當勞 得來速 and 全家幸福門市 still mean the chain, though the map knows nothing of the rest. */
function gatherLeadingName(list: Shortlist, words: string, near?: LatLon): void {
  for (const [name, rest] of cuts(words).reverse()) {
    const isApart = words[name.length] === ' ' || BRANCH_ENDING.test(rest);
    if (!isApart || TOO_SHORT.test(name)) continue;
    if (bestNamed(list, name, near)) return gatherName(list, name, { origin: near, trust: 1 });
  }
}

/** The entries that best match a text. `isLastResort` allows guesses when little else does. */
export function findByName(atlas: Atlas, text: string, near?: LatLon, isLastResort = true) {
  const list = new Shortlist(atlas.map(placesOf), MAX_RESULTS);
  const typed = foldWords(text);
  if (!typed) return list;
  const scope = { origin: near, trust: 1 };
  const areaNames = areaNamesOf(atlas[0]);
  const plain = typed.replace(NEEDLESS, '').replace(LINKING_WORDS, ' ').replace(/ +/g, ' ').trim();
  const phrasings = [...new Set([typed, plain, withChineseWords(plain)])].filter(Boolean);
  for (const words of phrasings) gatherSubject(list, words, scope);
  if (near) levelNamesakes(list, near);
  gatherInAreas(list, areaNames, phrasings, near);

  if (!isLastResort || list.ranked[0]?.isWhole || plain.length > LONGEST_GUESSED) return list;
  if (list.ranked.length === 0 || AROUND_A_PLACE.test(plain)) gatherAround(list, plain, near);
  if (list.ranked.length === 0) gatherBranches(list, areaNames, plain, near);
  const word = withoutSpaces(plain);
  if (list.ranked.length === 0 || (word.length > 2 && list.ranked[0].score < POOR_SCORE)) {
    const vicinity = vicinityOf(list, areaNames, word, near);
    gatherNearMisses(list, word, { ...scope, ...vicinity, ceiling: list.ranked.at(-1)?.score });
  }
  if (list.ranked.length === 0) gatherLeadingName(list, plain, near);
  return list;
}
