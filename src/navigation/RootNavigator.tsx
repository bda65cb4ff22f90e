import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { AfterLaunch } from '@/components/app/AfterLaunch';
import { ScreenErrorBoundary } from '@/components/app/ScreenErrorBoundary';
import { ProgressSyncHost } from '@/components/learning/ProgressSyncHost';
import { NotificationHost } from '@/components/reminders/NotificationHost';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import HomeScreen from '@/screens/home/HomeScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { ignoreStaleActions } from './ignoreStaleActions';
import { LazyScreen } from './LazyScreen';
import { LINKING } from './linking';
import { PillTabBar } from './PillTabBar';
import { STACK_ROUTES } from './routes';
import { TAB_ROUTES } from './routes/tabs';
import { getRouteNames } from './routeTable';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        tabBar={(tabBarProps) => <PillTabBar {...tabBarProps} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Home">
          {() => (
            <ScreenErrorBoundary isTabRoot>
              <HomeScreen />
            </ScreenErrorBoundary>
          )}
        </Tabs.Screen>
        {getRouteNames(TAB_ROUTES).map((name) => (
          <Tabs.Screen key={name} name={name}>
            {() => <LazyScreen isTabRoot name={name} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <AfterLaunch>
        <NotificationHost />
        <ProgressSyncHost />
      </AfterLaunch>
    </>
  );
}

export function RootNavigator(): ReactElement {
  const { profile } = useProfile();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator UNSTABLE_router={ignoreStaleActions} screenOptions={{ headerShown: false }}>
        {profile.disclaimerAcceptedAt ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {getRouteNames(STACK_ROUTES).map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                options={{
                  animation: STACK_ROUTES[name].slidesUp ? 'slide_from_bottom' : 'default',
                }}
              >
                {() => <LazyScreen name={name} />}
              </Stack.Screen>
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
