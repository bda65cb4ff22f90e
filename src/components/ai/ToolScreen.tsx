import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Column, Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { SPACING } from '@/constants/theme';
import type { AiRequest } from '@/hooks/ai/useAiRequest';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { hasErrorCode } from '@/services/api/apiError';

import { BlockerNotice, FailureNotice } from './RequestNotices';
import { ToolResult } from './ToolResult';

interface ToolScreenProps {
  request: AiRequest;
  /** Replaced by Cancel while the request is pending. */
  footer: ReactNode;
  /** The tool's input. */
  children: ReactNode;
}

/** What the six tools share around their input: notices, progress, the result and the sign-in prompt. */
export function ToolScreen({ request, footer, children }: ToolScreenProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { tool, providerName, blocker, isPending, result, error } = request;
  const scrollRef = useRef<ScrollView>(null);
  const scrolledResult = useRef(result);

  function scrollToNewResult({ nativeEvent }: LayoutChangeEvent): void {
    if (scrolledResult.current === result) return;
    scrolledResult.current = result;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.md });
  }

  const pendingFooter = (
    <>
      <Button
        variant="outlined"
        label={t('common:action.cancel')}
        onPress={request.cancelRequest}
      />
      <Row justify="center" style={{ flexGrow: 6, flexShrink: 1 }}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <LiveText variant="bodyStrong">{t('input.pending')}</LiveText>
      </Row>
    </>
  );

  return (
    <Screen
      title={t(`tool.${tool}.name`)}
      caption={t(`tool.${tool}.caption`)}
      scrollRef={scrollRef}
      footer={isPending ? pendingFooter : footer}
    >
      <BlockerNotice blocker={blocker} />
      {children}
      <FailureNotice error={error} />
      {!blocker && !result && (
        <AppText variant="caption" color="onSurfaceMuted">
          {providerName ? t('input.namedRecipient', { providerName }) : t('input.recipient')}
        </AppText>
      )}
      {isPending && <SkeletonCards count={1} />}
      {result && (
        <Column gap="md" onLayout={scrollToNewResult}>
          <ToolResult tool={tool} response={result} />
        </Column>
      )}
      {hasErrorCode(error, 'unauthenticated') && (
        <ConfirmDialog
          icon="person-outline"
          tone="primary"
          title={t('signIn.title')}
          message={t('signIn.message')}
          cancelLabel={t('signIn.decline')}
          confirmLabel={t('signIn.confirm')}
          onClose={request.resetRequest}
          onConfirm={() => navigation.navigate('SignIn')}
        />
      )}
    </Screen>
  );
}
