import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { findUndecidedNotice } from '@arzi/core/deadlines/officerDuties';
import { canDispatchLetter } from '@arzi/core/letters/officer/dispatchLetter';
import { isDecisionKind, type OfficerLetterKind } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

export function HowToSend({
  record,
  kind,
}: {
  record: CaseRecord;
  kind: OfficerLetterKind;
}): ReactElement {
  const { t } = useTranslation('officer');
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <>
      <GroupHeading title={t('sending.title')} caption={t('sending.caption')} />
      <RowGroup>
        <ListRow icon="mail-outline" title={t('sending.sign')} caption={t('sending.signCaption')} />
        {kind === 'transfer' && (
          <ListRow
            icon="person-outline"
            tone="amber"
            title={t('sending.applicant')}
            caption={t('sending.applicantCaption')}
          />
        )}
        {isDecisionKind(kind) && findUndecidedNotice(record) && (
          <ListRow
            icon="people-outline"
            tone="amber"
            title={t('sending.thirdParty')}
            caption={t('sending.thirdPartyCaption')}
          />
        )}
        {canDispatchLetter(record, kind, now) && (
          <ListRow
            icon="checkmark-done-outline"
            title={t('sending.record')}
            caption={t('sending.recordCaption')}
            onPress={() => navigation.navigate('LetterDispatch', { caseId: record.id, kind })}
          />
        )}
      </RowGroup>
    </>
  );
}
