/** How much ground the view's shorter side spans, at speeds up to each limit. */
const BANDS = [
  { toKmh: 30, spanM: 250 },
  { toKmh: 70, spanM: 600 },
  { toKmh: 100, spanM: 1200 },
  { toKmh: Infinity, spanM: 2000 },
];

/** A speed this far outside the band changes it at once. */
const MARGIN_KMH = 5;
/** A speed just outside must last this long, so that cruising at a band's edge doesn't flutter. */
const SETTLE_MS = 8000;

function bandOf(speedKmh: number): number {
  const whole = Math.round(speedKmh);
  // 30 km/h is in the second band, while 70 and 100 close theirs.
  return BANDS.findIndex(({ toKmh }, band) => (band === 0 ? whole < toKmh : whole <= toKmh));
}

export class AutoZoom {
  private band?: number;
  private lastInBandMs = 0;

  get spanM(): number {
    return BANDS[this.band ?? 0].spanM;
  }

  /** True if the span has changed. */
  note(speedMs: number, nowMs: number): boolean {
    const before = this.spanM;
    const speedKmh = speedMs * 3.6;
    const isClose = [-MARGIN_KMH, MARGIN_KMH].some((by) => bandOf(speedKmh + by) === this.band);
    if (!isClose || nowMs - this.lastInBandMs >= SETTLE_MS) this.band = bandOf(speedKmh);
    if (this.band === bandOf(speedKmh)) this.lastInBandMs = nowMs;
    return this.spanM !== before;
  }
}
