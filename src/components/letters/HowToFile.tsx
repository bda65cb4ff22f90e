import { getAllowedEventTypes } from '@arzi/core/cases/allowedEvents';
import { formatDate } from '@arzi/core/dates/formatDate';
import {
  findJurisdiction,
  isKnownAbsent,
  listRuleValues,
} from '@arzi/core/jurisdictions/jurisdiction';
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
import { useOpenLink } from '@/hooks/useOpenLink';

import { ConfidenceTag } from './ConfidenceTag';
import { FeeRow } from './FeeRow';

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
  const openLink = useOpenLink();
  const { feeRule, filingEventType } = LETTER_DEFINITIONS[kind];
  const jurisdiction = findJurisdiction(jurisdictions, record.level, record.stateCode);
  const portalUrls = jurisdiction ? listRuleValues(jurisdiction.portalUrl) : [];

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
        <ListRow icon="mail-outline" title={t('filing.post')} caption={t('filing.postCaption')} />
        {jurisdiction &&
          portalUrls.map((url, index) => (
            <ListRow
              key={url}
              role="link"
              icon="globe-outline"
              title={
                jurisdiction.kind === 'union' || jurisdiction.nationalPortalMinistry
                  ? t('filing.nationalPortal')
                  : t('filing.statePortal', { state: jurisdiction.name[language] })
              }
              caption={
                index === 0
                  ? joinSentences(
                      t(`kind.${kind}.portalHint`),
                      jurisdiction.portalUrl.note?.[language],
                    )
                  : undefined
              }
              onPress={() => openLink(url)}
            >
              <AppText
                variant="caption"
                color="primary"
                style={{ textDecorationLine: 'underline' }}
              >
                {new URL(url).host}
              </AppText>
              <ConfidenceTag confidence={jurisdiction.portalUrl.confidence} />
            </ListRow>
          ))}
        {portalUrls.length === 0 && (
          <ListRow
            icon="globe-outline"
            tone="neutral"
            title={
              jurisdiction
                ? t(
                    isKnownAbsent(jurisdiction.portalUrl)
                      ? 'filing.noPortal'
                      : 'filing.unknownPortal',
                  )
                : t('filing.noState')
            }
            caption={t('filing.nationalPortalWarning')}
          />
        )}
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
          {t('filing.checkedOn', { date: formatDate(jurisdiction.checkedOn, language) })}
        </AppText>
      )}
    </>
  );
}
