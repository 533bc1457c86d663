import type { Fix } from '@shunlu/engine/guidance/types';
import type { Language } from '@shunlu/engine/text/language';

/** `off` is the phone's own location switch. `imprecise` is good to a few kilometres only. */
export type LocationAccess =
  'undetermined' | 'denied' | 'off' | 'imprecise' | 'whileInUse' | 'always';

export type Hardware = 'positioning' | 'cellular';

export interface SystemNotice {
  title: string;
  body: string;
}

export interface LocationService {
  access(): Promise<LocationAccess>;
  /** Shows the system's question, if it may still be asked. */
  requestAccess(): Promise<LocationAccess>;
  requestAlways(): Promise<LocationAccess>;
  openSettings(): Promise<void>;
  /** About one fix a second, for one listener at a time. Gives the way to stop. */
  watch(listener: (fix: Fix) => void): Promise<() => void>;
  /** Keeps the fixes coming with the app out of sight. Only the foreground may start it. */
  startBackground(notice: SystemNotice): Promise<void>;
  stopBackground(): Promise<void>;
}

export type AlertTone = 'camera' | 'overLimit';

/** What else in the app is using its audio. */
export type AudioUser = 'camera' | 'clipPlayer';

/** One sound at a time. `speak` and `playTone` settle when it ends, fails or is stopped. */
export interface SoundService {
  hasVoice(language: Language): Promise<boolean>;
  /** Lowers other apps' audio, or gives it back. Giving it back again does no harm. */
  duckOthers(ducked: boolean, sharedWith?: AudioUser): Promise<void>;
  speak(text: string, language: Language, volume: number, stop: AbortSignal): Promise<void>;
  playTone(tone: AlertTone, volume: number, stop: AbortSignal): Promise<void>;
}

/** What keeps a trip going on this device, on screen or off. */
export interface TripHost {
  /** Where the platform can't tell, nothing is missing. */
  missingHardware(): Promise<Hardware | undefined>;
  /** Once a second, in the background too. Returns the way to stop. */
  onTick(listener: () => void): () => void;
  /** Lets waiting touches, fixes and tile reads run. Settles in the background too. */
  nextTurn(): Promise<void>;
  /** Calls the listener with the present state too. Returns the way to stop. */
  watchForeground(listener: (foreground: boolean) => void): () => void;
  keepAwake(awake: boolean): Promise<void>;
  requestNotices(): Promise<void>;
  /** There is one notification, which a second call replaces. */
  showNotice(notice: SystemNotice): Promise<void>;
  clearNotice(): Promise<void>;
}

export interface TrafficService {
  /** The server's answer, not yet checked. Rejects if it is refused, unreachable or slow. */
  cameraStatus(): Promise<unknown>;
}
