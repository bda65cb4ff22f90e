import { COLUMN_TARGETS, type ColumnTarget } from '@arzi/core/register/fields';
import { assignColumn, type RegisterTable } from '@arzi/core/register/readTable';
import { REGISTER_WORDING } from '@arzi/core/register/wording';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { SelectField } from '@/components/ui/SelectField';
import { useLanguage } from '@/hooks/useLanguage';
import { truncateCell } from '@/i18n/describeRegisterFault';

interface ColumnMappingProps {
  table: RegisterTable;
  onChange: (table: RegisterTable) => void;
}

export function ColumnMapping({ table, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation('register');
  const labels: Record<ColumnTarget, string> = {
    ...REGISTER_WORDING[useLanguage()].header,
    ignored: t('columns.ignored'),
  };
  const options = COLUMN_TARGETS.map((value) => ({ value, label: labels[value] }));
  return (
    <>
      <AppText variant="secondary" color="onSurfaceMuted">
        {t('columns.hint')}
      </AppText>
      {table.columns.map(({ index, header, firstValue, target }) => (
        <SelectField
          key={index}
          label={truncateCell(header) || t('columns.unnamed', { columnNumber: index + 1 })}
          hint={
            firstValue
              ? t('columns.example', { value: truncateCell(firstValue) })
              : t('columns.empty')
          }
          options={options}
          value={target}
          onChange={(newTarget) => onChange(assignColumn(table, index, newTarget))}
        />
      ))}
    </>
  );
}
