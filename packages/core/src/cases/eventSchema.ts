import { z } from 'zod/mini';

import { REFUSAL_GROUNDS } from './refusalGrounds';

/** Years 1 to 2999, so that every date calculated from a stored one has a four-digit year. */
export const calendarDateSchema = z.iso.date().check(z.regex(/^(?!0000)[0-2]/));
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const refusalGroundsSchema = z.array(z.enum(REFUSAL_GROUNDS));

export const FILING_METHODS = ['post', 'byHand', 'online'] as const;
export const REPLY_OUTCOMES = ['supplied', 'partlySupplied', 'refused', 'returned'] as const;
export const ORDER_OUTCOMES = ['allowed', 'partlyAllowed', 'dismissed'] as const;

export type FilingMethod = (typeof FILING_METHODS)[number];
export type ReplyOutcome = (typeof REPLY_OUTCOMES)[number];
export type OrderOutcome = (typeof ORDER_OUTCOMES)[number];

const commonFields = {
  id: z.string(),
  /** For a letter that the user received, the date of receipt. */
  date: calendarDateSchema,
  referenceNumber: z.optional(z.string()),
  remarks: z.optional(z.string()),
};

/** Events that can start the reply clock. `time` matters only to the 48-hour period. */
const clockStartFields = { ...commonFields, time: z.optional(timeOfDaySchema) };

/** `letterDate` is the date printed on the letter; when absent, `date` serves as both. */
const letterFields = { ...commonFields, letterDate: z.optional(calendarDateSchema) };

const amountInr = z.optional(z.number());

export const caseEventSchema = z.discriminatedUnion('type', [
  z.object({
    ...clockStartFields,
    type: z.literal('filed'),
    method: z.optional(z.enum(FILING_METHODS)),
  }),
  z.object({ ...clockStartFields, type: z.literal('received') }),
  z.object({
    ...clockStartFields,
    type: z.literal('transferred'),
    officeName: z.optional(z.string()),
    officeAddress: z.optional(z.string()),
    /** Only some questions moved, so the clock of this case keeps running. */
    isPartial: z.optional(z.boolean()),
    /** The questions that an officer's partial transfer passed on. */
    questionIds: z.optional(z.array(z.string())),
  }),
  z.object({
    ...letterFields,
    type: z.literal('feeDemanded'),
    amountInr,
    pageCount: z.optional(z.number()),
    /** Charges that the rules list besides ordinary pages, such as maps, discs or inspection. */
    otherChargesInr: amountInr,
    /** The notice bills for something that the rules do not list, such as staff time. */
    hasUnlistedCharges: z.optional(z.boolean()),
  }),
  z.object({ ...commonFields, type: z.literal('feePaid'), amountInr }),
  z.object({ ...letterFields, type: z.literal('interimReplied') }),
  z.object({
    ...letterFields,
    type: z.literal('replied'),
    outcome: z.optional(z.enum(REPLY_OUTCOMES)),
    /** Grounds that are not tied to a question. Read them with `listCitedGrounds`. */
    refusalGrounds: z.optional(refusalGroundsSchema),
  }),
  z.object({
    ...letterFields,
    type: z.literal(['firstAppealDecided', 'secondAppealDecided']),
    outcome: z.optional(z.enum(ORDER_OUTCOMES)),
    complianceDate: z.optional(calendarDateSchema),
  }),
  z.object({
    ...commonFields,
    type: z.literal(['thirdPartyNoticeSent', 'thirdPartyDecisionSent', 'assistanceRequested']),
    recipientName: z.optional(z.string()),
  }),
  z.object({
    ...commonFields,
    type: z.literal('hearingScheduled'),
    /** `date` and `time` are those of the hearing, not of its notice. */
    time: z.optional(timeOfDaySchema),
  }),
  z.object({
    ...commonFields,
    type: z.literal([
      'thirdPartyNoticeReceived',
      'representationReceived',
      'firstAppealFiled',
      'firstAppealExtended',
      'secondAppealFiled',
      'secondAppealReturned',
      'complaintFiled',
      'nonComplianceReported',
      'closed',
    ]),
  }),
]);

export type CaseEvent = z.infer<typeof caseEventSchema>;
export type EventType = CaseEvent['type'];
export type EventOf<Type extends EventType> = CaseEvent & { type: Type };
