import { configure, screen } from '@testing-library/react-native';
import { isDeepStrictEqual } from 'node:util';

import { press } from '../support/renderApp';
import { CASE_EDIT_FLOWS } from './caseEditFlows';
import { CASE_FLOWS } from './caseFlows';
import { DEVICE_FLOWS } from './deviceFlows';
import { isControlShown, isTextShown, launchFlow } from './faultHarness';
import { LETTER_FLOWS } from './letterFlows';
import { RECORD_FLOWS } from './recordFlows';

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
};

const FAILURE_PATTERN = /could not|not saved|not been saved|not finish|stopped/i;

function listHeadings() {
  return screen.queryAllByRole('heading').map(({ props }) => String(props.children));
}

/*
 * A flow opens `path` on `storedData` and runs `openForm` and `enterValues`, whose writes then
 * finish. It runs `enterLastValue` and at once presses `commitControl`, a name and a role.
 * `isConfirmed` reads success off the screen; only in an `isOptimistic` flow may that precede the
 * first write.
 */
describe.each(Object.entries(FLOWS))('%s', (_, flow) => {
  /** For each write of the undisturbed run: what a kill during it leaves, and what the user saw. */
  const checkpoints = [];
  let expectedStorage;
  let expectedHeadings;

  beforeAll(async () => {
    const app = await launchFlow(flow, {
      onWrite: (storageMaps) => checkpoints.push({ storageMaps, isConfirmed: flow.isConfirmed() }),
    });
    const initialStorage = app.summarizeStorage();
    await app.enterValues();
    await app.commitValues();
    expectedStorage = app.summarizeStorage();
    expectedHeadings = listHeadings();
    expect(flow.isConfirmed()).toBe(true);
    expect(expectedStorage).not.toEqual(initialStorage);
    screen.unmount();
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
        if (flow.restartsAfterFailure || !isControlShown(...flow.commitControl))
          await app.enterValues();
        await app.commitValues();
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
        await app.enterValues();
        await app.commitValues();
      } else if (flow.openForm) {
        // Offering the stored values as unsaved would lead the user to save them again.
        await flow.openForm();
        expect([writeIndex, isTextShown(/not saved yet/)]).toEqual([writeIndex, false]);
      }
      expectStored(app, writeIndex);
      screen.unmount();
    }
  });

  test('a double tap stores the data once and ends on the same screen', async () => {
    const app = await launchFlow(flow);
    await app.enterValues();
    await app.commitValues({ isRepeated: true });
    expectStored(app);
    expect(listHeadings()).toEqual(expectedHeadings);
  });
});
