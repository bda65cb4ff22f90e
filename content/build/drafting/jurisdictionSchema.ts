import { PAYMENT_MODES } from '@arzi/core/cases/feeModes';
import { CONFIDENCE_LEVELS, type Rule } from '@arzi/core/jurisdictions/jurisdiction';
import { z } from 'zod';

import { localizedTextSchema } from '../schemas';

function createRuleSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Rule<Value>> {
  return z
    .strictObject({
      value: valueSchema.nullable(),
      confidence: z.enum(CONFIDENCE_LEVELS),
      alternatives: z.array(valueSchema).min(1).optional(),
      note: localizedTextSchema.optional(),
    })
    .refine((rule) => rule.confidence !== 'unknown' || rule.value === null, {
      error: 'value must be null when confidence is unknown',
    })
    .refine((rule) => rule.confidence !== 'conflicting' || rule.note, {
      error: 'note is required when confidence is conflicting',
    })
    .refine((rule) => rule.confidence === 'conflicting' || !rule.alternatives, {
      error: 'alternatives are allowed only when confidence is conflicting',
    });
}

const feeRule = createRuleSchema(z.number().nonnegative());
const textRule = createRuleSchema(localizedTextSchema);
const booleanRule = createRuleSchema(z.boolean());
const urlRule = createRuleSchema(z.url({ protocol: /^https?$/, hostname: /\.(gov|nic)\.in$/ }));

export const rulesSchema = z.strictObject({
  applicationFee: feeRule,
  firstAppealFee: feeRule,
  secondAppealFee: feeRule,
  copyFeePerPage: feeRule,
  feeModes: createRuleSchema(z.array(z.enum(PAYMENT_MODES)).min(1)),
  payee: textRule,
  requestForm: textRule,
  firstAppealForm: textRule,
  secondAppealForm: textRule,
  wordLimit: createRuleSchema(z.int().positive()),
  singleSubject: booleanRule,
  identityProof: booleanRule,
  portalUrl: urlRule,
  commissionName: textRule,
  commissionUrl: urlRule,
  rulesTitle: textRule,
});

export const jurisdictionSourceSchema = z
  .strictObject({
    kind: z.enum(['union', 'state', 'unionTerritory']),
    name: localizedTextSchema,
    checkedOn: z.iso.date(),
    /** The central rules govern this territory (ss.2(a)(i), 27), with at most this confidence. */
    centralRulesConfidence: z.enum(['confirmed', 'singleSource']).optional(),
    nationalPortalMinistry: z.string().optional(),
    portalLimits: z
      .strictObject({
        maxCharacters: z.int().positive(),
        maxWords: z.int().positive(),
        maxAttachmentMegabytes: z.number().positive(),
        restrictsCharacters: z.boolean(),
      })
      .partial()
      .default({}),
    rules: rulesSchema.partial(),
    /** Evidence for maintainers: the rules that each URL supports. Not shipped. */
    sources: z.record(z.url(), z.array(rulesSchema.keyof())),
  })
  .refine(
    (source) =>
      source.kind === 'unionTerritory' ||
      !(source.centralRulesConfidence ?? source.nationalPortalMinistry),
    { error: 'centralRulesConfidence and nationalPortalMinistry require kind unionTerritory' },
  );

export type JurisdictionSource = z.infer<typeof jurisdictionSourceSchema>;
