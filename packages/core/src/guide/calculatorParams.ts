import { CASE_FLAGS } from '../cases/caseSchema';
import {
  CALCULATOR_STAGES,
  type CalculatorEventType,
  type CalculatorInput,
} from '../deadlines/calculator';

/** A `CalculatorInput` as route params. `options` lists the checked boxes, separated by commas. */
export type CalculatorParams = Partial<
  Record<CalculatorEventType | 'stage' | 'receiptTime' | 'options', string>
>;

export function toCalculatorParams(input: CalculatorInput): CalculatorParams {
  const { stage, dates, receiptTime, flags, isDecisionExtended } = input;
  const options = [
    ...CASE_FLAGS.filter((flag) => flags[flag]),
    ...(isDecisionExtended ? ['extended'] : []),
  ];
  return { ...dates, stage, receiptTime, options: options.join(',') };
}

/** The dates and the time are not validated here, but when they become events. */
export function parseCalculatorParams(params: CalculatorParams = {}): CalculatorInput {
  const { stage, receiptTime = '', options = '', ...dates } = params;
  const checkedOptions = new Set(options.split(','));
  return {
    stage: CALCULATOR_STAGES.find((candidate) => candidate === stage) ?? 'request',
    dates,
    receiptTime,
    flags: {
      lifeOrLiberty: checkedOptions.has('lifeOrLiberty'),
      viaApio: checkedOptions.has('viaApio'),
      thirdParty: checkedOptions.has('thirdParty'),
    },
    isDecisionExtended: checkedOptions.has('extended'),
  };
}
