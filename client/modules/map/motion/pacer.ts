/** A screen's frames come a little early or late, and one that is nearly due counts as due. */
const JITTER_MS = 1;

/** Runs a frame when asked, but no more often than `rate` times a second. A rate of 0 holds it. */
export class Pacer {
  private rate = 0;
  private wanted = false;
  private waiting?: number;
  private lastFrameMs = -Infinity;
  private readonly frame: (nowMs: number) => void;

  constructor(frame: (nowMs: number) => void) {
    this.frame = frame;
  }

  setRate(framesPerSecond: number): void {
    this.rate = framesPerSecond;
    this.schedule();
  }

  request(): void {
    this.wanted = true;
    this.schedule();
  }

  private schedule(): void {
    if (this.wanted && this.rate > 0) this.waiting ??= requestAnimationFrame(this.tick);
  }

  private readonly tick = (nowMs: number) => {
    this.waiting = undefined;
    if (this.rate > 0 && nowMs - this.lastFrameMs >= 1000 / this.rate - JITTER_MS) {
      this.wanted = false;
      this.lastFrameMs = nowMs;
      this.frame(nowMs);
    }
    this.schedule();
  };
}
