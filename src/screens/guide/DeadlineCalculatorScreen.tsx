import {
  calculateStageDeadlines,
  CALCULATOR_STAGES,
  type CalculatorInput,
} from '@arzi/core/deadlines/calculator';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { CalculatorFields } from '@/components/guide/calculator/CalculatorFields';
import { CalculatorResults } from '@/components/guide/calculator/CalculatorResults';
import { TrackCaseRow } from '@/components/guide/calculator/TrackCaseRow';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';

const EMPTY_INPUT: CalculatorInput = {
  stage: 'request',
  dates: {},
  receiptTime: '',
  flags: { lifeOrLiberty: false, viaApio: false, thirdParty: false },
  isDecisionExtended: false,
};

export default function DeadlineCalculatorScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const [input, setInput] = useState(EMPTY_INPUT);
  const { deadlines, faults } = calculateStageDeadlines(input);
  const updateInput = (changes: Partial<CalculatorInput>): void =>
    setInput((previous) => ({ ...previous, ...changes }));
  return (
    <Screen title={t('calculator.title')}>
      <SegmentedField
        label={t('calculator.stageLabel')}
        options={CALCULATOR_STAGES.map((value) => ({
          value,
          label: t(`calculator.stage.${value}`),
        }))}
        value={input.stage}
        onChange={(stage) => updateInput({ stage })}
      />
      <CalculatorFields input={input} faults={faults} onChange={updateInput} />
      {deadlines.length > 0 ? (
        <>
          <CalculatorResults deadlines={deadlines} />
          <TrackCaseRow input={input} />
        </>
      ) : (
        <InlineNotice
          message={t(faults.length > 0 ? 'calculator.invalid' : `calculator.prompt.${input.stage}`)}
        />
      )}
    </Screen>
  );
}
