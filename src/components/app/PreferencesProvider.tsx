import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { LoadFailure } from '@/components/ui/LoadFailure';
import { THEMES } from '@/constants/theme';
import { useIsLaunchReady } from '@/hooks/useIsLaunchReady';
import { useAppStore } from '@/hooks/useStores';
import { ThemeContext } from '@/hooks/useTheme';
import { createProfileStore, getDeviceLanguage } from '@/stores/profileStore';

import { LanguageProvider } from './LanguageProvider';

/** Provides the user's language and theme. The splash screen stays until Home can render. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { status, value: profile, reload } = useAppStore(createProfileStore, (state) => state);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[profile.theme === 'system' ? systemScheme : profile.theme];
  const isReady = useIsLaunchReady();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LanguageProvider language={status === 'failed' ? getDeviceLanguage() : profile.language}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <View
          style={{ flex: 1, justifyContent: 'center', backgroundColor: theme.colors.background }}
        >
          {status === 'failed' ? <LoadFailure onRetry={() => void reload()} /> : children}
        </View>
      </ThemeContext>
    </LanguageProvider>
  );
}
