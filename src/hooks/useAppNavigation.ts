import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList } from '@/navigation/routes';

/** To show a tab, call `popTo('Tabs', { screen })`: `navigate` would push a second tab navigator. */
export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}

export function useRouteParams<Name extends keyof RootParamList>(): RootParamList[Name] {
  return useRoute<RouteProp<RootParamList, Name>>().params as RootParamList[Name];
}
