import type { RouteFailure } from '@shunlu/engine/routing/types';

/** Why a route or a search has no answer, for a person to read. */
export function explain({ error, region, acrossWater }: RouteFailure): string {
  if (error === 'outside-coverage') return 'Outside map coverage';
  if (error === 'region-not-installed') return `these maps have no package for ${region}`;
  return acrossWater ? 'no road connects the two islands' : 'no route joins the two places';
}
