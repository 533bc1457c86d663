import { packColumns } from '@shunlu/engine/format/columns';
import { flagsOf } from '@shunlu/engine/graph/arcs';
import { NodeFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import { MEASURES, METRICS, UNREACHABLE, roadCosts, isTolled } from '@shunlu/engine/routing/costs';
import { HIERARCHY_LAYOUT } from '@shunlu/engine/routing/hierarchy';
import { coreColumns, upColumns, type Link } from './columns';
import { Place, contract } from './contract';
import { edgeSettings } from './ends';
import { Overlay } from './overlay';
import { costTable } from './profile';
import { findRuns } from './runs';

const reversed = (arcs: number[]) => arcs.map((arc) => arc ^ 1).reverse();

export function buildHierarchy(graph: RoadGraph): Uint8Array {
  const { arcHead } = graph;
  const edgeSetting = edgeSettings(graph);
  const tables = MEASURES.map((measure) => costTable(graph, measure));
  const metrics = METRICS.map((_, index) => roadCosts(graph, edgeSetting, tables[index]));
  const costsOf = (arcs: number[]) =>
    metrics.map(({ whole }) =>
      graph.isDrivable(arcs[0]) ? arcs.reduce((sum, arc) => sum + whole(arc), 0) : UNREACHABLE
    );

  const overlay = new Overlay(graph.firstArc);
  const places = new Uint8Array(graph.nodeCount);
  const join = (arcs: number[]) =>
    overlay.connect(
      arcHead[arcs[0] ^ 1],
      arcHead[arcs[arcs.length - 1]],
      costsOf(arcs),
      costsOf(reversed(arcs))
    );
  const takeOut = (node: number) => {
    overlay.detach(node);
    places[node] = Place.contracted;
  };

  // The nodes along a run are contracted in order, but the shortcut over the whole run is not
  // added: it becomes a link of the core, so that no other shortcut can come to depend on it.
  const links: Link[] = [];
  const inRun = new Uint8Array(graph.edgeCount);
  for (const run of findRuns(graph, places)) {
    for (const arc of run) inRun[arc >> 1] = 1;
    for (let i = 1; i < run.length; i++) {
      join(run.slice(0, i));
      join([run[i]]);
      takeOut(arcHead[run[i - 1]]);
    }
    for (const arcs of [run, reversed(run)].filter(([first]) => graph.isDrivable(first))) {
      const lastArc = arcs[arcs.length - 1];
      const tolls = arcs.filter((arc) => isTolled(flagsOf(graph, arc))).length;
      links.push({
        tail: arcHead[arcs[0] ^ 1],
        head: arcHead[lastArc],
        costs: costsOf(arcs),
        lastArc,
        tolls,
      });
    }
  }
  for (let edge = 0; edge < graph.edgeCount; edge++) if (!inRun[edge]) join([edge * 2]);
  graph.nodeFlags.forEach((flags, node) => flags & NodeFlag.blocked && takeOut(node));
  contract(overlay, places);

  const corePlaces = new Map<number, number>();
  places.forEach((place, node) => place === Place.core && corePlaces.set(node, corePlaces.size));
  return packColumns(HIERARCHY_LAYOUT, {
    edgeSetting,
    pace: tables.flatMap((table) => [...table.pace]),
    bendPace: tables.flatMap((table) => [...table.bendPace]),
    endCost: tables.flatMap((table) => [...table.endCost]),
    ...upColumns(overlay, corePlaces),
    ...coreColumns(overlay, corePlaces, links),
  });
}
