// Hermes has no Intl.PluralRules, and i18next needs it to choose Hindi plural forms.
import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { NativeDatePicker } from '@/components/ui/NativeDatePicker';
import { expoDeviceSecurity } from '@/services/platform/expoDeviceSecurity';
import { expoDocumentExporter } from '@/services/platform/expoDocumentExporter';
import { expoFileExchange } from '@/services/platform/expoFileExchange';
import { expoFileStore } from '@/services/platform/expoFileStore';
import { expoMediaCache } from '@/services/platform/expoMediaCache';
import { createExpoNotifier } from '@/services/platform/expoNotifier';
import { expoSecretStore } from '@/services/platform/expoSecretStore';
import { watchNetInfoConnection } from '@/services/platform/netInfoConnection';
import type { Services } from '@/services/platform/services';

const services: Services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  watchConnection: watchNetInfoConnection,
  keyValueStore: AsyncStorage,
  fileStore: expoFileStore,
  mediaCache: expoMediaCache,
  secretStore: expoSecretStore,
  documentExporter: expoDocumentExporter,
  fileExchange: expoFileExchange,
  notifier: createExpoNotifier(),
  deviceSecurity: expoDeviceSecurity,
  DatePicker: NativeDatePicker,
  loadFonts,
  openSystemSettings: openSettings,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
