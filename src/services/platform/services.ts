import type { ComponentType, ReactNode } from 'react';

import type { DeviceSecurity } from './deviceSecurity';
import type { FileExchange } from './fileExchange';
import type { MediaCache } from './mediaCache';
import type { Notifier } from './notifier';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  /** `entries` must not be empty. A failure may leave any of them stored; see `writeEntries`. */
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Files private to the app. A path is relative, such as `packs/decisions.json`. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** A failed write leaves the previous content in place. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** The names of the files in a directory, which need not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Deletes the temporary copies left by printing, sharing, picking and recording. */
  clearCache(): Promise<void>;
}

export const SECRET_NAMES = ['sessionToken', 'attachmentKey'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

/** The keychain or keystore. Its values are never backed up or transferred to another device. */
export interface SecretStore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface PdfDocument {
  html: string;
  /** Includes the extension, and contains no user text. */
  fileName: string;
  /** The export of a larger file rejects with `PdfTooLargeError`. */
  maxByteCount?: number;
}

export interface DocumentExporter {
  /** Renders an A4 PDF and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Opens the system's print dialog, which can also save the PDF on the phone. */
  printPdf(document: PdfDocument): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A `CalendarDate` or a `TimeOfDay`, by `mode`; the empty string when unset. */
  value: string;
  /** The formatted value, for screen readers. */
  valueText: string | undefined;
  onChange: (value: string) => void;
  /** The visible field. The picker opens when it is pressed. */
  children: ReactNode;
}

/** Everything that a browser or a test must replace. The entry point passes it to `App`. */
export interface Services {
  /** The API server's address. Without one, every request fails as `notConfigured`. */
  apiUrl: string | undefined;
  /** Calls `listener` with the state of the connection, now and on each change. */
  watchConnection: (listener: (isOnline: boolean) => void) => void;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  mediaCache: MediaCache;
  secretStore: SecretStore;
  documentExporter: DocumentExporter;
  fileExchange: FileExchange;
  notifier: Notifier;
  deviceSecurity: DeviceSecurity;
  DatePicker: ComponentType<DatePickerProps>;
  loadFonts: (assetsByFamily: Record<string, number>) => Promise<void>;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
}
