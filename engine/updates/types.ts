import type { ByteSource } from '../format/bytes';

/** The folder that holds a device's maps and nothing else. Files go in and out by `CHUNK_BYTES`. */
export interface MapFolder {
  list(): Promise<string[]>;
  /** Shorter at the file's end, and empty past it or where there is no such file. */
  readChunk(file: string, index: number): Promise<Uint8Array>;
  /** Makes the file if there is none, and leaves its other chunks as they are. */
  writeChunk(file: string, index: number, bytes: Uint8Array): Promise<void>;
  /** Readable until the file is removed. */
  open(file: string): Promise<ByteSource>;
  remove(file: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface MapStorage {
  folder: MapFolder;
  /** In lower-case hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
}

/** Both calls fail with an `UpdateError`. Their answers are not trusted. */
export interface MapServer {
  manifest(): Promise<unknown>;
  range(url: string, offset: number, length: number): Promise<Uint8Array>;
}
