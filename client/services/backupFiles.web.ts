import { getDocumentAsync } from 'expo-document-picker';
import type { BackupFiles } from './backupFiles';
import { download } from './originFiles.web';

export const backupFiles: BackupFiles = {
  share: async (name, json) => download(name, new Blob([json], { type: 'application/json' })),
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0].file;
  },
};
