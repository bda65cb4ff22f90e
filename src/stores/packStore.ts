import type { PackFile, PackManifestEntry } from '@arzi/core/guide/pack';
import { DEFAULT_LANGUAGE } from '@arzi/core/language';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/services/api/apiError';
import { downloadPackJson, fetchPackManifest } from '@/services/api/packs';
import {
  deletePackFile,
  type InstalledPack,
  PACK_INDEX_FORMAT,
  parsePack,
  readPackFile,
  writePackFile,
} from '@/services/storage/packRepository';

import { createConnectionStore, waitForReconnection } from './connectionStore';
import { createRecordStore, type RecordState } from './recordStore';
import { createSessionApiClient } from './sessionApiClient';
import type { StoreRegistry } from './storeRegistry';

export type DownloadFailure = 'network' | 'damaged' | 'storage';

export type PackDownload =
  | { status: 'waiting' | 'running'; fraction: number }
  | { status: 'failed'; reason: DownloadFailure };

export interface PackState {
  /** By pack id. A completed or cancelled download has no entry. */
  downloads: Partial<Record<string, PackDownload>>;
  /** Installs the server's current version, once online. A failure is reported only in `downloads`. */
  downloadPack: (packId: string) => Promise<void>;
  cancelDownload: (packId: string) => void;
  deletePack: (packId: string) => Promise<void>;
  /** Uninstalls a pack whose file is missing or invalid, so that it can be downloaded again. */
  readPack: (packId: string) => Promise<PackFile>;
}

export function createPackIndexStore({
  services,
}: StoreRegistry): StoreApi<RecordState<{ packs: InstalledPack[] }>> {
  return createRecordStore(services.keyValueStore, PACK_INDEX_FORMAT);
}

function getFailureReason(error: unknown): DownloadFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return error.code === 'invalidResponse' ? 'damaged' : 'network';
}

export function createPackStore({
  services: { fileStore },
  resolve,
}: StoreRegistry): StoreApi<PackState> {
  const connectionStore = resolve(createConnectionStore);
  const fileQueue = new Mutex();
  const controllers = new Map<string, AbortController>();

  function setDownload(packId: string, download: PackDownload | undefined): void {
    if (!download || download.status === 'failed') controllers.delete(packId);
    store.setState(({ downloads }) => ({ downloads: { ...downloads, [packId]: download } }));
  }

  function setIndexEntry(packId: string, entry: InstalledPack | undefined): Promise<void> {
    const { update } = resolve(createPackIndexStore).getState();
    return update(({ packs }) => ({
      packs: packs.filter(({ id }) => id !== packId).concat(entry ?? []),
    }));
  }

  async function installPack(entry: PackManifestEntry, json: string): Promise<void> {
    const articleIds = parsePack(json)?.articles[DEFAULT_LANGUAGE].map(({ id }) => id);
    if (!articleIds) throw new ApiError('invalidResponse');
    await writePackFile(fileStore, entry.id, json);
    await setIndexEntry(entry.id, { ...entry, articleIds });
  }

  async function uninstallPack(packId: string): Promise<void> {
    // The file goes first, since a full device has no room to rewrite the index.
    await deletePackFile(fileStore, packId);
    await setIndexEntry(packId, undefined);
  }

  async function downloadPack(packId: string): Promise<void> {
    if (controllers.has(packId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(packId, controller);
    const reportDownload = (download: PackDownload | undefined): void => {
      if (controllers.get(packId) === controller) setDownload(packId, download);
    };
    const reportProgress = (fraction: number): void =>
      reportDownload({ status: 'running', fraction });

    if (!connectionStore.getState().isOnline) {
      reportDownload({ status: 'waiting', fraction: 0 });
      await waitForReconnection(connectionStore);
    }
    reportProgress(0);
    try {
      const client = resolve(createSessionApiClient);
      const entry = (await fetchPackManifest(client, signal)).find(({ id }) => id === packId);
      if (!entry) throw new ApiError('notFound');
      const json = await downloadPackJson(client, entry, signal, reportProgress);
      if (!signal.aborted) await fileQueue.runExclusive(() => installPack(entry, json));
      reportDownload(undefined);
    } catch (error) {
      reportDownload({ status: 'failed', reason: getFailureReason(error) });
    }
  }

  function cancelDownload(packId: string): void {
    controllers.get(packId)?.abort();
    setDownload(packId, undefined);
  }

  const store: StoreApi<PackState> = createStore<PackState>(() => ({
    downloads: {},
    downloadPack,
    cancelDownload,
    deletePack(packId) {
      cancelDownload(packId);
      return fileQueue.runExclusive(() => uninstallPack(packId));
    },
    readPack: (packId) =>
      fileQueue.runExclusive(async () => {
        const pack = await readPackFile(fileStore, packId);
        if (pack) return pack;
        await uninstallPack(packId);
        throw new Error(`The file of pack "${packId}" is missing or invalid`);
      }),
  }));
  return store;
}
