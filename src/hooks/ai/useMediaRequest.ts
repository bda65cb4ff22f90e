import { type AiMediaTool, MAX_UPLOAD_BYTES, UPLOAD_FIELD_NAME } from '@arzi/core/api/ai';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useStores';
import { hasErrorCode } from '@/services/api/apiError';
import type { MediaFile } from '@/services/platform/mediaCache';

import { type AiRequest, useAiRequest } from './useAiRequest';

export interface MediaRequest extends AiRequest {
  tool: AiMediaTool;
  file: MediaFile | undefined;
  isTooLarge: boolean;
  /** Takes ownership of `file`, and sends nothing. */
  attachFile: (file: MediaFile) => Promise<void>;
  discardFile: () => void;
  sendFile: () => void;
}

/**
 * The file is deleted when its request succeeds, fails or is cancelled, when it is discarded, and on
 * unmount. It outlasts only a prompt to sign in, after which the user must send it again.
 */
export function useMediaRequest(tool: AiMediaTool): MediaRequest {
  const { mediaCache } = useServices();
  const [file, setFile] = useState<MediaFile>();
  const [isTooLarge, setIsTooLarge] = useState(false);
  const isMounted = useRef(false);
  const request = useAiRequest(tool, (error) => {
    if (!hasErrorCode(error, 'unauthenticated')) setFile(undefined);
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (file) mediaCache.deleteFile(file.uri);
    };
  }, [file, mediaCache]);

  async function attachFile(newFile: MediaFile): Promise<void> {
    request.resetRequest();
    let isAccepted = false;
    try {
      const exceedsLimit = (await mediaCache.getByteCount(newFile.uri)) > MAX_UPLOAD_BYTES;
      setIsTooLarge(exceedsLimit);
      isAccepted = isMounted.current && !exceedsLimit;
    } finally {
      if (isAccepted) setFile(newFile);
      else mediaCache.deleteFile(newFile.uri);
    }
  }

  function sendFile(): void {
    if (!file) return;
    const data = new FormData();
    request.sendInput(
      mediaCache.appendToForm(data, UPLOAD_FIELD_NAME, file).then(() => ({ data })),
    );
  }

  return {
    ...request,
    tool,
    file,
    isTooLarge,
    attachFile,
    discardFile: () => setFile(undefined),
    sendFile,
  };
}
