import { type CaseConflict, type Resolution, RESOLUTIONS } from '@arzi/core/backup/mergePlan';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column, StackingRow } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useDateText } from '@/hooks/useDateText';

interface ResolutionProps {
  value: Resolution | undefined;
  onChange: (resolution: Resolution) => void;
}

export function ResolutionField(fieldProps: ResolutionProps & { label: string }): ReactElement {
  const { t } = useTranslation('backup');
  const options = RESOLUTIONS.map((value) => ({
    value,
    ...t(`conflict.${value}`, { returnObjects: true }),
  }));
  return <SelectField {...fieldProps} options={options} />;
}

function CaseVersion({ label, record }: { label: string; record: CaseRecord }): ReactElement {
  const { t } = useTranslation('backup');
  const { formatTimestamp } = useDateText();
  return (
    <Column grow>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color="onSurfaceMuted">
        {[
          formatTimestamp(record.updatedAt),
          t('count.event', { count: record.events.length }),
          t('count.note', { count: record.notes.length }),
          t('count.attachment', { count: record.attachments?.length ?? 0 }),
        ].join('\n')}
      </AppText>
    </Column>
  );
}

export function ConflictCard({
  conflict,
  ...resolutionProps
}: ResolutionProps & { conflict: CaseConflict }): ReactElement {
  const { t } = useTranslation('backup');
  const { title } = useCaseText(conflict.local);
  return (
    <SurfaceCard>
      <AppText variant="title">{title}</AppText>
      <StackingRow align="flex-start">
        <CaseVersion label={t('conflict.local')} record={conflict.local} />
        <CaseVersion label={t('conflict.restored')} record={conflict.restored} />
      </StackingRow>
      <ResolutionField {...resolutionProps} label={t('conflict.question')} />
      {resolutionProps.value === 'useBackup' && (
        <InlineNotice tone="amber" message={t('conflict.useBackup.description')} />
      )}
    </SurfaceCard>
  );
}
