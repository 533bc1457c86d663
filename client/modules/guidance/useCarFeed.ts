import { useCallback } from 'react';
import { useAppStore } from '@/hooks/useStore';
import type { CarFeed } from '@/modules/map/types';
import type { RootState } from '@/providers/store';
import { watch } from '@/providers/watch';
import { selectView } from './slice';

/** Most ticks move nothing, and need not cross the bridge to the map. */
function selectFrameKey(state: RootState): string {
  const { car, progress } = selectView(state);
  return [
    car?.lat,
    car?.lon,
    car?.headingDeg,
    car?.speedMs,
    progress?.travelledM,
    progress?.stepIndex,
  ].join();
}

export function useCarFeed(): CarFeed {
  const store = useAppStore();
  return useCallback(
    (listener) => {
      function send() {
        const { car, progress } = selectView(store.getState());
        listener({ car, travelledM: progress?.travelledM, stepIndex: progress?.stepIndex });
      }
      send();
      return watch(store, selectFrameKey, send);
    },
    [store]
  );
}
