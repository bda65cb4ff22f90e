import type { AiResponse, AiTool } from '@arzi/core/api/ai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RelatedArticles } from '@/components/guide/article/RelatedArticles';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';

import { QuestionTransferButton } from './QuestionTransferButton';
import { ReportButton } from './ReportButton';
import { SaveNoteButton } from './SaveNoteButton';

interface ToolResultProps {
  tool: AiTool;
  response: AiResponse;
}

/** The output is untrusted, so it is shown as plain text: no Markdown, links or images. */
export function ToolResult({ tool, response }: ToolResultProps): ReactElement {
  const { t } = useTranslation('ai');
  const copyText = useCopyText();
  const { text, questions, transcript, articleIds } = response;
  return (
    <>
      <SurfaceCard testID="ai-result" style={{ gap: SPACING.md, paddingBottom: SPACING.xs }}>
        <Row>
          <StatusTag tone="violet" icon="sparkles" label={t('result.label')} />
        </Row>
        <AppText selectable variant="article">
          {text}
        </AppText>
        <InlineNotice tone="neutral" message={t('advice')} />
        {questions.length > 0 && <QuestionTransferButton questions={questions} />}
        {tool === 'photo' && <SaveNoteButton output={text} />}
        <Row justify="space-between" wrap style={{ marginTop: -SPACING.sm }}>
          <TextButton
            icon="copy-outline"
            label={t('result.copy')}
            onPress={() => void copyText(text)}
          />
          <ReportButton tool={tool} output={text} />
        </Row>
      </SurfaceCard>
      {transcript ? (
        <SurfaceCard>
          <AppText role="heading" variant="label">
            {t('result.transcript')}
          </AppText>
          <AppText selectable color="onSurfaceVariant">
            {transcript}
          </AppText>
        </SurfaceCard>
      ) : null}
      <RelatedArticles articleIds={articleIds} />
    </>
  );
}
