import type { Language } from '../language';
import { EMPTY_APPLICANT } from './applicant';
import { CASE_SCHEMA_VERSION, type CaseRecord, type Draft } from './caseSchema';

export interface NewCase extends Partial<Omit<CaseRecord, 'schemaVersion' | 'draft'>> {
  id: string;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
  /** The initial language of the case's letters. */
  language: Language;
  draft?: Partial<Draft>;
}

export function createCase({ language, draft, ...fields }: NewCase): CaseRecord {
  return {
    schemaVersion: CASE_SCHEMA_VERSION,
    direction: 'outgoing',
    title: '',
    authorityName: '',
    level: 'central',
    viaApio: false,
    lifeOrLiberty: false,
    thirdParty: false,
    events: [],
    deadlineOverrides: {},
    letterEdits: {},
    filedLetters: [],
    notes: [],
    pendingNoteText: '',
    reminders: [],
    updatedAt: fields.createdAt,
    ...fields,
    draft: {
      step: 1,
      pioDesignation: '',
      officeAddress: '',
      questions: [],
      lifeOrLibertyReason: '',
      ...EMPTY_APPLICANT,
      feeInstrumentNumber: '',
      language,
      ...draft,
    },
  };
}
