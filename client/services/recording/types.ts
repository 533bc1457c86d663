import type { ComponentType } from 'react';

/** Of the camera and the microphone together. */
export type CameraAccess = 'undetermined' | 'granted' | 'denied';

/** Two five-minute clips at this rate, with sound, fit the smallest cap of 500 MB. */
export const VIDEO_BITS_PER_SECOND = 5_000_000;

/** A take is a recording in the camera's own folder, which is not yet filed as a clip. */
export interface Recorder {
  access(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
  /** Where a refusal can be taken back. */
  openSettings(): Promise<void>;
  /** The camera is on for as long as this is mounted. It can record only with `recording` set. */
  Viewfinder: ComponentType<{ recording: boolean }>;
  /** Starts once the camera is on, and gives the take when its file is closed. One at a time. */
  record(limits: { seconds: number; bytes: number }): Promise<string>;
  /** Ends the take early. One that had not begun is rejected. */
  stop(): void;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** Files go by name and never by path, since iOS moves the app's folder at an update. */
export interface ClipFiles {
  clips(): Promise<StoredFile[]>;
  takes(): Promise<StoredFile[]>;
  /** Moves a take among the clips, named by the id and its own extension. */
  keep(take: string, id: string): Promise<StoredFile>;
  remove(name: string): Promise<void>;
  /** Nothing for a file that won't play. */
  playableSeconds(name: string): Promise<number | undefined>;
  uriOf(name: string): Promise<string>;
  share(name: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface DeviceHealth {
  /** It has a hardware video encoder and 2 GB of memory. */
  canRecord(): Promise<boolean>;
  /** Hot is a serious thermal state or worse. Both watches report the present state too. */
  watchHeat(listener: (hot: boolean) => void): void;
  watchLowPower(listener: (lowPower: boolean) => void): void;
}
