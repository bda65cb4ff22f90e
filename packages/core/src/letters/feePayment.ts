import type { PaymentMode } from '../cases/feeModes';
import type { Language, Localized } from '../language';
import { fillBlank, joinSentences } from './blocks';
import { COMMON_WORDING } from './commonParts';
import { formatRupees } from './formatRupees';
import { BLANK } from './letter';

export interface FeePayment {
  feeName: string;
  amountInr: number | null;
  payee: Localized | null;
  mode: PaymentMode | undefined;
  instrumentNumber: string;
}

export interface FeeText {
  sentence?: string;
  enclosure?: string;
}

/** A fee of 0 is not mentioned. An unknown amount, payee, mode or number is left as a blank. */
export function describeFeePayment(payment: FeePayment, language: Language): FeeText {
  const { feeName, amountInr, mode } = payment;
  if (amountInr === 0) return {};
  const common = COMMON_WORDING[language];
  const wording = common.payments[mode ?? 'unspecified'];
  const number = fillBlank(payment.instrumentNumber);
  const amount = amountInr === null ? `₹${BLANK}` : formatRupees(amountInr);
  const values = { feeName, amount, number, payee: fillBlank(payment.payee?.[language]) };
  const transaction = mode === 'online' && number !== BLANK && common.transactionNumber(number);
  return {
    sentence: joinSentences(wording.sentence(values), transaction),
    enclosure: wording.enclosure?.(values),
  };
}
