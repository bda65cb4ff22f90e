export const PAYMENT_MODES = [
  'postalOrder',
  'demandDraft',
  'bankersCheque',
  'online',
  'cash',
  'courtFeeStamp',
  'nonJudicialStamp',
  'treasuryChallan',
  'moneyOrder',
] as const;

export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const FEE_MODES = [...PAYMENT_MODES, 'exempt'] as const;

export type FeeMode = (typeof FEE_MODES)[number];
