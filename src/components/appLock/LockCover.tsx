import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column } from '@/components/ui/Layout';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { createAppLockStore } from '@/stores/appLockStore';

interface LockCoverProps {
  /** False while the content is only hidden from the app switcher. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockCover({ isLocked, onUnlock }: LockCoverProps): ReactElement {
  const { t } = useTranslation('appLock');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isAuthenticating, lastResult } = useAppStore(createAppLockStore, (state) => state);
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: insets.top + SPACING.lg,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    >
      <Column align="center">
        <Wordmark />
      </Column>
      <Column gap="md" align="center" justify="center" style={{ flexGrow: 1 }}>
        <IconTile icon="lock-closed-outline" size={88} round />
        {isLocked && (
          <>
            <AppText variant="headline" role="heading" align="center">
              {t('locked.title')}
            </AppText>
            <AppText color="onSurfaceMuted" align="center">
              {t('locked.message')}
            </AppText>
          </>
        )}
      </Column>
      {isLocked && lastResult === 'failed' && <InlineNotice tone="red" message={t('failed')} />}
      {isLocked && (
        <Button
          label={t('locked.unlock')}
          icon="finger-print"
          busy={isAuthenticating}
          onPress={onUnlock}
        />
      )}
    </ScrollView>
  );
}
