import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { districtTable } from '../addresses/districtTable';
import type { PartFactory } from '../build/part';
import { readAttractions } from './attractions';
import type { Draft } from './draft';
import { addFame } from './fame';
import { packGuide } from './guideSections';
import { mergeAttractions, mergeDuplicates } from './merge';
import { osmPlaces } from './osmPlaces';
import { markWellKnown } from './otherNames';
import { interchangeDrafts, streetBeside, streetDrafts } from './roadPlaces';
import { inEntryOrder, packPlaces } from './section';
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
      const sights = mergeDuplicates(attractions.filter(isHere));
      const roads = [...interchangeDrafts(graph, districts), ...streetDrafts(map)];
      const others = mergeDuplicates([...mapped, ...roads]);
      markWellKnown([...others, ...sights], districts.rows);
      const merged = mergeAttractions(sights, others);
      addFame(merged, osm.mentions);
      const entries = inEntryOrder(withSeats(merged, districts.rows, graph));

      return {
        sections: {
          places: packPlaces(entries, districts.rows, (draft) => streetBeside(graph, draft)),
          ...(await packGuide(entries, context)),
        },
        counts: {
          pois: entries.filter(({ category }) => category !== 'road' && category !== 'town').length,
          attractions: entries.filter(({ attraction }) => attraction).length,
        },
      };
    },
  };
};
