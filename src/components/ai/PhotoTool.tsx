import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { CaptureNotice } from '@/components/media/CaptureNotice';
import { Button } from '@/components/ui/Button';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useMediaRequest } from '@/hooks/ai/useMediaRequest';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';

import { MediaToolScreen } from './MediaToolScreen';

export function PhotoTool(): ReactElement {
  const { t } = useTranslation('ai');
  const request = useMediaRequest('photo');
  const { file, result, blocker } = request;
  const { status, openPicker } = usePhotoPicker(request.attachFile);
  const isDisabled = status === 'picking' || !!blocker;
  return (
    <MediaToolScreen
      request={request}
      captureButtons={
        <>
          <Button
            grow
            variant="outlined"
            icon="image-outline"
            label={t('tool.photo.library')}
            disabled={isDisabled}
            onPress={() => openPicker('library')}
          />
          <Button
            grow
            variant={result ? 'outlined' : 'filled'}
            icon="camera-outline"
            label={t('tool.photo.camera')}
            disabled={isDisabled}
            onPress={() => openPicker('camera')}
          />
        </>
      }
    >
      <CaptureNotice device="camera" status={status} />
      {(file || !result) && (
        <>
          <SurfaceCard>
            {file ? (
              <Image
                accessible
                aria-label={t('tool.photo.preview')}
                source={{ uri: file.uri }}
                resizeMode="contain"
                style={{ height: 380 }}
              />
            ) : (
              <EmptyPlaceholder
                icon="document-text-outline"
                title={t('tool.photo.title')}
                message={t('tool.photo.instructions')}
              />
            )}
          </SurfaceCard>
          <InlineNotice tone="amber" icon="eye-off-outline" message={t('consent.photo.warning')} />
        </>
      )}
    </MediaToolScreen>
  );
}
