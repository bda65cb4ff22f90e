import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import type { PhotoPicker } from '@/hooks/media/usePhotoPicker';
import type { VoiceRecorder } from '@/hooks/media/useVoiceRecorder';
import { useServices } from '@/hooks/useStores';

interface CaptureNoticeProps {
  device: 'camera' | 'microphone';
  status: PhotoPicker['status'] | VoiceRecorder['status'];
}

/** Reports a failed capture, or a denied permission with a link to the system settings. */
export function CaptureNotice({ device, status }: CaptureNoticeProps): ReactElement | null {
  const { t } = useTranslation(['ai', 'common']);
  const { openSystemSettings } = useServices();
  if (status === 'failed')
    return <InlineNotice scrollsIntoView tone="red" message={t(`${device}.failed`)} />;
  if (status !== 'denied') return null;
  return (
    <InlineNotice
      scrollsIntoView
      tone="amber"
      title={t(`${device}.deniedTitle`)}
      message={t(`${device}.deniedMessage`)}
      actions={[
        { label: t('common:action.openSettings'), onPress: () => void openSystemSettings() },
      ]}
    />
  );
}
