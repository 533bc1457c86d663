import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { districtTable } from '../addresses/districtTable';
import type { PartFactory } from '../build/part';
import { compareTexts } from '../text/interned';
import { readAttractions } from './attractions';
import type { Draft } from './draft';
import { exitDrafts, withoutRestAreaOutlines } from './exits';
import { addFame } from './fame';
import { moveToGateways } from './gateways';
import { packGuide } from './guideSections';
import { mergeAttractions, mergeDuplicates } from './merge';
import { osmPlaces } from './osmPlaces';
import { markWellKnown } from './otherNames';
import { streetBeside, streetDrafts } from './roadPlaces';
import { packPlaces, toEntries } from './section';
import { nameStation } from './stations';
import { withSeats } from './towns';

/** Makes the `places`, `guide` and `photos` sections. It reads the `addresses` section. */
export const placesPart: PartFactory = (context) => {
  const districts = districtTable(context.sourcesDir);
  const attractions = readAttractions(context, districts);
  const osm = osmPlaces(districts);

  return {
    collect: osm.collect,

    async make({ region, map }) {
      const graph = graphOf(map);
      const isHere = ({ district }: Draft) => districts.rows[district].region === region;
      const mapped = osm.named().filter(isHere);
      mapped.forEach(nameStation);
      const listed = attractions.filter(isHere);
      const guide = listed
        .flatMap(({ attraction }) => attraction ?? [])
        .sort((a, b) => compareTexts(a.id, b.id));
      const sights = mergeDuplicates(listed);
      const exits = exitDrafts(graph, districts);
      const others = mergeDuplicates([
        ...withoutRestAreaOutlines(mapped, exits),
        ...exits,
        ...streetDrafts(map),
      ]);
      moveToGateways(mapped, osm.mentions);
      markWellKnown([...others, ...sights], districts.rows);
      const merged = mergeAttractions(sights, others);
      addFame(merged, osm.mentions);
      const entries = toEntries(withSeats(merged, districts.rows, graph), districts.rows);

      return {
        sections: {
          places: packPlaces(entries, guide, (draft) => streetBeside(graph, draft)),
          ...(await packGuide(guide, context)),
        },
        counts: {
          pois: entries.filter(({ category }) => category !== 'road' && category !== 'town').length,
          attractions: entries.filter(({ attraction }) => attraction).length,
        },
      };
    },
  };
};
