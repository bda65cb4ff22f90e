import type { CatalogueEntry } from '@arzi/core/guide/article';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { useOpenArticle } from '@/hooks/guide/useOpenArticle';
import { createStylesHook } from '@/hooks/useTheme';

import { ArticleCard } from './ArticleCard';

interface BookmarkRowProps {
  entry: CatalogueEntry;
  /** Resolves to whether the bookmark was removed. */
  onRemove: () => Promise<boolean>;
}

export function BookmarkRow({ entry, onRemove }: BookmarkRowProps): ReactElement {
  const { t } = useTranslation('guide');
  const styles = useStyles();
  const openArticle = useOpenArticle();
  // The card moves with the pointer, so the release that ends a swipe can also count as a press.
  const isSwipingRef = useRef(false);

  async function removeOrClose(swipeable: Swipeable): Promise<void> {
    if (!(await onRemove())) swipeable.close();
  }

  return (
    <Swipeable
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={(_direction, swipeable) => void removeOrClose(swipeable)}
      renderRightActions={() => (
        <Column aria-hidden gap="xs" align="center" justify="center" style={styles.swipeAction}>
          <Icon name="trash-outline" tone="red" />
          <AppText variant="label" tone="red">
            {t('bookmarks.swipeAction')}
          </AppText>
        </Column>
      )}
    >
      <ArticleCard
        hasCornerButton
        entry={entry}
        onPress={() => {
          if (!isSwipingRef.current) openArticle(entry.id);
        }}
      />
      <View style={styles.removeButton}>
        <IconButton
          plain
          icon="trash-outline"
          label={t('bookmarks.removeNamed', { title: entry.title })}
          onPress={() => void onRemove()}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  container: { borderRadius: RADII.card, backgroundColor: tones.red.tint },
  swipeAction: { minWidth: 140, paddingHorizontal: SPACING.lg },
  removeButton: { position: 'absolute', top: 2, right: 2 },
}));
