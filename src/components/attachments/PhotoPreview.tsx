import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SPACING } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/attachments/usePhotoUri';
import { useTheme } from '@/hooks/useTheme';

import type { AttachmentProps } from './AttachmentLoader';

const ZOOM_SCALE = 2.5;
const WINDOW_HEIGHT_FRACTION = 0.58;

export function PhotoPreview({ record, attachment }: AttachmentProps): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const { value: uri, hasFailed, retry } = usePhotoUri(record.id, attachment);
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_SCALE : 1;
  const width = windowSize.width - 2 * SPACING.lg;
  const height = Math.round(windowSize.height * WINDOW_HEIGHT_FRACTION);
  if (hasFailed) {
    return (
      <EmptyPlaceholder
        kind="failure"
        icon="image-outline"
        title={t('common:loadFailure.title')}
        message={t('fault.unreadable')}
        action={{ label: t('common:action.retry'), onPress: retry }}
      />
    );
  }
  return (
    <View style={[styles.frame, { height, backgroundColor: colors.outlineVariant }]}>
      {uri ? (
        <>
          <ScrollView nestedScrollEnabled>
            <ScrollView horizontal>
              <Image
                alt={attachment.name}
                aria-label={attachment.name}
                source={{ uri }}
                resizeMode="contain"
                style={{ width: width * scale, height: height * scale }}
              />
            </ScrollView>
          </ScrollView>
          <View style={styles.zoomButton}>
            <IconButton
              icon={isZoomed ? 'contract-outline' : 'expand-outline'}
              label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </View>
        </>
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderRadius: RADII.card, overflow: 'hidden' },
  zoomButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
