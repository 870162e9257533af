import type { Socket, SocketListeners } from '@all-one/common';
import type { WebRtc } from '@all-one/room-client';
import type { AudioPlayer, AudioRecorder } from './audio/audio-devices';
import type { AudioSession } from './audio/audio-session';
import type { BackgroundLocation, Battery } from './circles/location-devices';

/** The device capabilities that the client needs. The app's entry point supplies them. */
export interface ClientPlatform {
  sqlite: SqliteStore;
  secureStorage: SecureStorage;
  files: FileStore;
  network: Network;
  webRtc: WebRtc;
  audioSession: AudioSession;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  backgroundLocation: BackgroundLocation;
  battery: Battery;
  /** The name that Settings shows for this device, such as "Pixel 9". */
  deviceName: string;
  /** Returns a version 4 UUID from a cryptographically secure generator. */
  generateUuid(): string;
}

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Executes one statement with positional parameters, and returns its rows keyed by column name. */
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** The device's single SQLite database, with FTS5 and the JSON functions. */
export interface SqliteStore {
  openDatabase(): Promise<SqliteConnection>;
  /** Deletes the database and its encryption key, if they exist. Requires a closed connection. */
  deleteDatabase(): Promise<void>;
}

export interface SecureStorage {
  /** Returns null if `key` is absent. Rejects if the storage is unreadable, as on a locked phone. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** `uploads` is durable. The operating system may empty `downloads` at any time. */
export type FileDirectory = 'uploads' | 'downloads';

export interface FileLocation {
  directory: FileDirectory;
  name: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the uploaded fraction of the file, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface FileStore {
  /** Copies the file at `sourceUri`, such as an image picker's result, to `destination`. */
  copyFile(sourceUri: string, destination: FileLocation): Promise<void>;
  /** Writes the file atomically, so that `findFileUri` never returns a partial file. */
  writeFile(destination: FileLocation, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** POSTs the file as the raw request body. Rejects only on a network error or an abort. */
  uploadFile(source: FileLocation, request: UploadRequest): Promise<HttpResponse>;
  /** Returns a URI that an image or a player can load, or null if the file does not exist. */
  findFileUri(location: FileLocation): Promise<string | null>;
  listFileNames(directory: FileDirectory): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
}

export interface Network {
  fetch(url: string, options: RequestInit): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** Whether the device has a network connection. The server can still be unreachable. */
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes or the device moves to another network. */
  subscribe(listener: () => void): Unsubscribe;
}
