import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { createCase, type NewCase } from '@arzi/core/cases/createCase';
import { randomUUID } from 'expo-crypto';

/** A case with a new id, created now. It is not stored. */
export function createNewCase(fields: Omit<NewCase, 'id' | 'createdAt'>): CaseRecord {
  return createCase({ id: randomUUID(), createdAt: new Date().toISOString(), ...fields });
}
