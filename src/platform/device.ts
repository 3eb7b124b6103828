import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export type Unsubscribe = () => void;

export interface TokenStorage {
  /** Resolves to null when `key` has no token, and rejects when the keychain is unavailable. */
  readToken(key: string): Promise<string | null>;
  /** `key` holds only letters, digits, ".", "-" and "_". */
  writeToken(key: string, token: string): Promise<void>;
  removeToken(key: string): Promise<void>;
}

export interface Connectivity {
  checkIsOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** The newest listener runs first, and returns true when it handled the press. */
  addListener(listener: () => boolean): Unsubscribe;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Opens the device-wide location switch, or the app's settings where the OS has no such link. */
  openLocationSettings(): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  text: string;
  mimeType: string;
  /** Uniform Type Identifier, for iOS. */
  uti: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Uploader {
  /** Builds a multipart body whose `file` field holds the file at `uri`. */
  createFormData(file: { uri: string; fileName: string; mimeType: string }): Promise<FormData>;
}

/** The subset of `fetch` that reading a server-sent event stream needs. */
export type FetchStream = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

export interface AppLifecycle {
  isInForeground(): boolean;
  addListener(listener: (isInForeground: boolean) => void): Unsubscribe;
}
