import { getDocumentAsync } from 'expo-document-picker';
import type { BackupFiles } from './backupFiles';

export const backupFiles: BackupFiles = {
  async share(name, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0].file;
  },
};
