import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'map-download';

/** A phone that locks itself suspends the app, and its download with it. */
export function holdScreenOn(on: boolean): void {
  // A browser may refuse. The download then resumes when the page is next looked at.
  (on ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {});
}
