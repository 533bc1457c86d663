import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface BackupFiles {
  /** Hands a JSON file to the share sheet. */
  share(name: string, json: string): Promise<void>;
  /** Nothing if the user cancels. */
  pick(): Promise<PickedFile | undefined>;
}

export const backupFiles: BackupFiles = {
  async share(name, json) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pick() {
    // Any type, since chat apps and cloud drives often label a .json file as plain bytes.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets ? new File(assets[0].uri) : undefined;
  },
};
