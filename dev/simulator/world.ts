import type { Hardware, LocationAccess } from '@/services/driving/types';

/** All that the panel or a test can change about the car and the phone. */
export interface Controls {
  /** `route` drives only while there is a route to follow, and `roam` also without one. */
  driving: 'parked' | 'route' | 'roam';
  /** Left out, the car goes at each road's own pace. */
  speedKmh?: number;
  /** Simulated seconds in a real one. At 0, time passes only through `run`. */
  timeScale: number;
  /** With `auto` there is a signal everywhere but in tunnels. */
  signal: 'auto' | 'on' | 'off';
  /** Puts every fix this far to the car's right. */
  sideOffsetM: number;
  online: boolean;
  access: LocationAccess;
  foreground: boolean;
  hot: boolean;
  voiceInstalled: boolean;
  /** The app reads it once, as it starts. */
  missingHardware?: Hardware;
  landscape: boolean;
}

/** Something that the driver heard, or was sent as a notification. */
export interface LogEntry {
  t: number;
  kind: 'voice' | 'tone' | 'notice';
  text: string;
}

const DEFAULTS: Controls = {
  driving: 'route',
  timeScale: 1,
  signal: 'auto',
  sideOffsetM: 0,
  online: true,
  access: 'always',
  foreground: true,
  hot: false,
  voiceInstalled: true,
  landscape: false,
};

export function createChannel<T = void>() {
  const listeners = new Set<(value: T) => void>();
  return {
    send: (value: T) => listeners.forEach((listener) => listener(value)),
    listen(listener: (value: T) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The controls and the log, with word of each change. */
export function createWorld(initial: Partial<Controls>) {
  let controls = { ...DEFAULTS, ...initial };
  let log: readonly LogEntry[] = [];
  const changes = createChannel<Partial<Controls>>();
  return {
    controls: () => controls,
    log: () => log,
    listen: changes.listen,
    set(changed: Partial<Controls>): void {
      controls = { ...controls, ...changed };
      changes.send(changed);
    },
    note(entry: LogEntry): void {
      log = [...log, entry];
      changes.send({});
    },
  };
}

export type World = ReturnType<typeof createWorld>;
