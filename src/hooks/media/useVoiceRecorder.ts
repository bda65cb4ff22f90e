import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useStores';
import type { MediaFile } from '@/services/platform/mediaCache';
import { runSystemActivity } from '@/services/platform/systemActivity';

export interface VoiceRecorder {
  status: 'idle' | 'starting' | 'recording' | 'stopping' | 'denied' | 'failed';
  /** The duration of the running recording or, after it, of the finished one. */
  seconds: number;
  startRecording: () => void;
  stopRecording: () => void;
}

/**
 * Records up to `maxSeconds`. A recording that fails, or that still runs on unmount, is deleted.
 * expo-audio keeps its first listener, so `onRecording` must not depend on later renders.
 */
export function useVoiceRecorder(
  maxSeconds: number,
  onRecording: (recording: MediaFile) => Promise<void>,
): VoiceRecorder {
  const { mediaCache } = useServices();
  const [status, setStatus] = useState<VoiceRecorder['status']>('idle');
  const [finalSeconds, setFinalSeconds] = useState(0);
  const session = useRef<{ uri: string | null }>(undefined);

  function closeSession(nextStatus: VoiceRecorder['status']): void {
    session.current = undefined;
    setStatus(nextStatus);
    setAudioModeAsync({ allowsRecording: false }).catch(() => undefined);
  }

  function abortSession(): void {
    if (session.current?.uri) mediaCache.deleteFile(session.current.uri);
    closeSession('failed');
  }

  // `LOW_QUALITY` is 3gp on Android, which transcription does not accept.
  const recorder = useAudioRecorder(
    RecordingPresets.HIGH_QUALITY,
    ({ isFinished, hasError, url }) => {
      if (!session.current || !(isFinished || hasError)) return;
      if (hasError || !url) return abortSession();
      // Not idle until the caller has the file, so that no second recording starts beside it.
      closeSession('stopping');
      onRecording({ uri: url, name: 'recording.m4a', mimeType: 'audio/mp4' }).then(
        () => setStatus('idle'),
        abortSession,
      );
    },
  );
  const elapsedSeconds = Math.round(useAudioRecorderState(recorder).durationMillis / 1000);

  async function openSession(): Promise<void> {
    session.current = { uri: null };
    setStatus('starting');
    if (!(await runSystemActivity(requestRecordingPermissionsAsync)).granted)
      return closeSession('denied');
    if (!session.current) return;
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    if (!session.current) return;
    session.current.uri = recorder.uri;
    recorder.record({ forDuration: maxSeconds });
    setFinalSeconds(maxSeconds);
    setStatus('recording');
  }

  const handleUnmount = useEffectEvent(() => {
    if (!session.current) return;
    recorder.stop().catch(() => undefined);
    abortSession();
  });
  // A layout effect's cleanup runs before `useAudioRecorder` releases the native recorder.
  useLayoutEffect(() => () => handleUnmount(), []);

  return {
    status,
    seconds: status === 'recording' ? elapsedSeconds : finalSeconds,
    startRecording: () => void openSession().catch(abortSession),
    stopRecording() {
      setFinalSeconds(elapsedSeconds);
      setStatus('stopping');
      recorder.stop().catch(abortSession);
    },
  };
}
