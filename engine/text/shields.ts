import { RoadClass } from '../graph/types';
import type { Shield } from '../maneuvers/types';

/** A route number with its branch, however the mapper dressed it: `3甲`, `台17線`, `Hwy 61`. */
const ROUTE_NUMBER = /^(?:國道?|[台臺]|[縣市]道|[FH]wy )?(\d{1,3})[號線]?([甲乙丙丁戊己庚辛])?線?$/;

const LAST_FREEWAY = 10;
const FIRST_EXPRESSWAY = 61;
const FIRST_COUNTY_ROAD = 101;

/** The shield that a route number is signed with. District roads (高52-1) go by name instead. */
export function shieldOf(roadClass: RoadClass, ref: string): Shield | undefined {
  const [, digits, branch = ''] = ROUTE_NUMBER.exec(ref.trim()) ?? [];
  const number = Number(digits);
  if (!number) return undefined;
  return { kind: kindOf(roadClass, number), ref: number + branch };
}

function kindOf(roadClass: RoadClass, number: number): Shield['kind'] {
  if (number >= FIRST_COUNTY_ROAD) return 'county';
  if (number >= FIRST_EXPRESSWAY) return 'expressway';
  return roadClass === RoadClass.motorway && number <= LAST_FREEWAY ? 'freeway' : 'provincial';
}
