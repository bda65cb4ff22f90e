import {
  type CaseConflict,
  DEFAULT_RESOLUTION,
  type Resolution,
} from '@arzi/core/backup/mergePlan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';

import { ConflictCard, ResolutionField } from './ConflictCard';

const PAGE_SIZE = 20;

interface ConflictListProps {
  conflicts: CaseConflict[];
  resolutions: ReadonlyMap<string, Resolution>;
  onChange: (resolutions: ReadonlyMap<string, Resolution>) => void;
}

export function ConflictList({
  conflicts,
  resolutions,
  onChange,
}: ConflictListProps): ReactElement {
  const { t } = useTranslation('backup');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const values = conflicts.map(({ local }) => resolutions.get(local.id) ?? DEFAULT_RESOLUTION);
  return (
    <>
      <GroupHeading title={t('conflict.title')} />
      {conflicts.length > 1 && (
        <ResolutionField
          label={t('conflict.all')}
          value={new Set(values).size === 1 ? values[0] : undefined}
          onChange={(value) => onChange(new Map(conflicts.map(({ local }) => [local.id, value])))}
        />
      )}
      {conflicts.slice(0, visibleCount).map((conflict, index) => (
        <ConflictCard
          key={conflict.local.id}
          conflict={conflict}
          value={values[index]}
          onChange={(value) => onChange(new Map(resolutions).set(conflict.local.id, value))}
        />
      ))}
      {conflicts.length > visibleCount && (
        <Button
          variant="outlined"
          label={t('conflict.more')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
