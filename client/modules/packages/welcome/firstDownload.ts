import { createSelector } from '@reduxjs/toolkit';
import { RESERVE_BYTES } from '@shunlu/engine/updates/download';
import type { RootState } from '@/providers/store';
import { selectPackages, shareOf, type MapPackage } from '../mapPackage';

function phaseOf(packages: MapPackage[], checking: boolean, checkFailed: boolean) {
  const tasks = packages.flatMap(({ task }) => task?.state ?? []);
  if (tasks.includes('downloading')) return 'downloading';
  if (tasks.includes('failed')) return 'failed';
  if (tasks.length > 0) return tasks.includes('paused') ? 'paused' : 'awaitingWifi';
  if (packages.length > 0 && packages.every(({ state }) => state === 'installed'))
    return 'installed';
  if (checkFailed && !checking) return 'unavailable';
  return packages.length === 0 || checkFailed ? 'looking' : 'offered';
}

/** The first run treats all the regions as one download. */
export const selectFirstDownload = createSelector(
  selectPackages,
  (state: RootState) => state.packages.checking,
  (state: RootState) => state.packages.checkFailure,
  (packages, checking, checkFailure) => {
    const phase = phaseOf(packages, checking, !!checkFailure);
    const bytes = (share: (each: MapPackage) => number) =>
      packages.reduce((sum, each) => sum + (each.sizeBytes ?? 0) * share(each), 0);
    const progress = { doneBytes: bytes(shareOf), totalBytes: bytes(() => 1) };
    const [first] = packages.flatMap(({ task }) => task?.failure ?? []);
    const neededBytes = progress.totalBytes - progress.doneBytes + RESERVE_BYTES;
    const failure = first?.reason === 'no-space' ? { ...first, neededBytes } : first;
    return {
      phase,
      packages,
      progress,
      failure: phase === 'unavailable' ? checkFailure : failure,
    } as const;
  }
);
