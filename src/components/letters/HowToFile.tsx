import { getAllowedEventTypes } from '@arzi/core/cases/allowedEvents';
import { formatDate } from '@arzi/core/dates/formatDate';
import { findJurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { isAddressedToCommission } from '@arzi/core/letters/addressee';
import { joinSentences } from '@arzi/core/letters/blocks';
import { LETTER_DEFINITIONS } from '@arzi/core/letters/letterDefinitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { LetterSource } from '@/hooks/letters/useLetter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

import { CommissionRow } from './CommissionRow';
import { ConfidenceTag } from './ConfidenceTag';
import { FeeRow } from './FeeRow';
import { PortalRows } from './PortalRows';

interface HowToFileProps extends LetterSource {
  /** For a letter shown inside its form: stores the form before the letter is marked as filed. */
  flushForm?: () => Promise<boolean>;
}

export function HowToFile({
  record,
  kind,
  jurisdictions,
  flushForm,
}: HowToFileProps): ReactElement {
  const { t } = useTranslation('letters');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const now = useNow();
  const { feeRule, filingEventType } = LETTER_DEFINITIONS[kind];
  const jurisdiction = findJurisdiction(jurisdictions, record.level, record.stateCode);
  const hasFormRule = kind === 'request' || kind === 'firstAppeal' || kind === 'secondAppeal';
  const formRule = hasFormRule ? jurisdiction?.[`${kind}Form`] : undefined;
  const rulesTitle = jurisdiction?.rulesTitle.value?.[language];

  async function openFilingEditor(): Promise<void> {
    if (flushForm && !(await flushForm())) return;
    navigation.navigate('EventEditor', { caseId: record.id, type: filingEventType });
  }

  return (
    <>
      <GroupHeading title={t('filing.title')} caption={t('filing.caption')} />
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
        {(kind === 'request' || kind === 'firstAppeal') && (
          <PortalRows kind={kind} jurisdiction={jurisdiction} />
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
      {jurisdiction && (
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
