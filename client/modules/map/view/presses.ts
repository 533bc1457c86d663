const LONG_PRESS_MS = 500;
/** A finger wanders this far while it means to keep still. */
const STILL_POINTS = 10;
/** The second tap of a double tap comes within this time. */
const DOUBLE_TAP_MS = 500;

export interface PressListener {
  /** True from a finger's landing until no gesture can still come of it. */
  onHeld(held: boolean): void;
  onLongPress(x: number, y: number): void;
}

/** Watches for the two things that MapLibre's own gestures don't tell. */
export function watchPresses(element: HTMLElement, listener: PressListener, signal: AbortSignal) {
  const fingers = new Map<number, PointerEvent>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const letGoSoon = () => (timer = setTimeout(() => listener.onHeld(false), DOUBLE_TAP_MS));

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  function land(event: PointerEvent) {
    cancel();
    if (event.isPrimary) fingers.clear();
    fingers.set(event.pointerId, event);
    listener.onHeld(true);
    if (fingers.size > 1 || event.button !== 0) return;
    const { left, top } = element.getBoundingClientRect();
    // Waiting one more frame lets in any movement that a busy page has yet to hear of.
    const confirm = () => {
      if (timer === mine) listener.onLongPress(event.clientX - left, event.clientY - top);
    };
    const mine = (timer = setTimeout(() => requestAnimationFrame(confirm), LONG_PRESS_MS));
  }

  function move({ pointerId, clientX, clientY }: PointerEvent) {
    const start = fingers.get(pointerId);
    if (start && Math.hypot(clientX - start.clientX, clientY - start.clientY) > STILL_POINTS) {
      cancel();
    }
  }

  function lift({ pointerId }: PointerEvent) {
    if (!fingers.delete(pointerId)) return;
    cancel();
    if (fingers.size === 0) letGoSoon();
  }

  function wheel() {
    cancel();
    listener.onHeld(true);
    letGoSoon();
  }

  const options = { signal, passive: true, capture: true };
  element.addEventListener('pointerdown', land, options);
  element.addEventListener('wheel', wheel, options);
  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', lift, options);
  window.addEventListener('pointercancel', lift, options);
  signal.addEventListener('abort', cancel);
}
