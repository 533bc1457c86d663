import { cpSync } from 'node:fs';
import { downloadRegion } from '@shunlu/engine/updates/download';
import { failureOf, type UpdateFailure } from '@shunlu/engine/updates/failure';
import { openInstalled, switchTo, tidyRegion } from '@shunlu/engine/updates/installed';
import axios from 'axios';
import { expect, vi } from 'vitest';
import { disk } from '@/__tests__/support/diskFileSystem';
import { mapFolder } from '@/services/maps/mapFolder';
import { mapServerOver } from '@/services/maps/mapServer';
import { sha256 } from '@/services/maps/sha256';
import { scratchDir } from '../../../dev/maps/scratch';
import type { FillerPackage } from '../../../dev/packages/filler';

// The phone's own services run here. Only the two native modules under them are stood in for.
vi.mock('expo-file-system', () => import('@/__tests__/support/diskFileSystem'));
vi.mock('expo-crypto', () => import('@/__tests__/support/nodeCrypto'));
vi.mock('@/modules/native/shunluDevice', () => ({
  shunluDevice: { excludeFromBackup() {}, nextTurn: () => new Promise(setImmediate) },
}));

/** A phone that is new, or a copy of the one whose documents are in `copyOf`. */
export function newPhone(serverUrl: string, copyOf?: string) {
  const root = scratchDir();
  if (copyOf) cpSync(copyOf, root, { recursive: true });
  disk.mount(root);
  const storage = { folder: mapFolder, sha256 };
  const region = 'taiwan';
  const nothing = async () => {};

  return {
    root,
    storage,
    restart: () => disk.mount(root),

    /** Takes the steps that the app takes, and gives their failure if they have one. */
    async install(): Promise<UpdateFailure | undefined> {
      const stop = new AbortController();
      const server = mapServerOver(axios.create({ baseURL: serverUrl }), stop.signal);
      try {
        const download = {
          region,
          server,
          storage,
          onProgress: nothing,
          beforeFetch: nothing,
          wait: nothing,
        } as const;
        await switchTo(storage, await downloadRegion(download), Date.now());
        await tidyRegion(storage, region);
      } catch (error) {
        return failureOf(error);
      } finally {
        stop.abort();
      }
    },

    /** Which of these is installed. Every byte of every section must be that package's. */
    async wholeMap(...candidates: FillerPackage[]): Promise<string | undefined> {
      const map = (await openInstalled(storage, region))?.map;
      if (!map) return undefined;
      const { mapVersion } = map.header;
      const { sections } = candidates.find((each) => each.mapVersion === mapVersion)!;
      for (const [name, bytes] of Object.entries(sections)) {
        const section = map.section(name);
        expect(Buffer.compare(section.read(0, section.size), bytes), name).toBe(0);
      }
      return mapVersion;
    },
  };
}
