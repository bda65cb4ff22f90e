import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { getCoverStyle } from '@/components/learning/coverStyles';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { PackListItem } from '@/hooks/packs/usePackList';
import { usePackDownload } from '@/hooks/packs/usePacks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

const MIN_COVER_WIDTH = 90;

export function BookCover({ pack, isInstalled }: PackListItem): ReactElement {
  const { t } = useTranslation(['learning', 'packs']);
  const navigation = useAppNavigation();
  const language = useLanguage();
  const styles = useStyles();
  const { tones } = useTheme();
  const download = usePackDownload(pack.id);
  const { icon, tone } = getCoverStyle(pack.id);

  function getDownloadLabel(): string {
    if (download?.status === 'running') {
      return t('packs:downloading', { percentage: Math.round(download.fraction * 100) });
    }
    return isInstalled ? t('book.downloaded') : t('book.notDownloaded');
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('Book', { bookId: pack.id })}
      style={[styles.book, { flexBasis: MIN_COVER_WIDTH * PixelRatio.getFontScale() }]}
    >
      <Column
        gap="md"
        justify="space-between"
        style={[styles.cover, { backgroundColor: tones[tone].accent }]}
      >
        <View style={styles.spine} />
        <Icon name={icon} size={22} color="onPrimary" />
        <AppText variant="label" color="onPrimary">
          {pack.title[language]}
        </AppText>
      </Column>
      <Row gap="xs">
        <Icon
          name={isInstalled ? 'checkmark-circle' : 'cloud-download-outline'}
          size={14}
          color={isInstalled ? 'primary' : 'onSurfaceMuted'}
        />
        <AppText variant="caption" color="onSurfaceMuted">
          {getDownloadLabel()}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  book: { flexGrow: 1, gap: SPACING.xs },
  cover: {
    flexGrow: 1,
    minHeight: 116,
    paddingVertical: SPACING.md,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.field,
    borderTopLeftRadius: SPACING.xs,
    borderBottomLeftRadius: SPACING.xs,
    overflow: 'hidden',
  },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 6,
    opacity: 0.5,
    backgroundColor: colors.scrim,
  },
}));
