import type { QuestionOutcome } from '@arzi/core/cases/caseSchema';
import type { EventOf } from '@arzi/core/cases/eventSchema';
import { saveEvent } from '@arzi/core/cases/updateCase';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useRefusalGroundText } from '@/hooks/appeals/useRefusalGroundText';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';

import { OutcomeSheet } from './OutcomeSheet';

interface ReplyGroundsRowProps {
  caseId: string;
  reply: EventOf<'replied'>;
}

/** The grounds that a reply cites. They apply to each question without an outcome of its own. */
export function ReplyGroundsRow({ caseId, reply }: ReplyGroundsRowProps): ReactElement {
  const { t } = useTranslation('appeals');
  const applyUpdate = useCaseUpdate(caseId);
  const getGroundText = useRefusalGroundText();
  const [isOpen, setIsOpen] = useState(false);
  const grounds = reply.refusalGrounds ?? [];

  function saveGrounds(outcome: QuestionOutcome): void {
    const refusalGrounds = outcome.status === 'refused' ? outcome.grounds : [];
    void applyUpdate((record) => saveEvent(record, { ...reply, refusalGrounds }));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="ban-outline"
          tone="red"
          title={t('outcomes.groundsTitle')}
          caption={
            grounds.map((ground) => getGroundText(ground).label).join(', ') ||
            t('outcomes.noGrounds')
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <OutcomeSheet
          initialGrounds={grounds}
          onChange={saveGrounds}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
