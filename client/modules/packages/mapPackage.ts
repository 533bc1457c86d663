import { createSelector } from '@reduxjs/toolkit';
import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';
import { dataDateOf } from '@shunlu/engine/updates/edition';
import type { RootState } from '@/providers/store';
import type { Offer, Task } from './slice';

/** A region as the screens show it: the installed map, or else the one on offer. */
export interface MapPackage {
  region: Region;
  state: 'none' | 'downloading' | 'installed' | 'failed';
  version?: string;
  dataDate?: string;
  sizeBytes?: number;
  installedAt?: number;
  damaged: boolean;
  /** A different map from the installed one. */
  update?: Offer;
  task?: Task;
}

function stateOf(installed: boolean, damaged: boolean, task?: Task): MapPackage['state'] {
  if (task && task.state !== 'removing') return task.failure ? 'failed' : 'downloading';
  if (damaged) return 'failed';
  return installed ? 'installed' : 'none';
}

/** Every region that is on the phone, on its way, or on offer. */
export const selectPackages = createSelector(
  (state: RootState) => state.packages,
  (packages): MapPackage[] =>
    REGIONS.flatMap((region) => {
      const installed = packages.installed[region];
      const offer = packages.offers[region];
      const task = packages.tasks[region];
      const damaged = packages.damaged[region] !== undefined;
      if (!installed && !offer && !task && !damaged) return [];
      const header = installed?.map.header;
      return {
        region,
        state: stateOf(!!installed, damaged, task),
        version: header?.mapVersion ?? offer?.version,
        dataDate: header ? dataDateOf(header) : offer?.dataDate,
        sizeBytes: (installed ?? offer)?.sizeBytes,
        installedAt: installed?.installedAt,
        damaged,
        update: installed && offer?.editionId !== installed.editionId ? offer : undefined,
        task,
      };
    })
);

/** How much of a download has arrived, from 0 to 1. */
export function shareOf({ state, task }: MapPackage): number {
  if (state === 'installed') return 1;
  if (!task?.progress) return 0;
  const { doneBytes, totalBytes } = task.progress;
  return totalBytes === 0 ? 1 : doneBytes / totalBytes;
}

/** The finer state that a screen puts into words. */
export function statusOf(pack: MapPackage) {
  const { task, damaged, update, installedAt } = pack;
  const installed = installedAt !== undefined;
  if (!task) {
    if (damaged) return 'damaged';
    if (update) return 'update';
    return installed ? 'installed' : 'none';
  }
  if (task.state === 'asking') return 'awaitingWifi';
  if (task.state !== 'downloading') return task.state;
  if (!task.progress) return 'starting';
  if (shareOf(pack) === 1) return 'installing';
  return installed ? 'updating' : 'downloading';
}

export type Status = ReturnType<typeof statusOf>;
