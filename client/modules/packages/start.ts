import { REGIONS } from '@shunlu/engine/geo/coverage';
import { openInstalled } from '@shunlu/engine/updates/installed';
import type { AppStore, RootState } from '@/providers/store';
import { watch } from '@/providers/watch';
import type { Services } from '@/services';
import type { Connection } from '@/services/network';
import { checkIfDue } from './actions';
import { packagesActions } from './slice';
import { startRegionWorker } from './worker';

const { damageFound, mapOpened, networkAvailable } = packagesActions;

const selectAwaited = ({ packages }: RootState) =>
  Object.values(packages.tasks).some(
    ({ state, automatic }) => state === 'downloading' && !automatic
  );

/** Opens the installed maps, then takes up unfinished downloads and the weekly check. */
export async function startPackages(store: AppStore, services: Services): Promise<void> {
  const { dispatch } = store;
  const { holdScreenOn, mapStorage, network, tripHost } = services;

  for (const region of REGIONS) {
    try {
      const installed = await openInstalled(mapStorage, region);
      if (installed) dispatch(mapOpened(installed));
    } catch {
      dispatch(damageFound(region));
    }
  }
  for (const region of REGIONS) startRegionWorker(store, services, region);

  if (selectAwaited(store.getState())) holdScreenOn(true);
  watch(store, selectAwaited, (awaited) => holdScreenOn(awaited));

  function catchUp({ online, metered }: Connection): void {
    if (!online) return;
    dispatch(networkAvailable({ metered }));
    dispatch(checkIfDue());
  }
  network.watch(catchUp);
  tripHost.watchForeground((foreground) => {
    if (foreground) void network.current().then(catchUp);
  });
}
