import { getTimes } from 'suncalc';
import type { LatLon } from './point';

/** True from local sunset to sunrise. */
export function isDark({ lat, lon }: LatLon, atMs: number): boolean {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(atMs), lat, lon);
  if (!sunrise || !sunset) return alwaysDown === true;
  return atMs < sunrise.getTime() || atMs >= sunset.getTime();
}
