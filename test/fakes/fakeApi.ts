import { API_ERROR_STATUSES } from '@arzi/core/api/errors';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import { buildStoredEntries } from '../fixtures/storedData';
import { createFakeServices } from './fakeServices';

export const TEST_ACCOUNT = { userId: 'user-1', email: 'asha@example.test' };
export const TEST_TOKEN = 'token-1';

/**
 * Services for `renderApp` whose HTTP requests go to `api`, an axios-mock-adapter. A request
 * without a handler gets a 404. Other services have no API address, and send nothing.
 */
export function createFakeApi({ isSignedIn = false, ...storedData } = {}) {
  // An axios instance inherits the adapter that the default instance has when it is created.
  const api = new AxiosMockAdapter(axios);
  const services = { ...createFakeServices(), apiUrl: 'https://api.arzi.test' };
  const { entries } = services.keyValueStore;
  for (const [key, value] of buildStoredEntries(storedData)) entries.set(key, value);
  if (isSignedIn) {
    entries.set('session', JSON.stringify({ schemaVersion: 1, account: TEST_ACCOUNT }));
    services.secretStore.secrets.set('sessionToken', TEST_TOKEN);
  }
  return { api, services };
}

/** A handler for `reply` that answers as the server does for the error `code`. */
export function createErrorReply(code, headers = {}) {
  return () => [API_ERROR_STATUSES[code], { code, message: code }, headers];
}

/** `handler`, for `reply`, holds its requests until `respond(status, body)` is called. */
export function createDeferredReply() {
  let respond;
  const response = new Promise((resolve) => {
    respond = (status, body) => resolve([status, body]);
  });
  return { handler: () => response, respond };
}
