import type { AuthorityLevel, CaseRecord } from '@arzi/core/cases/caseSchema';
import { copyToNewDraft } from '@arzi/core/cases/copyToNewDraft';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseActions } from '@/hooks/useCase';
import { useReportedSave } from '@/hooks/useReportedSave';

const DESTINATIONS = [
  { icon: 'map-outline', newLevel: 'state' },
  { icon: 'business-outline', newLevel: 'central' },
  { icon: 'refresh-outline', newLevel: undefined },
] as const;

/** Asks where a returned request goes next, and opens its copy in the wizard. */
export function ResendSheet({
  record,
  onClose,
}: {
  record: CaseRecord;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('splitRequests');
  const navigation = useAppNavigation();
  const { addCases } = useCaseActions();
  const reportSave = useReportedSave();

  async function openCopy(newLevel?: AuthorityLevel): Promise<void> {
    const copy = copyToNewDraft(record, randomUUID(), new Date().toISOString(), newLevel);
    if (await reportSave(addCases([copy]))) navigation.navigate('DraftWizard', { caseId: copy.id });
  }

  return (
    <ActionSheet
      title={t('resend.title')}
      onClose={onClose}
      actions={DESTINATIONS.map(({ icon, newLevel }) => ({
        icon,
        label: t(`resend.${newLevel ?? 'same'}.label`),
        caption: t(`resend.${newLevel ?? 'same'}.caption`),
        onPress: () => void openCopy(newLevel),
      }))}
    />
  );
}
