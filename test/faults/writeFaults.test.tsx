import { configure, screen } from '@testing-library/react-native';
import { isDeepStrictEqual } from 'node:util';
import { Platform } from 'react-native';

import { SECRET_NAMES } from '@/services/platform/services';

import DEVICE from '../fixtures/devices/format-1.json';
import { press } from '../support/renderApp';
import { ACCOUNT_FLOWS } from './accountFlows';
import { ATTACHMENT_FLOWS } from './attachmentFlows';
import { CASE_EDIT_FLOWS } from './caseEditFlows';
import { CASE_FLOWS } from './caseFlows';
import { DEVICE_FLOWS } from './deviceFlows';
import { isControlShown, isTextShown, launchFlow } from './faultHarness';
import { LETTER_FLOWS } from './letterFlows';
import { RECORD_FLOWS } from './recordFlows';
import { UNDO_FLOWS } from './undoFlows';

jest.mock('expo-audio', () => jest.requireActual('../fakes/fakeAudio'));
jest.mock('expo-image-picker', () => jest.requireActual('../fakes/fakeImagePicker'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/fakeImageManipulator'));
// Runs of one flow are compared with each other, so each must draw the same questions.
jest.mock('@arzi/core/learning/assessment', () => {
  const actual = jest.requireActual('@arzi/core/learning/assessment');
  return { ...actual, drawAssessment: (course) => actual.drawAssessment(course, () => 0.5) };
});

// In fake time, so it does not depend on the machine.
configure({ asyncUtilTimeout: 1_000 });

const FLOWS = {
  ...CASE_FLOWS,
  ...CASE_EDIT_FLOWS,
  ...LETTER_FLOWS,
  ...DEVICE_FLOWS,
  ...RECORD_FLOWS,
  ...ACCOUNT_FLOWS,
  ...ATTACHMENT_FLOWS,
  ...UNDO_FLOWS,
};

/** On iOS, some overlays close before their write starts. Each has one `isDelayedOnIos` flow. */
const runsAllFlows = Platform.OS === 'android';
const selectedFlows = Object.entries(FLOWS).filter(
  ([, flow]) => runsAllFlows || flow.isDelayedOnIos,
);

const FAILURE_PATTERN = /could not|not saved|not been saved|not finish|stopped/i;

function listHeadings() {
  return screen.queryAllByRole('heading').map(({ props }) => String(props.children));
}

/** By flow. A checkpoint is what a kill during one write leaves, and what the user then saw. */
const baselines = new Map();

/** The keys, directories and secrets that gain a value from one of `snapshots` to the next. */
function listWrittenNames(snapshots) {
  return snapshots
    .slice(1)
    .flatMap((maps, previousIndex) =>
      maps.flatMap((map, mapIndex) =>
        [...map.keys()]
          .filter((key) => map.get(key) !== snapshots[previousIndex][mapIndex].get(key))
          .map(getStoredName),
      ),
    );
}

function getStoredName(keyOrPath) {
  return keyOrPath.split(/[:/]/)[0];
}

/** Runs `flow` undisturbed, once. */
async function getBaseline(flow) {
  if (baselines.has(flow)) return baselines.get(flow);
  const checkpoints = [];
  const app = await launchFlow(flow, {
    onWrite: (storageMaps) => checkpoints.push({ storageMaps, isConfirmed: flow.isConfirmed() }),
  });
  const initialStorage = app.summarizeStorage();
  await app.enterValues();
  await app.commitValues();
  const expectedStorage = app.summarizeStorage();
  expect(flow.isConfirmed()).toBe(true);
  expect(expectedStorage).not.toEqual(initialStorage);
  const snapshots = [...checkpoints.map(({ storageMaps }) => storageMaps), app.copyStorage()];
  const writtenNames = listWrittenNames(snapshots);
  baselines.set(flow, {
    checkpoints,
    expectedStorage,
    expectedHeadings: listHeadings(),
    writtenNames,
  });
  screen.unmount();
  return baselines.get(flow);
}

/*
 * A flow opens `path` on `storedData` and runs `prepare` without faults. It runs `openForm` and
 * `enterValues`, whose writes then finish. It runs `enterLastValue` and at once presses
 * `commitControl`, a name and a role. `isConfirmed` reads success off the screen; only in an
 * `isOptimistic` flow may that precede the first write. `stepsAfterFailure` and `stepsAfterKill`
 * replace the steps that the user cannot repeat.
 */
describe.each(selectedFlows)('%s', (_, flow) => {
  let checkpoints;
  let expectedStorage;
  let expectedHeadings;

  beforeAll(async () => {
    ({ checkpoints, expectedStorage, expectedHeadings } = await getBaseline(flow));
  });

  const isStored = (app) => isDeepStrictEqual(app.summarizeStorage(), expectedStorage);

  function expectStored(app, writeIndex) {
    expect({ writeIndex, ...app.summarizeStorage() }).toEqual({ writeIndex, ...expectedStorage });
  }

  test('a failed write is shown, and a retry stores the data once', async () => {
    for (const writeIndex of checkpoints.keys()) {
      let app = await launchFlow(flow, { failingWriteIndex: writeIndex });
      await app.enterValues();
      await app.commitValues();
      if (!isStored(app) && !isTextShown(FAILURE_PATTERN)) {
        // Only a clean-up may fail silently, and the next launch must complete it.
        const storageMaps = app.copyStorage();
        screen.unmount();
        app = await launchFlow(flow, { storageMaps });
      } else if (!isStored(app)) {
        if (isControlShown('Stay')) await press('Stay');
        const steps = flow.stepsAfterFailure ?? flow;
        if (flow.restartsAfterFailure || !isControlShown(...steps.commitControl))
          await app.enterValues(steps);
        await app.commitValues({ steps });
      }
      expectStored(app, writeIndex);
      screen.unmount();
    }
  });

  test('a kill loses nothing confirmed, and repeating the flow stores the data once', async () => {
    expect(checkpoints[0].isConfirmed).toBe(flow.isOptimistic ?? false);
    for (const [writeIndex, { storageMaps, isConfirmed }] of [...checkpoints.entries()].slice(1)) {
      const app = await launchFlow(flow, { storageMaps });
      if (!isConfirmed && !isStored(app)) {
        await app.enterValues(flow.stepsAfterKill);
        await app.commitValues({ steps: flow.stepsAfterKill });
      } else if (flow.openForm) {
        // Offering the stored values as unsaved would lead the user to save them again.
        await flow.openForm();
        expect([writeIndex, isTextShown(/not saved yet/)]).toEqual([writeIndex, false]);
      }
      expectStored(app, writeIndex);
      screen.unmount();
    }
  });

  if (!flow.commitControl) return;
  test('a double tap stores the data once and ends on the same screen', async () => {
    const app = await launchFlow(flow);
    await app.enterValues();
    await app.commitValues({ isRepeated: true });
    expectStored(app);
    expect(listHeadings()).toEqual(expectedHeadings);
  });
});

if (runsAllFlows) {
  // storedFormats.test.tsx requires each record store to have an entry in `DEVICE`.
  test('every stored key, directory and secret is written by a flow', async () => {
    // backgroundFaults.test.tsx covers this key.
    const writtenNames = ['pendingDeletions'];
    for (const flow of Object.values(FLOWS))
      writtenNames.push(...(await getBaseline(flow)).writtenNames);
    const storedNames = [...Object.keys({ ...DEVICE.records, ...DEVICE.files }), ...SECRET_NAMES];
    expect(new Set(writtenNames)).toEqual(new Set(storedNames.map(getStoredName)));
  });
}
