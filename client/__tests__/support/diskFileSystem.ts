import * as fs from 'node:fs';
import path from 'node:path';

// The part of expo-file-system that the app uses, over a real folder. Where the Swift and the Kotlin
// source differ it follows the stricter: nothing opens, lists or deletes what is absent.

export const disk = {
  root: '',
  capacityBytes: Infinity,
  /** The app is killed during the change that takes this below zero, and makes none after it. */
  changesLeft: Infinity,
  /** How much of a write reaches the disk when the kill falls on it. */
  tornShare: 0,
  handles: new Set<FileHandle>(),

  /** A new start of the app on this folder. */
  mount(root: string) {
    disk.handles.forEach((handle) => handle.close());
    Object.assign(disk, { root, capacityBytes: Infinity, changesLeft: Infinity });
  },

  usedBytes: () =>
    fs
      .readdirSync(disk.root, { recursive: true, encoding: 'utf8' })
      .map((name) => fs.statSync(path.join(disk.root, name)))
      .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0),
};

function change(whole: () => void, torn?: () => void): void {
  if (--disk.changesLeft >= 0) return whole();
  if (disk.changesLeft === -1) torn?.();
  throw new Error('the app was killed');
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

class FileHandle {
  offset = 0;
  private readonly descriptor: number;

  constructor(file: string, mode: string) {
    this.descriptor = fs.openSync(file, mode === FileMode.ReadOnly ? 'r' : 'r+');
    disk.handles.add(this);
  }

  private get open(): number {
    if (!disk.handles.has(this)) throw new Error('file handle is closed');
    return this.descriptor;
  }

  get size(): number {
    return fs.fstatSync(this.open).size;
  }

  readBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
    if (bytes.length > 0)
      this.offset += fs.readSync(this.open, bytes, 0, bytes.length, this.offset);
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    const write = (length: number) => {
      this.offset += fs.writeSync(this.open, bytes, 0, Math.floor(length), this.offset);
    };
    const room = Math.max(0, Paths.availableDiskSpace + this.size - this.offset);
    change(
      () => write(Math.min(bytes.length, room)),
      () => write(bytes.length * disk.tornShare)
    );
    if (room < bytes.length) throw new Error('No space left on device');
  }

  close(): void {
    if (disk.handles.delete(this)) fs.closeSync(this.descriptor);
  }
}

class Entry {
  location: string;

  constructor(...parts: (string | Entry)[]) {
    this.location = path.join(
      ...parts.map((part) => (part instanceof Entry ? part.location : part))
    );
  }

  get uri(): string {
    return this.location;
  }

  get name(): string {
    return path.basename(this.location);
  }

  get exists(): boolean {
    return fs.existsSync(this.location);
  }

  delete(): void {
    change(() => fs.rmSync(this.location, { recursive: true }));
  }
}

export class File extends Entry {
  get size(): number {
    return this.exists ? fs.statSync(this.location).size : 0;
  }

  get lastModified(): number | null {
    return this.exists ? Math.floor(fs.statSync(this.location).mtimeMs) : null;
  }

  get extension(): string {
    return path.extname(this.location);
  }

  async move(to: File): Promise<void> {
    if (to.exists) throw new Error('Destination already exists');
    change(() => fs.renameSync(this.location, to.location));
    this.location = to.location;
  }

  create({ intermediates = false } = {}): void {
    change(() => {
      if (intermediates) fs.mkdirSync(path.dirname(this.location), { recursive: true });
      fs.writeFileSync(this.location, '', { flag: 'wx' });
    });
  }

  open(mode = FileMode.ReadWrite): FileHandle {
    return new FileHandle(this.location, mode);
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}): void {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('it already exists');
    change(() => fs.mkdirSync(this.location, { recursive: intermediates }));
  }

  list(): Entry[] {
    return fs
      .readdirSync(this.location, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(disk.root);
  },
  get cache(): Directory {
    const cache = new Directory(disk.root, 'cache');
    fs.mkdirSync(cache.location, { recursive: true });
    return cache;
  },
  get availableDiskSpace(): number {
    return Math.max(0, Math.min(64e9, disk.capacityBytes) - disk.usedBytes());
  },
};
