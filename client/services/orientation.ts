import { OrientationLock, lockAsync, supportsOrientationLockAsync } from 'expo-screen-orientation';

/** Both systems leave upside-down out unless asked. Face ID iPhones don't have it at all. */
export async function allowEveryOrientation(): Promise<void> {
  if (await supportsOrientationLockAsync(OrientationLock.ALL)) await lockAsync(OrientationLock.ALL);
}
