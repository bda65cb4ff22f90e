import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@arzi/core/register/faults';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/SurfaceCard';

const INSTRUCTIONS = [
  { name: 'format', icon: 'document-text-outline' },
  { name: 'rows', icon: 'list-outline' },
  { name: 'dates', icon: 'calendar-outline' },
  { name: 'privacy', icon: 'phone-portrait-outline' },
] as const;

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation('register');
  return (
    <RowGroup>
      {INSTRUCTIONS.map(({ name, icon }) => (
        <FactRow
          key={name}
          icon={icon}
          title={t(`import.${name}.title`)}
          text={t(`import.${name}.text`, {
            rowLimit: MAX_ROW_COUNT,
            sizeLimit: MAX_FILE_MEGABYTES,
          })}
        />
      ))}
    </RowGroup>
  );
}
