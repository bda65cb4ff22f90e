import { MAX_AUDIO_SECONDS } from '@arzi/core/api/ai';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** expo-audio pauses a recording when the screen turns off, often after 30 s without a touch. */
function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface RecordingCardProps {
  seconds: number;
  isRecording: boolean;
  isStopping: boolean;
  onStop: () => void;
}

/** Stop is not in the footer, where the second tap of a double tap would press Delete or Send. */
export function RecordingCard({
  seconds,
  isRecording,
  isStopping,
  onStop,
}: RecordingCardProps): ReactElement {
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
        <LiveText variant="secondary" color="onSurfaceVariant" align="center">
          {t(`tool.voice.${isRecording ? 'recording' : finishedKey}`)}
        </LiveText>
      </Column>
      <ProgressBar
        label={t('tool.voice.caption')}
        fraction={seconds / MAX_AUDIO_SECONDS}
        tone={tone}
      />
      {isRecording && (
        <Row>
          <WakeLock />
          <Button
            grow
            tone="pink"
            icon="stop"
            label={t('tool.voice.stop')}
            busy={isStopping}
            onPress={onStop}
          />
        </Row>
      )}
    </SurfaceCard>
  );
}
