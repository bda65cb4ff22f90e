import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../fakes/fakeApi';
import { advanceFrame, advanceTime, renderApp } from '../support/renderApp';

const WRITE_METHODS = {
  keyValueStore: ['setItem', 'removeItem', 'multiRemove'],
  fileStore: ['writeFile', 'deleteFile', 'deleteAllFiles'],
  secretStore: ['setSecret', 'deleteSecret'],
};

/** Longer than the autosave delay and the dismissal of an iOS overlay. */
const STEP_MS = 450;

/** Longer than a step, so that React renders while each write is pending. */
const WRITE_DURATION_MS = STEP_MS + 1;

/** Markers and copies that no screen shows as saved. */
const AUXILIARY_KEY_PATTERN =
  /^(formDrafts|applicant|office|attachmentPhotoTarget|photoPickerOpen)$/;

const GENERATED_VALUE_PATTERN =
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|T[\d:.]{12}Z|(?<=^damaged:\w+:)\d+/g;

function listStorageMaps({ keyValueStore, fileStore, secretStore }) {
  return [keyValueStore.entries, fileStore.files, secretStore.secrets];
}

/** The stored data without generated ids and times, so that two runs can be compared. */
function summarizeStorage([entries, files, secrets], { ignoredKey, comparedKey }) {
  const normalizeAll = (texts) =>
    [...texts].map((text) => text.replace(GENERATED_VALUE_PATTERN, '*')).sort();
  const records = [...entries]
    .filter(
      ([key]) => key === comparedKey || (key !== ignoredKey && !AUXILIARY_KEY_PATTERN.test(key)),
    )
    .map(([key, json]) => `${key} ${json}`);
  return {
    // Each attempt to replace a damaged record makes its own copy.
    records: normalizeAll(records).filter(
      (record, index, sorted) => !record.startsWith('damaged:') || record !== sorted[index - 1],
    ),
    filePaths: normalizeAll(files.keys()),
    secretNames: normalizeAll(secrets.keys()),
  };
}

export function isTextShown(text) {
  return screen.queryAllByText(text).length > 0;
}

export function isControlShown(name, role = 'button', options = {}) {
  return screen.queryAllByRole(role, { name, ...options }).length > 0;
}

/**
 * Renders the app for `flow` on slow storage. `storageMaps` replaces the flow's initial data, the
 * write at `failingWriteIndex` rejects, and `onWrite` runs just before each write takes effect.
 */
export async function launchFlow(flow, { storageMaps, failingWriteIndex, onWrite } = {}) {
  // Recorded calls would keep every earlier app in memory.
  jest.clearAllMocks();
  const { api, services } = createFakeApi(flow.storedData);
  jest.useRealTimers();
  const context = { api, services, ...(await flow.setUp?.({ api, services })) };
  for (const [index, map] of storageMaps ? listStorageMaps(services).entries() : []) {
    map.clear();
    storageMaps[index].forEach((value, key) => map.set(key, value));
  }

  const copyStorage = () => listStorageMaps(services).map((map) => new Map(map));
  let startedCount = 0;
  let finishedCount = 0;
  function injectFaults() {
    for (const [storeName, methodNames] of Object.entries(WRITE_METHODS)) {
      for (const method of methodNames.map((name) => services[storeName][name])) {
        const applyWrite = method.getMockImplementation();
        method.mockImplementation(async (...parameters) => {
          const writeIndex = startedCount++;
          await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
          finishedCount += 1;
          onWrite?.(copyStorage(), context);
          if (writeIndex === failingWriteIndex) throw new Error('database or disk is full');
          return applyWrite(...parameters);
        });
      }
    }
  }

  if (flow.writesAtLaunch) injectFaults();
  await renderApp({ services, path: flow.path });
  await advanceTime(0);
  if (!storageMaps) await flow.prepare?.();
  if (!flow.writesAtLaunch) injectFaults();

  async function waitForWrites() {
    do await advanceTime(STEP_MS);
    while (finishedCount < startedCount);
  }

  /** Presses twice before React renders, and once more while the write is pending. */
  async function pressRepeatedly(control) {
    await act(async () => [1, 2].forEach(() => fireEvent.press(control)));
    if (flow.isRepeatable) return;
    await advanceTime(100);
    await act(async () => fireEvent.press(control));
  }

  return {
    context,
    waitForWrites,
    copyStorage,
    summarizeStorage: () => summarizeStorage(copyStorage(), flow),
    async enterValues(steps = flow) {
      await steps.openForm?.();
      await steps.enterValues?.(context);
      await waitForWrites();
    },
    async commitValues({ isRepeated = false, steps = flow } = {}) {
      await steps.enterLastValue?.();
      if (steps.commitControl) {
        const [name, role = 'button'] = steps.commitControl;
        // The control of a dialog follows that of the screen behind it.
        const control = (await screen.findAllByRole(role, { name })).at(-1);
        await (isRepeated ? pressRepeatedly(control) : act(async () => fireEvent.press(control)));
      }
      await waitForWrites();
      await advanceFrame();
    },
  };
}
