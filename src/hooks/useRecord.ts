import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoreApi } from 'zustand';

import { showToast } from '@/services/toast';
import type { RecordState } from '@/stores/recordStore';
import type { StoreFactory } from '@/stores/storeRegistry';

import { useAppStore } from './useStores';

/** The state of a single-record store. Tells the user when the stored record is unreadable. */
export function useRecord<Value>(
  factory: StoreFactory<StoreApi<RecordState<Value>>>,
): RecordState<Value> {
  const { t } = useTranslation();
  const state = useAppStore(factory, (recordState) => recordState);
  const { unreadableReason } = state;
  useEffect(() => {
    if (unreadableReason) showToast('error', t(`unreadableRecord.${unreadableReason}`));
  }, [unreadableReason, t]);
  return state;
}
