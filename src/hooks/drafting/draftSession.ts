import type { AuthoritySuggestion } from '@arzi/core/drafting/authorityFinder';
import type { BlankValues } from '@arzi/core/drafting/template';
import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type AuthorityTextField = 'authorityName' | 'pioDesignation' | 'officeAddress' | 'title';

/** The wizard's state that outlives a step but is not part of the case. */
interface DraftSession {
  caseId: string;
  suggestion?: AuthoritySuggestion;
  /** The texts that the app filled in, which it may replace without asking. */
  autofilledTexts: Partial<Record<AuthorityTextField, string>>;
  /** The state office that `useCentralReplacement` last changed to `centralName`. */
  replacedOffice?: { centralName: string; authorityName: string; pioDesignation?: string };
  /** By blank id, so that closing a form of blanks loses nothing. */
  blankValues: BlankValues;
  dismissedHintKeys: string[];
}

export function createDraftSession(caseId: string): StoreApi<DraftSession> {
  return createStore<DraftSession>(() => ({
    caseId,
    autofilledTexts: {},
    blankValues: {},
    dismissedHintKeys: [],
  }));
}

export const DraftSessionContext = createContext<StoreApi<DraftSession> | undefined>(undefined);

export function useDraftSession(): StoreApi<DraftSession> {
  const session = useContext(DraftSessionContext);
  if (!session) throw new Error('useDraftSession requires a DraftSessionContext provider');
  return session;
}
