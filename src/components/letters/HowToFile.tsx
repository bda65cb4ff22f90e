import { getAllowedEventTypes } from '@arzi/core/cases/allowedEvents';
import { formatDate } from '@arzi/core/dates/formatDate';
import { listRuleValues } from '@arzi/core/jurisdictions/jurisdiction';
import { findCaseJurisdiction } from '@arzi/core/jurisdictions/officeJurisdiction';
import { isAddressedToCommission } from '@arzi/core/letters/addressee';
import { joinSentences } from '@arzi/core/letters/blocks';
import type { CurrentLetter, LetterSource } from '@arzi/core/letters/currentLetter';
import { LETTER_DEFINITIONS } from '@arzi/core/letters/letterDefinitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PortalTextRow } from '@/components/drafting/PortalTextRow';
import { FilingRules } from '@/components/jurisdictions/FilingRules';
import { SeparateBodyNotice } from '@/components/jurisdictions/SeparateBodyNotice';
import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

import { CommissionRow } from './CommissionRow';
import { ConfidenceTag } from './ConfidenceTag';
import { FeeRow } from './FeeRow';
import { PortalRows } from './PortalRows';

interface HowToFileProps extends LetterSource {
  current: CurrentLetter;
  onFixFaults: () => void;
  /** For a letter shown inside its form: stores the form before the letter is marked as filed. */
  flushForm?: () => Promise<boolean>;
}

export function HowToFile({
  record,
  kind,
  jurisdictions,
  current,
  onFixFaults,
  flushForm,
}: HowToFileProps): ReactElement {
  const { t } = useTranslation('letters');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const now = useNow();
  const { feeRule, filingEventType } = LETTER_DEFINITIONS[kind];
  const jurisdiction = findCaseJurisdiction(jurisdictions, record);
  const isPortalKind = kind === 'request' || kind === 'firstAppeal';
  const hasFormRule = isPortalKind || kind === 'secondAppeal';
  const formRule = hasFormRule ? jurisdiction?.[`${kind}Form`] : undefined;
  const rulesTitle = jurisdiction?.rulesTitle.value?.[language];

  async function openFilingEditor(): Promise<void> {
    if (flushForm && !(await flushForm())) return;
    navigation.navigate('EventEditor', { caseId: record.id, type: filingEventType });
  }

  return (
    <>
      <GroupHeading title={t('filing.title')} caption={t('filing.caption')} />
      <SeparateBodyNotice body={isPortalKind ? jurisdiction?.separateBody : undefined} />
      <RowGroup>
        {feeRule && (
          <FeeRow
            feeRule={feeRule}
            rule={jurisdiction?.[feeRule]}
            isBelowPovertyLine={record.draft.bpl}
          />
        )}
        {formRule?.value && (
          <ListRow
            icon="reader-outline"
            title={t('filing.form', { name: formRule.value[language] })}
            caption={joinSentences(
              t(jurisdiction?.kind === 'union' ? 'filing.centralFormHint' : 'filing.formHint'),
              formRule.note?.[language],
            )}
          >
            <ConfidenceTag confidence={formRule.confidence} />
          </ListRow>
        )}
        <ListRow icon="mail-outline" title={t('filing.post')} caption={t('filing.postCaption')} />
        {isPortalKind && !jurisdiction?.separateBody && (
          <PortalRows kind={kind} jurisdiction={jurisdiction} />
        )}
        {isPortalKind && jurisdiction && listRuleValues(jurisdiction.portalUrl).length > 0 && (
          <PortalTextRow
            record={record}
            kind={kind}
            current={current}
            limits={jurisdiction.portalLimits}
            onFixFaults={onFixFaults}
          />
        )}
        {isAddressedToCommission(record, kind) && <CommissionRow jurisdiction={jurisdiction} />}
        {getAllowedEventTypes(record, now).includes(filingEventType) && (
          <ListRow
            icon="checkmark-done-outline"
            title={t('filing.markFiled')}
            caption={t('filing.markFiledCaption')}
            onPress={() => void openFilingEditor()}
          />
        )}
      </RowGroup>
      {jurisdiction && <FilingRules record={record} kind={kind} jurisdiction={jurisdiction} />}
      {jurisdiction && !jurisdiction.separateBody && (
        <AppText variant="caption" color="onSurfaceMuted" align="center">
          {joinSentences(
            rulesTitle && t('filing.rules', { title: rulesTitle }),
            t('filing.checkedOn', { date: formatDate(jurisdiction.checkedOn, language) }),
          )}
        </AppText>
      )}
    </>
  );
}
