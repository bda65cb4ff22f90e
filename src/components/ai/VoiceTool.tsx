import { MAX_AUDIO_SECONDS } from '@arzi/core/api/ai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureNotice } from '@/components/media/CaptureNotice';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useMediaRequest } from '@/hooks/ai/useMediaRequest';
import { useVoiceRecorder } from '@/hooks/media/useVoiceRecorder';

import { MediaToolScreen } from './MediaToolScreen';
import { RecordingCard } from './RecordingCard';

export function VoiceTool(): ReactElement {
  const { t } = useTranslation('ai');
  const request = useMediaRequest('voice');
  const { file, result, blocker } = request;
  const { status, seconds, startRecording, stopRecording } = useVoiceRecorder(
    MAX_AUDIO_SECONDS,
    request.attachFile,
  );
  const isRecording = status === 'recording' || status === 'stopping';
  return (
    <MediaToolScreen
      request={request}
      captureButtons={
        isRecording ? (
          <Button
            grow
            disabled
            icon="sparkles-outline"
            label={t('tool.voice.submit')}
            onPress={request.sendFile}
          />
        ) : (
          <Button
            grow
            variant={result ? 'outlined' : 'filled'}
            icon="mic-outline"
            label={t('tool.voice.start')}
            busy={status === 'starting'}
            disabled={!!blocker}
            onPress={() => {
              request.resetRequest();
              startRecording();
            }}
          />
        )
      }
    >
      <CaptureNotice device="microphone" status={status} />
      {isRecording || file ? (
        <RecordingCard
          seconds={seconds}
          isRecording={isRecording}
          isStopping={status === 'stopping'}
          onStop={stopRecording}
        />
      ) : (
        !result && (
          <SurfaceCard>
            <EmptyPlaceholder
              icon="mic-outline"
              title={t('tool.voice.title')}
              message={t('tool.voice.instructions')}
            />
          </SurfaceCard>
        )
      )}
    </MediaToolScreen>
  );
}
