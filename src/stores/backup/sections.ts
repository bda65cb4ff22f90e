import { BackupError } from '@arzi/core/backup/backupError';
import { mergeLearners, selectOwnLearners } from '@arzi/core/backup/mergeLearners';
import type { StoreApi } from 'zustand/vanilla';

import { type DecodedRecord, decodeRecord } from '@/services/storage/storedRecord';
import { createApplicantStore } from '@/stores/applicantStore';
import { createBookmarkStore } from '@/stores/bookmarkStore';
import { createLearningStore } from '@/stores/learningStore';
import { createOfficeStore } from '@/stores/officeStore';
import { createReadingStore, type Reading } from '@/stores/readingStore';
import type { RecordState } from '@/stores/recordStore';
import type { StoreRegistry } from '@/stores/storeRegistry';

/** A single-record store that is part of a backup. */
export interface BackupSection {
  key: string;
  /** The part of the stored `text` that a backup holds, or undefined if it is unreadable. */
  selectText: (text: string) => string | undefined;
  /** Returns the write that merges `text` into the store. Throws a `BackupError` if it is unreadable. */
  prepareMerge: (text: string) => () => Promise<void>;
}

function createSection<Value>(
  store: StoreApi<RecordState<Value>>,
  mergeValues: (local: Value, restored: Value) => Value,
  selectValue = (value: Value): Value => value,
): BackupSection {
  const { format, update } = store.getState();
  const decodeText = (text: string): DecodedRecord<Value> =>
    decodeRecord(text, format.schema, format.schemaVersion);
  return {
    key: format.key,
    selectText(text) {
      const decoded = decodeText(text);
      if (!('value' in decoded)) return undefined;
      return JSON.stringify({ schemaVersion: format.schemaVersion, ...selectValue(decoded.value) });
    },
    prepareMerge(text) {
      const decoded = decodeText(text);
      if ('value' in decoded) return () => update((local) => mergeValues(local, decoded.value));
      const fault = decoded.reason === 'newer' ? 'newerFormat' : 'damaged';
      throw new BackupError(fault, `Record "${format.key}" is ${decoded.reason}`);
    },
  };
}

/** A book's page and scroll offset come from the same side. */
function mergeReading(local: Reading, restored: Reading): Reading {
  const restoredFractions = Object.entries(restored.scrollFractions).filter(
    ([bookId]) => !(bookId in local.lastPageIds),
  );
  return {
    ...local,
    lastPageIds: { ...restored.lastPageIds, ...local.lastPageIds },
    scrollFractions: { ...local.scrollFractions, ...Object.fromEntries(restoredFractions) },
  };
}

/** An allowlist: the session, consents and settings of a device are neither written nor restored. */
export function createBackupSections({ resolve }: StoreRegistry): BackupSection[] {
  return [
    createSection(resolve(createApplicantStore), (local, restored) =>
      local.applicantName || local.address ? local : restored,
    ),
    createSection(resolve(createOfficeStore), (local, restored) => ({
      ...(local.authorityName ? local : restored),
      details: local.details.officerName ? local.details : restored.details,
    })),
    createSection(resolve(createBookmarkStore), ({ bookmarks }, restored) => {
      const articleIds = new Set(bookmarks.map(({ articleId }) => articleId));
      const additions = restored.bookmarks.filter(({ articleId }) => !articleIds.has(articleId));
      return { bookmarks: [...bookmarks, ...additions] };
    }),
    createSection(resolve(createLearningStore), mergeLearners, selectOwnLearners),
    createSection(resolve(createReadingStore), mergeReading),
  ];
}
