import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import { useCallback } from 'react';

import { type LazyValue, useLazyValue } from '@/hooks/useLazyValue';
import { useServices } from '@/hooks/useStores';
import { readPhotoUri } from '@/services/storage/attachmentRepository';

/** The loader belongs to the component, so the decrypted photo is released with it. */
export function usePhotoUri(caseId: string, attachment: Attachment): LazyValue<string> {
  const services = useServices();
  return useLazyValue(
    useCallback(() => readPhotoUri(services, caseId, attachment), [services, caseId, attachment]),
  );
}
