import { type CaseRecord, caseSchema } from '@arzi/core/cases/caseSchema';
import { EMPTY_OFFICE, officeSchema } from '@arzi/core/letters/officer/officerSchema';
import { z } from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

const rememberedOfficeSchema = z.extend(
  z.pick(caseSchema, { authorityName: true, level: true, stateCode: true }),
  { officeAddress: z.string(), details: officeSchema },
);

export type RememberedOffice = z.infer<typeof rememberedOfficeSchema>;

/** The officer's own authority, as an incoming case names it. */
export function pickAuthority({
  authorityName,
  level,
  stateCode,
  draft,
}: CaseRecord): Omit<RememberedOffice, 'details'> {
  return { authorityName, level, stateCode, officeAddress: draft.officeAddress };
}

/** The office last entered in a form, with which the next incoming case or letter starts. */
export function createOfficeStore({
  services,
}: StoreRegistry): StoreApi<RecordState<RememberedOffice>> {
  return createRecordStore<RememberedOffice>(services.keyValueStore, {
    key: 'office',
    schemaVersion: 1,
    schema: rememberedOfficeSchema,
    createDefault: () => ({
      authorityName: '',
      level: 'central',
      officeAddress: '',
      details: EMPTY_OFFICE,
    }),
  });
}
