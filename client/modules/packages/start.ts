import { REGIONS } from '@shunlu/engine/geo/coverage';
import { openInstalled } from '@shunlu/engine/updates/installed';
import type { AppStore } from '@/providers/store';
import type { Services } from '@/services';
import type { Connection } from '@/services/network';
import { checkIfDue } from './actions';
import { packagesActions } from './slice';
import { startRegionWorker } from './worker';

const { damageFound, mapOpened, networkAvailable } = packagesActions;

/** Opens the installed maps, then takes up unfinished downloads and the weekly check. */
export async function startPackages(store: AppStore, services: Services): Promise<void> {
  const { dispatch } = store;
  const { mapStorage, network, tripHost } = services;

  for (const region of REGIONS) {
    try {
      const installed = await openInstalled(mapStorage, region);
      if (installed) dispatch(mapOpened(installed));
    } catch {
      dispatch(damageFound(region));
    }
  }
  for (const region of REGIONS) startRegionWorker(store, services, region);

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
