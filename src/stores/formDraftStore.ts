import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

const formDraftSchema = z.object({
  formName: z.string(),
  /** Absent in a form that creates a case. */
  caseId: z.string().optional(),
  /** The id of the case, event or reminder that Save creates. */
  createdId: z.string().optional(),
  values: z.record(z.string(), z.unknown()),
});

type FormDraft = z.infer<typeof formDraftSchema>;
export type FormDraftKey = Omit<FormDraft, 'values'>;

interface FormDrafts {
  drafts: FormDraft[];
}

/** Returns `stored` itself when nothing matches, so that the store skips the write. */
export function removeFormDrafts(
  stored: FormDrafts,
  predicate: (draft: FormDraft) => boolean,
): FormDrafts {
  const drafts = stored.drafts.filter((draft) => !predicate(draft));
  return drafts.length === stored.drafts.length ? stored : { drafts };
}

/** The values of forms that the user has neither saved nor discarded. */
export function createFormDraftStore({
  services,
}: StoreRegistry): StoreApi<RecordState<FormDrafts>> {
  return createRecordStore<FormDrafts>(services.keyValueStore, {
    key: 'formDrafts',
    schemaVersion: 1,
    schema: z.object({ drafts: z.array(formDraftSchema) }),
    createDefault: () => ({ drafts: [] }),
  });
}
