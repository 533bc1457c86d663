import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { HIERARCHY_SECTION } from '@shunlu/engine/routing/hierarchy';
import type { PartFactory } from '../build/part';
import { buildHierarchy } from './buildHierarchy';

export const hierarchyPart: PartFactory = () => ({
  make: ({ map }) => ({ sections: { [HIERARCHY_SECTION]: buildHierarchy(graphOf(map)) } }),
});
