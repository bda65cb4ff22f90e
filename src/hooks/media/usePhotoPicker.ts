import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/useStores';
import {
  CameraDeniedError,
  type PhotoSource,
  pickPhoto,
  recoverPhoto,
} from '@/services/media/photos';
import type { MediaFile } from '@/services/platform/mediaCache';

export interface PhotoPicker {
  status: 'idle' | 'picking' | 'denied' | 'failed';
  openPicker: (source: PhotoSource) => void;
}

/** Passes `onPhoto` each picked photo and, on mount, one that an interrupted picker left. */
export function usePhotoPicker(onPhoto: (photo: MediaFile) => Promise<void>): PhotoPicker {
  const services = useServices();
  const [status, setStatus] = useState<PhotoPicker['status']>('idle');

  function receivePhoto(pendingPhoto: Promise<MediaFile | undefined>): void {
    pendingPhoto
      .then((photo) => photo && onPhoto(photo))
      .then(
        () => setStatus('idle'),
        (error) => setStatus(error instanceof CameraDeniedError ? 'denied' : 'failed'),
      );
  }

  const receiveInterruptedPhoto = useEffectEvent(() => receivePhoto(recoverPhoto(services)));
  useEffect(() => receiveInterruptedPhoto(), []);

  return {
    status,
    openPicker(source) {
      setStatus('picking');
      receivePhoto(pickPhoto(services, source));
    },
  };
}
