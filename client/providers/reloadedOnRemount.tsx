import { reloadAppAsync } from 'expo';
import { useEffect, type ComponentType } from 'react';

/**
 * Android may destroy the app's activity and keep its process. expo-speech then shuts its engine
 * down for good, so a root that is mounted a second time starts the app and its modules afresh.
 */
export function reloadedOnRemount(App: ComponentType): ComponentType {
  const mounts = { count: 0 };
  return function MountedOnce() {
    useEffect(() => {
      if (++mounts.count > 1) void reloadAppAsync('The activity was made anew');
    }, []);
    return <App />;
  };
}
