import { PackageError } from '@shunlu/engine/format/bytes';
import { CHUNK_BYTES } from '@shunlu/engine/format/header';
import type { MapFolder } from '@shunlu/engine/updates/types';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shunluDevice } from '@/modules/native/shunluDevice';
import { ensureLargeFolder } from '../largeFolder';

// Among the documents, since the system may empty the cache just before a drive with no signal.
const directory = () => new Directory(Paths.document, 'maps');
const fileNamed = (name: string) => new File(directory(), name);

/** The open files of the maps in use. A removed file's space is freed only once it is closed. */
const readers = new Map<string, FileHandle[]>();

function atChunk<T>(file: File, index: number, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    handle.offset = index * CHUNK_BYTES;
    return work(handle);
  } finally {
    handle.close();
  }
}

export const mapFolder: MapFolder = {
  list: async () => (directory().exists ? directory().list() : []).map(({ name }) => name),

  async readChunk(name, index) {
    // Handles and digests are synchronous: without this, checking a map would freeze the screen.
    await shunluDevice.nextTurn();
    const file = fileNamed(name);
    if (!file.exists) return new Uint8Array();
    return atChunk(file, index, FileMode.ReadOnly, (handle) => handle.readBytes(CHUNK_BYTES));
  },

  async writeChunk(name, index, bytes) {
    const file = fileNamed(name);
    if (!file.exists) {
      ensureLargeFolder(directory());
      file.create();
    }
    atChunk(file, index, FileMode.ReadWrite, (handle) => handle.writeBytes(bytes));
  },

  async open(name) {
    const handle = fileNamed(name).open(FileMode.ReadOnly);
    readers.set(name, [...(readers.get(name) ?? []), handle]);
    return {
      size: handle.size ?? 0,
      read(offset, length) {
        handle.offset = offset;
        const bytes = handle.readBytes(length);
        if (bytes.length < length) throw new PackageError('cut-off', 'the map data is cut off');
        return bytes;
      },
    };
  },

  async remove(name) {
    readers.get(name)?.forEach((handle) => handle.close());
    readers.delete(name);
    fileNamed(name).delete();
  },

  // iOS gives null where it can't tell. A write that then fails is reported as it happens.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
