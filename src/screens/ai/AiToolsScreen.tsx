import { AI_TOOLS, type AiTool } from '@arzi/core/api/ai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentSheet } from '@/components/ai/ConsentSheet';
import { BlockerNotice } from '@/components/ai/RequestNotices';
import { TOOL_STYLES } from '@/components/ai/toolStyles';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ShortcutCard, ShortcutGrid } from '@/components/ui/ShortcutCard';
import { TextButton } from '@/components/ui/TextButton';
import { useAiConsent } from '@/hooks/ai/useAiConsent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/services/toast';
import { getInputKind } from '@/stores/aiConsentStore';

export default function AiToolsScreen(): ReactElement {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { acceptedAt, isLoading, withdrawConsent } = useAiConsent();
  const [consentTool, setConsentTool] = useState<AiTool>();

  function openTool(tool: AiTool): void {
    // The tool's screen also checks consent, and waits for it to load.
    if (isLoading || acceptedAt[getInputKind(tool)]) navigation.navigate('AiTool', { tool });
    else setConsentTool(tool);
  }

  async function handleWithdrawal(): Promise<void> {
    if (await withdrawConsent()) showToast('success', t('consent.withdrawn'));
  }

  return (
    <Screen title={t('title')} caption={t('caption')}>
      {!isOnline && <BlockerNotice blocker="offline" />}
      <ShortcutGrid>
        {AI_TOOLS.map((tool) => (
          <ShortcutCard
            key={tool}
            {...TOOL_STYLES[tool]}
            label={t(`tool.${tool}.name`)}
            caption={t(`tool.${tool}.caption`)}
            onPress={() => openTool(tool)}
          />
        ))}
      </ShortcutGrid>
      <Column gap="sm" align="center">
        <Row>
          <Icon name="sparkles-outline" size={18} color="primary" />
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('advice')}
          </AppText>
        </Row>
        <AppText variant="caption" color="onSurfaceMuted" align="center">
          {t('accountHint')}
        </AppText>
        {Object.keys(acceptedAt).length > 0 && (
          <TextButton label={t('consent.withdraw')} onPress={() => void handleWithdrawal()} />
        )}
      </Column>
      {consentTool && (
        <ConsentSheet
          tool={consentTool}
          onClose={(isAllowed) => {
            setConsentTool(undefined);
            if (isAllowed) navigation.navigate('AiTool', { tool: consentTool });
          }}
        />
      )}
    </Screen>
  );
}
