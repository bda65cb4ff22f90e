import type { Localized } from '../language';

/** The subject suggested for an authority that no other subject covers. */
export const GENERAL_SUBJECT_ID = 'pending-application';

export interface SubjectCategory {
  id: string;
  title: Localized;
}

export interface Subject {
  id: string;
  categoryId: string;
  title: Localized;
  /** A user-facing warning about the usual mistake. */
  trap: Localized;
  /** The usual holder of the records first. */
  authorityIds: string[];
  /** Used instead of `authorityIds` when the problem is in a village. */
  ruralAuthorityIds?: string[];
  /** Overrides the designation of the first of `authorityIds`. */
  pioDesignation?: Localized;
  /** Any named authority of the same level holds these records, as an employer does. */
  acceptsAnyAuthority?: boolean;
  /** Subjects whose terms count for this one too, once it has evidence of its own. */
  inheritsTermsFrom?: string[];
}

export interface SubjectCatalogue {
  categories: SubjectCategory[];
  subjects: Subject[];
}
