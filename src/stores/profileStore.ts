import { DEFAULT_LANGUAGE, isLanguage, type Language, LANGUAGES } from '@arzi/core/language';
import { getLocales } from 'expo-localization';
import { z } from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';

import type { RecordFormat } from '@/services/storage/recordRepository';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

export const ROLES = ['citizen', 'practitioner', 'authority'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const profileSchema = z.object({
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  /** Absent until onboarding is complete. */
  disclaimerAcceptedAt: z.optional(z.iso.datetime()),
});

export type Profile = z.infer<typeof profileSchema>;
export type Role = Profile['role'];

const INITIAL_PROFILE: Profile = { role: 'citizen', language: DEFAULT_LANGUAGE, theme: 'system' };

export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Reading the device's locales is slow, so a launch with a stored profile does not. */
export function createProfileStore({ services }: StoreRegistry): StoreApi<RecordState<Profile>> {
  const format: RecordFormat<Profile> = {
    key: 'profile',
    schemaVersion: 1,
    schema: profileSchema,
    createDefault: () => ({ ...INITIAL_PROFILE, language: getDeviceLanguage() }),
  };
  return createRecordStore(services.keyValueStore, format, INITIAL_PROFILE);
}
