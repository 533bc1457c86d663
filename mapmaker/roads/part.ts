import path from 'node:path';
import { memorySource } from '@shunlu/engine/format/bytes';
import { packJson } from '@shunlu/engine/format/json';
import type { RoadRules } from '@shunlu/engine/graph/layout';
import { openNetwork } from '@shunlu/engine/graph/network';
import type { PartFactory, PartOutput } from '../build/part';
import { RoadCollector } from './collector';
import { startDraft } from './draft';
import { cutRoads } from './edges';
import { packFacts } from './packFacts';
import { packNetwork } from './packNetwork';
import { listClosures, placeRestrictions } from './restrictions';

export const roadsPart: PartFactory = ({ sourcesDir, dataDate, log }) => {
  const found = new RoadCollector(dataDate);
  const rejectOsm = (reason: string) => log.reject(path.join(sourcesDir, 'osm'), undefined, reason);

  return {
    collect: (feature) => found.collect(feature),
    make({ region }): PartOutput {
      const ways = found.waysIn.get(region);
      const cut = ways && cutRoads(ways, found.nodes);
      if (!ways || !cut?.edges.length) return { sections: {} };
      const { roadGraph, roadShapes, bounds } = packNetwork(ways, cut);
      const draft = startDraft(openNetwork(memorySource(roadGraph), memorySource(roadShapes)), cut);

      const rules: RoadRules = {
        restrictions: placeRestrictions(draft, found.restrictions, dataDate, rejectOsm),
        closures: listClosures(draft),
        gantries: [],
        interchanges: [],
      };
      return {
        sections: {
          roadGraph,
          roadShapes,
          roadFacts: packFacts(draft),
          roadRules: packJson(rules),
        },
        counts: { roadSegments: draft.edgeCount },
        bounds,
      };
    },
  };
};
