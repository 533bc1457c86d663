import path from 'node:path';
import { memorySource } from '@shunlu/engine/format/bytes';
import { packJson } from '@shunlu/engine/format/json';
import type { RoadRules } from '@shunlu/engine/graph/layout';
import { openNetwork } from '@shunlu/engine/graph/network';
import { loadGraph } from '@shunlu/engine/graph/roadGraph';
import { runToEnd } from '@shunlu/engine/work/job';
import type { PartFactory, PartOutput } from '../build/part';
import { readFreewayFolder } from '../sources/freeway';
import { RoadCollector } from './collector';
import { startDraft } from './draft';
import { cutRoads } from './edges';
import { settleFlow } from './flow';
import { placeGantries } from './gantries';
import { nameInterchanges } from './interchanges';
import { listNewRoads } from './opened/newRoads';
import { packFacts } from './packFacts';
import { packGraph } from './packGraph';
import { boundsOfRoads, packShapes } from './packShapes';
import { flagLayBys, flagMappedPremises, flagNamedRestAreas } from './premises';
import { listClosures, placeRestrictions } from './restrictions';
import { flagRoundabouts } from './roundabouts';
import { findUnjoinedEdits } from './unjoinedEdits';
import { flagViaducts } from './viaducts';

export const roadsPart: PartFactory = async ({ sourcesDir, dataDate, log }) => {
  const bureau = await readFreewayFolder(sourcesDir, log);
  const found = new RoadCollector(dataDate);
  const reject = (folder: string, reason: string) =>
    log.reject(path.join(sourcesDir, folder), undefined, reason);

  return {
    collect: (feature) => found.collect(feature),
    make({ region, previous }): PartOutput {
      const ways = found.waysIn.get(region);
      const cut = ways && cutRoads(ways, found.nodes);
      if (!ways || !cut?.edges.length) return { sections: {} };
      const [roadGraph, roadShapes] = [packGraph(ways, cut), packShapes(ways, cut)];
      const draft = startDraft(openNetwork(memorySource(roadGraph), memorySource(roadShapes)), cut);

      for (const reason of findUnjoinedEdits(draft)) reject('edits', reason);
      settleFlow(draft);
      flagViaducts(draft);
      flagRoundabouts(draft);
      flagMappedPremises(draft, found.premises);
      flagLayBys(draft);
      const interchanges = nameInterchanges(draft, found.nodes, bureau.sections);
      flagNamedRestAreas(draft, interchanges);
      const rules: RoadRules = {
        restrictions: placeRestrictions(draft, found, dataDate, (why) => reject('osm', why)),
        closures: listClosures(draft),
        gantries: placeGantries(draft, found.nodes.values(), bureau.gantries, log),
        interchanges: [...interchanges],
      };
      const sections: PartOutput['sections'] = {
        roadGraph,
        roadShapes,
        roadFacts: packFacts(draft),
        roadRules: packJson(rules),
      };
      const section = (name: string) => memorySource(sections[name]);
      const opened = previous?.has('roadGraph')
        ? listNewRoads(runToEnd(loadGraph(section)), previous, dataDate)
        : [];
      return {
        sections: { ...sections, newRoads: packJson(opened) },
        counts: { roadSegments: draft.edgeCount },
        bounds: boundsOfRoads(ways),
      };
    },
  };
};
