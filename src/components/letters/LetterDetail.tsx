import { findFirstEvent } from '@arzi/core/cases/timeline';
import type { LetterSource } from '@arzi/core/letters/currentLetter';
import { LETTER_DEFINITIONS } from '@arzi/core/letters/letterDefinitions';
import { isOfficerLetterKind } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HowToSend } from '@/components/officer/HowToSend';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useLetter } from '@/hooks/letters/useLetter';
import { LETTER_FORM_ROUTES } from '@/hooks/letters/useOpenLetter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

import { ExportTiles, PdfButtons } from './ExportActions';
import { FilingChecklist } from './FilingChecklist';
import { HowToFile } from './HowToFile';
import { LetterCard } from './LetterCard';
import { TimingNotice } from './TimingNotice';

export function LetterDetail(source: LetterSource): ReactElement {
  const { record, kind } = source;
  const { t } = useTranslation(['letters', 'appeals']);
  const navigation = useAppNavigation();
  const { title } = useCaseText(record);
  const now = useNow();
  const current = useLetter(source);
  const { isApplicable, filingEventType } = LETTER_DEFINITIONS[kind];
  const isSent = Boolean(
    current.filing ?? (!isApplicable(record, now) && findFirstEvent(record, filingEventType)),
  );
  const openForm = (): void =>
    isOfficerLetterKind(kind)
      ? navigation.popTo('OfficerLetter', { caseId: record.id, kind })
      : navigation.popTo(LETTER_FORM_ROUTES[kind], { caseId: record.id });
  return (
    <Screen
      title={t(`kind.${kind}.header`)}
      caption={title}
      footer={<PdfButtons current={current} onFixFaults={openForm} />}
    >
      <TimingNotice faults={current.faults} />
      {isSent && !current.filing && <InlineNotice message={t('rebuiltCopy')} />}
      {!isSent && (
        <Button
          compact
          variant="tinted"
          icon="options-outline"
          label={t(`kind.${kind}.openForm`)}
          onPress={openForm}
        />
      )}
      <LetterCard caseId={record.id} current={current} />
      <ExportTiles current={current} onFixFaults={openForm} />
      {current.checklist.length > 0 && (
        <>
          <GroupHeading title={t('appeals:checklist.title')} />
          <FilingChecklist current={current} />
        </>
      )}
      {!isSent &&
        (isOfficerLetterKind(kind) ? (
          <HowToSend record={record} kind={kind} />
        ) : (
          <HowToFile {...source} current={current} onFixFaults={openForm} />
        ))}
    </Screen>
  );
}
