import { DEFAULT_LANGUAGE, isLanguage, LANGUAGES } from '@arzi/core/language';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

export const ROLES = ['citizen', 'practitioner', 'authority'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const profileSchema = z.object({
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  /** Absent until onboarding is complete. */
  disclaimerAcceptedAt: z.iso.datetime().optional(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Role = Profile['role'];

export function createProfileStore({ services }: StoreRegistry): StoreApi<RecordState<Profile>> {
  return createRecordStore<Profile>(services.keyValueStore, {
    key: 'profile',
    schemaVersion: 1,
    schema: profileSchema,
    createDefault: () => ({
      role: 'citizen',
      language:
        getLocales()
          .map((locale) => locale.languageCode)
          .find(isLanguage) ?? DEFAULT_LANGUAGE,
      theme: 'system',
    }),
  });
}
