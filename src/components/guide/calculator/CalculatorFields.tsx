import type { EventFault } from '@arzi/core/cases/validateEvent';
import type { CalculatorEventType, CalculatorInput } from '@arzi/core/deadlines/calculator';
import { PERIODS } from '@arzi/core/deadlines/periods';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseFlagFields } from '@/components/cases/CaseFlagFields';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { DateField } from '@/components/ui/DateField';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { useEventText } from '@/hooks/cases/useEventText';
import { useNow } from '@/hooks/useNow';

interface CalculatorFieldsProps {
  input: CalculatorInput;
  faults: EventFault[];
  onChange: (changes: Partial<CalculatorInput>) => void;
}

export function CalculatorFields({ input, faults, onChange }: CalculatorFieldsProps): ReactElement {
  const { t } = useTranslation('guide');
  const { describeFault } = useEventText('outgoing');
  const now = useNow();
  const [showsMoreDates, setShowsMoreDates] = useState(false);
  const { stage, dates, flags } = input;

  function renderDateField(type: CalculatorEventType): ReactElement {
    const value = dates[type] ?? '';
    const fault = faults.find((candidate) => candidate.type === type);
    return (
      <DateField
        key={type}
        clearable
        label={t(`calculator.date.${type}`)}
        hint={value > now.date ? t('calculator.futureDate') : undefined}
        error={fault && describeFault(fault)}
        value={value}
        onChange={(date) => onChange({ dates: { ...dates, [type]: date } })}
      />
    );
  }

  switch (stage) {
    case 'request':
      return (
        <>
          {renderDateField('received')}
          <CaseFlagFields
            flags={flags}
            onChange={(changes) => onChange({ flags: { ...flags, ...changes } })}
          />
          {flags.lifeOrLiberty && (
            <DateField
              clearable
              mode="time"
              label={t('calculator.time')}
              value={input.receiptTime}
              onChange={(receiptTime) => onChange({ receiptTime })}
            />
          )}
          {showsMoreDates ? (
            <>
              {renderDateField('transferred')}
              {renderDateField('feeDemanded')}
              {!!(dates.feeDemanded || dates.feePaid) && renderDateField('feePaid')}
            </>
          ) : (
            <TextButton
              icon="add-circle-outline"
              label={t('calculator.moreDates')}
              onPress={() => setShowsMoreDates(true)}
            />
          )}
        </>
      );
    case 'reply':
      return renderDateField('replied');
    case 'appeal':
      return (
        <>
          {renderDateField('firstAppealFiled')}
          {renderDateField('firstAppealDecided')}
          {!dates.firstAppealDecided && (
            <RowGroup>
              <CheckboxRow
                label={t('calculator.extended')}
                description={t(
                  'calculator.extendedDescription',
                  PERIODS.extendedFirstAppealDecision,
                )}
                checked={input.isDecisionExtended}
                onChange={(isDecisionExtended) => onChange({ isDecisionExtended })}
              />
            </RowGroup>
          )}
        </>
      );
  }
}
