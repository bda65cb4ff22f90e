import { type CaseRecord, DRAFT_STEPS } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function UnfinishedDraft({ record }: { record: CaseRecord }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { title } = useCaseText(record);
  const { step } = record.draft;
  const progressText = t('draft.step', { step });
  return (
    <>
      <GroupHeading title={t('draft.title')} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          tone="blue"
          title={title}
          caption={progressText}
          onPress={() => navigation.navigate('DraftWizard', { caseId: record.id })}
        >
          <Column style={{ paddingVertical: SPACING.xs }}>
            <ProgressBar label={progressText} fraction={step / DRAFT_STEPS.length} />
          </Column>
        </ListRow>
      </RowGroup>
    </>
  );
}
