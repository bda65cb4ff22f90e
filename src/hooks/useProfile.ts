import { createProfileStore, type Profile } from '@/stores/profileStore';

import { useRecord } from './useRecord';
import { useReportedSave } from './useReportedSave';

interface ProfileAccess {
  profile: Profile;
  /** Resolves to whether the change was stored. */
  updateProfile: (changes: Partial<Profile>) => Promise<boolean>;
}

export function useProfile(): ProfileAccess {
  const { value, update } = useRecord(createProfileStore);
  const reportSave = useReportedSave();
  return {
    profile: value,
    updateProfile: (changes) => reportSave(update((profile) => ({ ...profile, ...changes }))),
  };
}
