import { z } from 'zod/mini';

import { attachmentSchema } from '../attachments/attachmentSchema';
import { COMPUTED_DEADLINE_KINDS } from '../deadlines/deadlineKinds';
import { LANGUAGES } from '../language';
import { applicantFormFields } from '../letters/formSchemas';
import { LETTER_KINDS, OFFICER_LETTER_KINDS } from '../letters/letterKinds';
import { officerFormSchema } from '../letters/officer/officerSchema';
import { reminderSchema } from '../reminders/reminderSchema';
import { calendarDateSchema, caseEventSchema, refusalGroundsSchema } from './eventSchema';
import { FEE_MODES } from './feeModes';

// These schemas check structure only, so that text which breaks a form rule is still stored.

export const CASE_SCHEMA_VERSION = 1;

export const CASE_DIRECTIONS = ['outgoing', 'incoming'] as const;
export const AUTHORITY_LEVELS = ['central', 'state'] as const;
export const DRAFT_STEPS = [1, 2, 3, 4] as const;
/** The flags that change the reply period. */
export const CASE_FLAGS = ['lifeOrLiberty', 'viaApio', 'thirdParty'] as const;

const timestampSchema = z.iso.datetime();
const languageSchema = z.enum(LANGUAGES);
const letterKindSchema = z.enum(LETTER_KINDS);

const questionSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** The applicant's own number in an incoming request. When absent, the position gives it. */
  number: z.optional(z.number()),
  /** Every part of a split request stores all the questions, and marks those of other parts. */
  isInOtherPart: z.optional(z.boolean()),
});

/** The unit that holds a part within one public authority. It does not affect the reply clock. */
const assignmentSchema = z.object({
  unitName: z.string(),
  address: z.string(),
  referenceNumber: z.string(),
  /** The transfer that brought the request to that authority. A later one ends the assignment. */
  transferId: z.optional(z.string()),
});

const questionOutcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal(['answered', 'incomplete', 'unanswered']) }),
  z.object({ status: z.literal('refused'), grounds: refusalGroundsSchema }),
]);

/** The request. In an incoming case, the applicant is the person who sent it. */
const draftSchema = z.object({
  step: z.literal(DRAFT_STEPS),
  /** Set on saving from the review step. The wizard resumes only an unfinished draft. */
  isFinished: z.optional(z.boolean()),
  pioDesignation: z.string(),
  officeAddress: z.string(),
  questions: z.array(questionSchema),
  lifeOrLibertyReason: z.string(),
  applicantName: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  /** The town printed beside the signature. */
  place: z.string(),
  bpl: z.boolean(),
  feeMode: z.optional(z.enum(FEE_MODES)),
  feeInstrumentNumber: z.string(),
  language: languageSchema,
});

const letterEditSchema = z.object({
  text: z.string(),
  language: languageSchema,
  /** The undated generated text that was edited. A different one means that the inputs changed. */
  sourceText: z.string(),
});

/** A letter as it was sent, tied to the event that records the sending. */
const filedLetterSchema = z.object({
  eventId: z.string(),
  kind: letterKindSchema,
  language: languageSchema,
  text: z.string(),
});

const noteSchema = z.object({ id: z.string(), text: z.string(), createdAt: timestampSchema });

export const caseSchema = z.object({
  schemaVersion: z.literal(CASE_SCHEMA_VERSION),
  id: z.string(),
  /** The case from which this part was split, which may have been deleted. */
  parentCaseId: z.optional(z.string()),
  assignment: z.optional(assignmentSchema),
  direction: z.enum(CASE_DIRECTIONS),
  title: z.string(),
  authorityName: z.string(),
  level: z.enum(AUTHORITY_LEVELS),
  /** ISO 3166-2:IN code without the prefix, such as `MH`. Read it with `getJurisdictionCode`. */
  stateCode: z.optional(z.string()),
  viaApio: z.boolean(),
  lifeOrLiberty: z.boolean(),
  thirdParty: z.boolean(),
  draft: draftSchema,
  /** In order of entry, which carries no meaning. */
  events: z.array(caseEventSchema),
  deadlineOverrides: z.partialRecord(z.enum(COMPUTED_DEADLINE_KINDS), calendarDateSchema),
  /** The calculated date that each override replaced; null for a paused reply clock. */
  overrideBaseDates: z.optional(
    z.partialRecord(z.enum(COMPUTED_DEADLINE_KINDS), z.nullable(calendarDateSchema)),
  ),
  /** What the reply did with each question, by question id. */
  questionOutcomes: z.optional(z.record(z.string(), questionOutcomeSchema)),
  officerForms: z.optional(z.partialRecord(z.enum(OFFICER_LETTER_KINDS), officerFormSchema)),
  ...applicantFormFields,
  letterEdits: z.partialRecord(letterKindSchema, letterEditSchema),
  filedLetters: z.array(filedLetterSchema),
  notes: z.array(noteSchema),
  /** The text in the note field that has not been added as a note yet. */
  pendingNoteText: z.string(),
  reminders: z.array(reminderSchema),
  attachments: z.optional(z.array(attachmentSchema)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Immutable: derived values are cached by object identity. */
export type CaseRecord = z.infer<typeof caseSchema>;
export type CaseDirection = CaseRecord['direction'];
export type AuthorityLevel = CaseRecord['level'];
export type CaseFlag = (typeof CASE_FLAGS)[number];
export type Draft = z.infer<typeof draftSchema>;
export type DraftStep = Draft['step'];
export type Question = z.infer<typeof questionSchema>;
export type QuestionOutcome = z.infer<typeof questionOutcomeSchema>;
export type FiledLetter = z.infer<typeof filedLetterSchema>;
export type Note = z.infer<typeof noteSchema>;
