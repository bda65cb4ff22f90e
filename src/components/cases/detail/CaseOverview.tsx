import { getCaseFacts, getQuestions } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { findCurrentDeadline } from '@arzi/core/deadlines/openDeadlines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseFeeCheck } from '@/components/appeals/reply/CaseFeeCheck';
import { ReplyReview } from '@/components/appeals/reply/ReplyReview';
import { CaseAttachments } from '@/components/attachments/CaseAttachments';
import { CaseFlagFields } from '@/components/cases/CaseFlagFields';
import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useNow } from '@/hooks/useNow';

import { CaseTimeline } from './CaseTimeline';

/** The Timeline tab. */
export function CaseOverview({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('cases');
  const applyUpdate = useCaseUpdate(record.id);
  const questions = getQuestions(record);
  const now = useNow();
  const { formatSummary } = useDeadlineText();
  const reply = findCurrentDeadline(record, 'reply', now);
  const { status, replyOn } = getCaseFacts(record);
  const hasOutcomeList = replyOn !== undefined && record.direction === 'outgoing';
  const flagFields = status !== 'closed' && (
    <CaseFlagFields
      flags={record}
      onChange={(changes) => void applyUpdate((latest) => ({ ...latest, ...changes }))}
    >
      {reply && <InlineNotice icon="calendar-outline" title={formatSummary(reply, now)} />}
    </CaseFlagFields>
  );
  return (
    <>
      {status !== 'closed' && <CaseFeeCheck record={record} />}
      {status === 'replied' && <ReplyReview record={record} />}
      <CaseTimeline record={record} />
      {reply && flagFields}
      <CaseAttachments record={record} />
      {status !== 'replied' && <ReplyReview record={record} />}
      {!reply && flagFields}
      {questions.length > 0 && !hasOutcomeList && (
        <>
          <GroupHeading title={t('detail.questions')} />
          <SurfaceCard>
            {questions.map(({ id, number, text }) => (
              <Row key={id} align="baseline">
                <AppText variant="bodyStrong">{`${number}.`}</AppText>
                <AppText grow selectable color="onSurfaceVariant">
                  {text}
                </AppText>
              </Row>
            ))}
          </SurfaceCard>
        </>
      )}
    </>
  );
}
