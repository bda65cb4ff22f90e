import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useServices } from '@/hooks/useStores';

interface CaptureNoticeProps {
  device: 'camera' | 'microphone';
  /** The status of `usePhotoPicker` or `useVoiceRecorder`. */
  status: string;
}

/** Reports a failed capture, or a denied permission with a link to the system settings. */
export function CaptureNotice({ device, status }: CaptureNoticeProps): ReactElement | null {
  const { t } = useTranslation(['ai', 'common']);
  const { openSystemSettings } = useServices();
  if (status === 'failed') return <InlineNotice tone="red" message={t(`${device}.failed`)} />;
  if (status !== 'denied') return null;
  return (
    <InlineNotice
      tone="amber"
      title={t(`${device}.deniedTitle`)}
      message={t(`${device}.deniedMessage`)}
      actions={[
        { label: t('common:action.openSettings'), onPress: () => void openSystemSettings() },
      ]}
    />
  );
}
