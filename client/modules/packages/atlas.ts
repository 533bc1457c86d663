import { createSelector } from '@reduxjs/toolkit';
import type { Atlas } from '@shunlu/engine/format/regionMap';
import { REGIONS } from '@shunlu/engine/geo/coverage';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/providers/store';

/** The installed maps, open. The same array until a map is switched in or removed. */
export const selectAtlas = createSelector(
  (state: RootState) => state.packages.installed,
  (installed): Atlas => REGIONS.flatMap((region) => installed[region]?.map ?? [])
);

export const useAtlas = () => useAppSelector(selectAtlas);
