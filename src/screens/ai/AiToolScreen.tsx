import { formatQuestions } from '@arzi/core/ai/draftQuestions';
import { AI_TOOLS } from '@arzi/core/api/ai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleTool } from '@/components/ai/ArticleTool';
import { ConsentSheet } from '@/components/ai/ConsentSheet';
import { PhotoTool } from '@/components/ai/PhotoTool';
import { TextTool } from '@/components/ai/TextTool';
import { VoiceTool } from '@/components/ai/VoiceTool';
import { CaseLoader } from '@/components/cases/CaseLoader';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { useAiConsent } from '@/hooks/ai/useAiConsent';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { getInputKind } from '@/stores/aiConsentStore';

import AiToolsScreen from './AiToolsScreen';

export default function AiToolScreen(): ReactElement {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  const { tool, articleId, caseId } = useRouteParams<'AiTool'>();
  const { acceptedAt, isLoading } = useAiConsent();

  if (!AI_TOOLS.includes(tool)) return <AiToolsScreen />;
  if (!acceptedAt[getInputKind(tool)]) {
    return (
      <Screen title={t(`tool.${tool}.name`)} caption={t(`tool.${tool}.caption`)}>
        {!isLoading && (
          <ConsentSheet tool={tool} onClose={(isAllowed) => isAllowed || navigation.goBack()} />
        )}
      </Screen>
    );
  }
  if (tool === 'voice') return <VoiceTool />;
  if (tool === 'photo') return <PhotoTool />;
  if (articleId) return <ArticleTool tool={tool} articleId={articleId} />;
  if (!caseId) return <TextTool tool={tool} initialText="" />;
  return (
    <CaseLoader caseId={caseId}>
      {(record) => (
        <TextTool tool={tool} initialText={formatQuestions(record)}>
          <InlineNotice icon="lock-closed-outline" message={t('input.questionsOnly')} />
        </TextTool>
      )}
    </CaseLoader>
  );
}
