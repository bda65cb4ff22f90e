import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '@/hooks/useStores';
import { createPhotoTargetStore } from '@/stores/photoTargetStore';

import { useAttachmentPicker } from './useAttachmentPicker';

/** Completes an interrupted photo capture when the case that it was for is opened again. */
export function usePhotoRecovery(record: CaseRecord): void {
  const { status, value: target, update } = useAppStore(createPhotoTargetStore, (state) => state);
  const { attachInterruptedPhoto } = useAttachmentPicker(record);
  const completeCapture = useEffectEvent(() => {
    if (target.caseId !== record.id) return;
    attachInterruptedPhoto(target.eventId);
    update(() => ({})).catch(() => undefined);
  });
  useEffect(() => completeCapture(), [status]);
}
