import { MAX_AUDIO_SECONDS } from '@arzi/core/api/ai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureNotice } from '@/components/media/CaptureNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useMediaRequest } from '@/hooks/ai/useMediaRequest';
import { useVoiceRecorder } from '@/hooks/media/useVoiceRecorder';

import { MediaToolScreen } from './MediaToolScreen';

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function RecordingCard({
  seconds,
  isRecording,
}: {
  seconds: number;
  isRecording: boolean;
}): ReactElement {
  const { t } = useTranslation('ai');
  const tone = isRecording ? 'pink' : 'primary';
  const finishedKey = seconds < MAX_AUDIO_SECONDS ? 'recorded' : 'limitReached';
  return (
    <SurfaceCard style={{ padding: SPACING.xxl, gap: SPACING.lg }}>
      <Column gap="sm" align="center">
        <IconTile
          round
          solid={isRecording}
          icon={isRecording ? 'mic' : 'checkmark'}
          tone={tone}
          size={64}
        />
        <AppText role="timer" variant="display" style={{ fontVariant: ['tabular-nums'] }}>
          {formatDuration(seconds)}
        </AppText>
        <AppText aria-live="polite" variant="secondary" color="onSurfaceVariant" align="center">
          {t(`tool.voice.${isRecording ? 'recording' : finishedKey}`)}
        </AppText>
      </Column>
      <ProgressBar
        label={t('tool.voice.caption')}
        fraction={seconds / MAX_AUDIO_SECONDS}
        tone={tone}
      />
    </SurfaceCard>
  );
}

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
            tone="pink"
            icon="stop"
            label={t('tool.voice.stop')}
            busy={status === 'stopping'}
            onPress={stopRecording}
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
        <RecordingCard seconds={seconds} isRecording={isRecording} />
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
