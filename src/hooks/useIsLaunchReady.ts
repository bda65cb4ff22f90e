import { useFonts } from 'expo-font';
import { useState } from 'react';

import { FONT_ASSETS } from '@/constants/typography';
import { DAILY_CARD_LOADERS } from '@/services/content/dailyCards';
import { createCaseStore } from '@/stores/caseStore';
import { createProfileStore } from '@/stores/profileStore';

import { useLazyValue } from './useLazyValue';
import { useAppStore } from './useStores';

/** True from the moment that all of Home's data has loaded or failed, so that Home renders once. */
export function useIsLaunchReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areCasesLoading = useAppStore(createCaseStore, ({ status }) => status === 'loading');
  const language = useAppStore(createProfileStore, ({ status, value }) =>
    status === 'loading' ? undefined : value.language,
  );
  const dailyCards = useLazyValue(language && DAILY_CARD_LOADERS[language]);
  const isLoading =
    areCasesLoading ||
    !(areFontsLoaded || fontError) ||
    !(dailyCards.value ?? dailyCards.hasFailed);
  const [isReady, setIsReady] = useState(false);
  if (!isReady && !isLoading) setIsReady(true);
  return isReady;
}
