/** Speeds come in metres a second, and 70 km/h must not turn into 70.01 on the way. */
const ROUNDING_KMH = 0.05;

export function isSpeeding(speedMs: number, limitKmh: number, toleranceKmh: number): boolean {
  return speedMs * 3.6 > limitKmh + toleranceKmh + ROUNDING_KMH;
}
