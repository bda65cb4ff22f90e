import { AUTHORITY_LEVELS } from '@arzi/core/cases/caseSchema';
import { CASE_URGENCIES } from '@arzi/core/caseSearch/caseUrgency';
import { CASE_DATE_FIELDS } from '@arzi/core/caseSearch/filterCases';
import { SORT_ORDERS } from '@arzi/core/caseSearch/sortCases';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/cases/CaseStatusTag';
import { URGENCY_STYLES } from '@/components/deadlines/DeadlineChip';
import { FormDateField } from '@/components/forms/FormDateField';
import { CountChip } from '@/components/ui/CountChip';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import type { Tone } from '@/constants/theme';
import { useCaseList } from '@/hooks/cases/useCaseList';
import { useStatusCounts } from '@/hooks/cases/useStatusCounts';
import type { DeskView } from '@/stores/deskViewStore';

interface ChipFieldProps {
  control: Control<DeskView>;
  name: 'status' | 'urgency' | 'level';
  options: { value: string; label: string; dotTone?: Tone }[];
}

function ChipField({ control, name, options }: ChipFieldProps): ReactElement {
  const { t } = useTranslation(['desk', 'cases']);
  const { field } = useController({ control, name });
  const title = t(`filter.${name}`);
  return (
    <Column gap="xs">
      <GroupHeading title={title} />
      <Row wrap role="radiogroup" aria-label={title} style={{ rowGap: 0 }}>
        {[{ value: 'all', label: t('cases:desk.all') }, ...options].map(
          ({ value, ...chipProps }) => (
            <CountChip
              key={value}
              {...chipProps}
              selected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          ),
        )}
      </Row>
    </Column>
  );
}

export function FilterFields({ control }: { control: Control<DeskView> }): ReactElement {
  const { t } = useTranslation(['desk', 'cases']);
  const statusCounts = useStatusCounts(useCaseList().records);
  const { field: sortOrder } = useController({ control, name: 'sortOrder' });
  const { field: dateField } = useController({ control, name: 'dateField' });
  return (
    <>
      <SelectField
        label={t('filter.sortOrder')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`sortOrder.${value}`) }))}
        value={sortOrder.value}
        onChange={sortOrder.onChange}
      />
      <ChipField
        control={control}
        name="urgency"
        options={CASE_URGENCIES.map((value) => ({
          value,
          label: t(`urgency.${value}`),
          dotTone: value === 'noDeadline' ? 'neutral' : URGENCY_STYLES[value].tone,
        }))}
      />
      <ChipField
        control={control}
        name="status"
        options={statusCounts.map(({ status, label }) => ({
          value: status,
          label,
          dotTone: STATUS_TONES[status],
        }))}
      />
      <ChipField
        control={control}
        name="level"
        options={AUTHORITY_LEVELS.map((value) => ({ value, label: t(`cases:level.${value}`) }))}
      />
      <GroupHeading title={t('filter.dates')} />
      <SegmentedControl
        label={t('filter.dates')}
        options={CASE_DATE_FIELDS.map((value) => ({ value, label: t(`dateField.${value}`) }))}
        value={dateField.value}
        onChange={dateField.onChange}
      />
      <FormDateField clearable control={control} name="startDate" label={t('filter.startDate')} />
      <FormDateField clearable control={control} name="endDate" label={t('filter.endDate')} />
    </>
  );
}
