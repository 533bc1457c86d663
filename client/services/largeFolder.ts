import type { Directory } from 'expo-file-system';
import { shunluDevice } from '@/modules/native/shunluDevice';

/** Makes a folder that backups leave out, since maps and clips would fill the owner's iCloud. */
export function ensureLargeFolder(folder: Directory): void {
  if (folder.exists) return;
  folder.create();
  shunluDevice.excludeFromBackup(folder.uri);
}
