import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { watchNetInfoConnection } from '@/services/platform/netInfoConnection';
import type { Services } from '@/services/platform/services';

import { getBrowserApiUrl } from './browser/apiUrl';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { browserDeviceSecurity } from './browser/browserDeviceSecurity';
import { browserDocumentExporter } from './browser/browserDocumentExporter';
import { browserFileExchange } from './browser/browserFileExchange';
import { loadBrowserFonts } from './browser/browserFonts';
import { browserMediaCache } from './browser/browserMediaCache';
import { createBrowserNotifier } from './browser/browserNotifier';
import {
  browserFileStore,
  browserKeyValueStore,
  browserSecretStore,
} from './browser/browserStorage';
import { watchLoopbackConnection } from './browser/loopbackConnection';
import { prefetchChunksAfterLaunch } from './browser/prefetchChunks';
import { withSampleCases } from './sampleCases/withSampleCases';

const services: Services = {
  apiUrl: getBrowserApiUrl(),
  watchConnection: navigator.onLine ? watchNetInfoConnection : watchLoopbackConnection,
  keyValueStore: withSampleCases(browserKeyValueStore),
  fileStore: browserFileStore,
  mediaCache: browserMediaCache,
  secretStore: browserSecretStore,
  documentExporter: browserDocumentExporter,
  fileExchange: browserFileExchange,
  notifier: createBrowserNotifier(),
  deviceSecurity: browserDeviceSecurity,
  DatePicker: BrowserDatePicker,
  loadFonts: loadBrowserFonts,
  openSystemSettings: () =>
    Promise.resolve(
      alert(
        'On a phone this opens the settings for Arzi. Here, use the site settings in the address bar.',
      ),
    ),
};

registerRootComponent(() => createElement(App, { services }));
prefetchChunksAfterLaunch();
