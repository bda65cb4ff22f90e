import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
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
  const hasFailed = lastResult === 'failed';
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: insets.top + SPACING.lg,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    >
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, gap: SPACING.md }}>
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
              {!hasFailed && (
                <AppText color="onSurfaceMuted" align="center">
                  {t('locked.message')}
                </AppText>
              )}
            </>
          )}
        </Column>
        {isLocked && hasFailed && <InlineNotice tone="red" message={t('failed')} />}
      </ScrollView>
      {isLocked && (
        <Button
          label={t('locked.unlock')}
          icon="finger-print"
          busy={isAuthenticating}
          onPress={onUnlock}
        />
      )}
    </View>
  );
}
