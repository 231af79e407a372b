import type { Score } from '@/domain/accuracy';
import type { ModuleId } from '@/domain/steps';

/** A path under one of the app's two storage roots. The roots move on iOS, so store no URI. */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface FileStore {
  /** The URI from which the image view and the audio player load `path`. */
  getUri(path: FilePath): string;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: FilePath, content: Uint8Array | string): Promise<void>;
  /** Entry names, not paths. Empty when the directory is missing. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Creates missing parent directories. Rejects when `destination` exists. */
  moveDirectory(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: FilePath): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlEngine {
  /** Opens the app's database, creating it when it is missing. */
  openDatabase(): Promise<SqlConnection>;
  /** Moves the closed database file to `destination`; the next open creates an empty one. */
  moveDatabase(destination: FilePath): Promise<void>;
  /**
   * Calls `task` with the filename by which `ATTACH` addresses `path`. SQLite creates the file when
   * it is missing. `task` must detach it before it settles.
   */
  withAttachableFile<Result>(
    path: FilePath,
    task: (filename: string) => Promise<Result>,
  ): Promise<Result>;
}

export interface PackSource {
  /**
   * Requests `/packs/{moduleId}/{path}` and calls `onChunk` for each part of the body. Rejects on a
   * network error, a status other than 200, an abort of `signal`, or an exception from `onChunk`.
   */
  requestFile(
    moduleId: ModuleId,
    path: string,
    options: { signal: AbortSignal; onChunk: (chunk: Uint8Array) => void },
  ): Promise<void>;
}

/** `stopped`: by `stop` or a later `play`. `interrupted`: by the system, as for a phone call. */
export type PlaybackResult = 'finished' | 'stopped' | 'interrupted';

export interface PlaybackAdapter {
  /** Replaces the current clip. Always settles; rejects when the clip fails to load or stalls. */
  play(uri: string, options: { volume: number; rate: number }): Promise<PlaybackResult>;
  stop(): void;
}

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface RecorderAdapter {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  start(): Promise<void>;
  /** Stores the take at `destination` (.m4a). Rejects when the take is empty or failed. */
  stop(destination: FilePath): Promise<{ durationMs: number }>;
  /** Abandons the take that is starting or in progress, if any. */
  cancel(): Promise<void>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  copyTo(destination: FilePath): Promise<void>;
}

export interface SharingAdapter {
  /** Also resolves when the user cancels the share sheet. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Clock {
  getEpochMs(): number;
  /** Unaffected by changes to the system clock; use it for every duration. */
  getMonotonicMs(): number;
  /** Minutes east of UTC. */
  getUtcOffsetMinutes(): number;
}

export interface SystemAdapter {
  appVersion: string;
  playScoreHaptic(score: Score): void;
  /** Keeps the screen awake until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Consumes Android's back button until the returned function is called. */
  interceptBackButton(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Platform {
  files: FileStore;
  sqlEngine: SqlEngine;
  packSource: PackSource;
  playback: PlaybackAdapter;
  recorder: RecorderAdapter;
  sharing: SharingAdapter;
  clock: Clock;
  system: SystemAdapter;
  createId(): string;
  /** Lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
