import { TextInput, View } from 'react-native';

import { watchNetInfoConnection } from '@/services/platform/netInfoConnection';

import { createFakeFileExchange } from './fakeFileExchange';
import { createFakeMediaCache } from './fakeMediaCache';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeFileStore, createFakeKeyValueStore, createFakeSecretStore } from './fakeStorage';

/** Set a value with `fireEvent.changeText(screen.getByLabelText(label), '2026-03-01')`. */
function FakeDatePicker({ label, value, onChange, children }) {
  return (
    <View>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </View>
  );
}

export function createFakeServices() {
  return {
    watchConnection: watchNetInfoConnection,
    keyValueStore: createFakeKeyValueStore(),
    fileStore: createFakeFileStore(),
    mediaCache: createFakeMediaCache(),
    secretStore: createFakeSecretStore(),
    documentExporter: {
      sharePdf: jest.fn(async () => {}),
      printPdf: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    fileExchange: createFakeFileExchange(),
    notifier: createFakeNotifier(),
    deviceSecurity: {
      authenticate: jest.fn(async () => 'success'),
      setHiddenInAppSwitcher: jest.fn(async () => {}),
    },
    DatePicker: FakeDatePicker,
    loadFonts: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
  };
}
