import { nearestOnLine } from '@shunlu/engine/geo/line';
import { distanceM, turnDeg } from '@shunlu/engine/geo/point';
import { endHeadingDeg } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag, type Interchange } from '@shunlu/engine/graph/types';
import type { OsmNode, Tags } from '../osm/feature';
import type { ShapedSection } from '../sources/freeway';
import type { Draft } from './draft';
import { nameOf, spokenName } from './tags/names';
import { destinationsOf } from './tags/signs';

/** How far a section's drawn line may lie from its carriageway, and turn from it. */
const SECTION_REACH = { metres: 100, degrees: 45 };
/** A section ends at the middle of its interchange. Exits leave before that; a loop, just after. */
const EXIT_BEFORE_M = 3500;
const EXIT_AFTER_M = 1000;
/** A rest area is shorter, and a weigh station before it must not take its name. */
const REST_AREA_BEFORE_M = 2800;
export const REST_AREA = /服務區|休息站/;
/** A ramp's own name speaks of its interchange for this far. */
const RAMP_REACH_M = 1000;

/** Such as 新竹一交流道, which the Bureau's tables tell from 新竹二 and the signs don't. */
function asSigned({ roadName }: ShapedSection, name: string): string {
  const plain = name.replace(/^高架/, '').replace(/轉接[道一二]交流道$/, '轉接道');
  return roadName.startsWith('快速')
    ? plain
    : plain.replace(/(?<=..)(?:[一二]|\(.\))(?=交流道$)/, '');
}

function isSameRoad({ roadName }: ShapedSection, draft: Draft, arc: number): boolean {
  const [number] = /\d+/.exec(roadName) ?? [];
  const { refs } = draft.profile(arc);
  if (!number) return /高架/.test(roadName) === draft.isUpperDeck(arc) && draft.isFreeway(arc);
  return refs.length > 0 ? refs.some((ref) => parseInt(ref) === +number) : draft.isFreeway(arc);
}

/** The interchange that the Bureau's sections put nearest to the end of an arc. */
function fromSections(draft: Draft, arc: number, sections: readonly ShapedSection[]) {
  const point = draft.nodePoint(draft.arcHead[arc]);
  const heading = endHeadingDeg(draft, arc);
  const ends = sections.flatMap((section) => {
    const { line } = section;
    const isNear = distanceM(point, line.points[0]) <= line.lengthM + SECTION_REACH.metres;
    if (!isNear || !isSameRoad(section, draft, arc)) return [];
    const { offsetM, distanceM: asideM, headingDeg } = nearestOnLine(line, point);
    const turn = Math.abs(turnDeg(heading, headingDeg));
    if (asideM > SECTION_REACH.metres || turn > SECTION_REACH.degrees) return [];
    const aheadM = line.lengthM - offsetM;
    const beforeM = REST_AREA.test(section.end) ? REST_AREA_BEFORE_M : EXIT_BEFORE_M;
    return [
      { zh: asSigned(section, section.start), km: section.startKm, far: offsetM / EXIT_AFTER_M },
      { zh: asSigned(section, section.end), km: section.endKm, far: aheadM / beforeM },
    ].map((end) => ({ ...end, isOwnDeck: !/\d/.test(section.roadName) }));
  });
  return ends
    .filter(({ zh, far }) => zh && far <= 1)
    .sort((a, b) => +b.isOwnDeck - +a.isOwnDeck || a.far - b.far)
    .at(0);
}

function fromRampNames(draft: Draft, ramps: number[]): string | undefined {
  const isRamp = (arc: number) => draft.has(arc, RoadFlag.ramp);
  return draft
    .reach(ramps, isRamp, RAMP_REACH_M)
    .map((arc) =>
      /\p{Script=Han}{2,}?(交流道|服務區|休息站|轉接道|地磅站)/u.exec(
        draft.profile(arc).name?.zh ?? ''
      )
    )
    .find(Boolean)?.[0];
}

/** Some mappers put an exit's signpost on its node rather than on its ramp. */
function signRamp(draft: Draft, arc: number, tags: Tags): void {
  const destinations = destinationsOf(
    tags.destination ?? tags.exit_to,
    tags['destination:lang:en'] ?? tags['destination:en'] ?? tags['exit_to:en']
  );
  const edge = draft.edges[arc >> 1];
  const { profile } = edge.way;
  if (destinations.length === 0 || profile.signs[arc & 1].destinations) return;
  const signs = profile.signs.with(arc & 1, { ...profile.signs[arc & 1], destinations });
  edge.way = { ...edge.way, profile: { ...profile, signs } };
}

/** Names each exit from its node's tags, or else its ramp's name, or else the Bureau's sections. */
export function nameInterchanges(
  draft: Draft,
  nodes: ReadonlyMap<number, OsmNode>,
  sections: readonly ShapedSection[]
): Map<number, Interchange> {
  const interchanges = new Map<number, Interchange>();
  draft.nodeIds.forEach((id, node) => {
    const tags = nodes.get(id)?.tags;
    if (tags?.highway !== 'motorway_junction') return;
    const ramps = draft.rampsFrom(node);
    if (ramps.length === 1) signRamp(draft, ramps[0], tags);
    const name = nameOf(tags);
    if (name ?? tags.ref) interchanges.set(node, { name, exitNumber: tags.ref });
  });

  for (let arc = 0; arc < draft.edgeCount * 2; arc++) {
    const isMainLine =
      draft.profile(arc).roadClass <= RoadClass.trunk && !draft.has(arc, RoadFlag.ramp);
    const node = draft.arcHead[arc];
    const tagged = interchanges.get(node);
    if (!isMainLine || !draft.isDrivable(arc) || tagged?.name) continue;
    const ramps = draft.rampsFrom(node);
    if (ramps.length === 0 && draft.arcsAfter(arc).filter(draft.isFreeway).length < 2) continue;
    const listed = fromSections(draft, arc, sections);
    const zh = fromRampNames(draft, ramps) ?? listed?.zh;
    const isLayBy = ramps.length > 0 && ramps.every((ramp) => draft.has(ramp, RoadFlag.premises));
    if (!zh || (isLayBy && /(交流道|端)$/.test(zh))) continue;
    // An exit's number is its interchange's kilometre post.
    const km = zh === listed?.zh && zh.endsWith('交流道') ? listed.km : undefined;
    const exitNumber = tagged?.exitNumber ?? (km === undefined ? km : String(Math.floor(km)));
    interchanges.set(node, { name: spokenName(zh), exitNumber });
  }
  return interchanges;
}
