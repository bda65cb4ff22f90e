import { MAX_UPLOAD_BYTES } from '@arzi/core/api/ai';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createDeferredReply, createErrorReply } from '../fakes/fakeApi';
import * as audio from '../fakes/fakeAudio';
import * as manipulator from '../fakes/fakeImageManipulator';
import * as picker from '../fakes/fakeImagePicker';
import { cachedMediaSizes } from '../fakes/fakeMediaCache';
import { setOnline } from '../fakes/fakeNetInfo';
import { buildCase } from '../fixtures/storedData';
import {
  acceptSignInPrompt,
  AI_FAILURE_TOAST,
  AI_LABEL,
  AI_RESPONSE,
  renderAiTools,
} from '../support/aiTools';
import {
  advanceTime,
  enterText,
  press,
  readStoredCases,
  readStoredRecord,
} from '../support/renderApp';

jest.mock('expo-audio', () => jest.requireActual('../fakes/fakeAudio'));
jest.mock('expo-image-picker', () => jest.requireActual('../fakes/fakeImagePicker'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/fakeImageManipulator'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

const takePhoto = () => press('Take photo');

async function recordVoice() {
  await press('Start recording');
  await press('Stop recording');
}

const expectEmptyCache = () => waitFor(() => expect([...cachedMediaSizes.keys()]).toEqual([]));

describe.each([
  {
    tool: 'photo',
    captureMedia: takePhoto,
    sendLabel: 'Send photo',
    uri: manipulator.ENCODED_PHOTO_URI,
  },
  {
    tool: 'voice',
    captureMedia: recordVoice,
    sendLabel: 'Send recording',
    uri: audio.RECORDING_URI,
  },
])('the $tool file', ({ tool, captureMedia, sendLabel, uri }) => {
  async function renderWithFile(options) {
    const context = await renderAiTools(`ai/${tool}`, options);
    await captureMedia();
    await screen.findByRole('button', { name: sendLabel });
    expect([...cachedMediaSizes.keys()]).toEqual([uri]);
    expect(context.getAiRequests()).toEqual([]);
    return context;
  }

  test.each([
    ['success', undefined, AI_LABEL],
    ['failure', createErrorReply('upstreamTimeout'), AI_FAILURE_TOAST],
  ])('is sent once and deleted after %s', async (_outcome, reply, expectedText) => {
    const { getAiRequests } = await renderWithFile({ reply });
    await press(sendLabel);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await expectEmptyCache();
    await setOnline(false);
    await setOnline(true);
    await advanceTime(60_000);
    expect(getAiRequests().map(({ url, data }) => [url, data.getAll('file')])).toEqual([
      [`/ai/${tool}`, [uri]],
    ]);
  });

  test.each(['Delete', 'Go back'])('is deleted unsent on %s', async (label) => {
    const { getAiRequests } = await renderWithFile();
    await press(label);
    await expectEmptyCache();
    expect(getAiRequests()).toEqual([]);
  });

  test.each(['Cancel', 'Go back'])('is deleted when %s aborts the upload', async (label) => {
    const { handler, respond } = createDeferredReply();
    const { getAiRequests } = await renderWithFile({ reply: handler });
    await press(sendLabel);
    await press(label);
    expect(getAiRequests()[0].signal.aborted).toBe(true);
    respond(200, AI_RESPONSE);
    await expectEmptyCache();
    expect(screen.queryByText(AI_LABEL)).toBeNull();
  });

  test('survives signing in, and waits for another press', async () => {
    const { getAiRequests } = await renderWithFile({ isSignedIn: false });
    await press(sendLabel);
    await acceptSignInPrompt();
    expect(getAiRequests()).toEqual([]);
    await press(sendLabel);
    expect(await screen.findByText(AI_LABEL)).toBeOnTheScreen();
  });
});

test.each([
  ['photo', 'Take photo', picker.requestCameraPermissionsAsync, picker.launchCameraAsync],
  ['voice', 'Start recording', audio.requestRecordingPermissionsAsync, audio.recorder.record],
])(
  '%s asks for consent before permission, and a denial links to the settings',
  async (tool, label, requestPermission, startCapture) => {
    const { services } = await renderAiTools(`ai/${tool}`, { consentKinds: ['text'] });
    await press('Allow');
    expect(requestPermission).not.toHaveBeenCalled();
    requestPermission.mockResolvedValueOnce({ granted: false });
    await press(label);
    await press('Open phone settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(startCapture).not.toHaveBeenCalled();
    await press(label);
    expect(startCapture).toHaveBeenCalledTimes(1);
  },
);

test('a recording keeps the screen on, and no other starts until its file is attached', async () => {
  const { services } = await renderAiTools('ai/voice');
  let resolveByteCount;
  jest
    .spyOn(services.mediaCache, 'getByteCount')
    .mockReturnValueOnce(new Promise((resolve) => (resolveByteCount = resolve)));
  expect(useKeepAwake).not.toHaveBeenCalled();
  await recordVoice();
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
  await act(async () => resolveByteCount(1000));
  expect(screen.getByRole('button', { name: 'Send recording' })).toBeEnabled();
});

test('a tool without a model is reported before anything is recorded', async () => {
  await renderAiTools('ai/voice', { aiTools: ['draft', 'photo'] });
  expect(await screen.findByText('This AI tool is not set up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
});

describe('photo', () => {
  test('one byte over 10 MB is refused and deleted, and 10 MB is sent', async () => {
    await renderAiTools('ai/photo');
    for (const byteCount of [MAX_UPLOAD_BYTES + 1, MAX_UPLOAD_BYTES]) {
      manipulator.renderedImage.saveAsync.mockImplementationOnce(() =>
        manipulator.saveEncodedPhoto(byteCount),
      );
    }
    await press('Choose photo');
    expect(await screen.findByText('That file is over 10 MB')).toBeOnTheScreen();
    await expectEmptyCache();
    await press('Choose photo');
    await press('Send photo');
    expect(await screen.findByText(AI_LABEL)).toBeOnTheScreen();
  });

  test('a photo that is encoded after its screen has closed is deleted', async () => {
    let finishEncoding;
    manipulator.renderedImage.saveAsync.mockReturnValueOnce(
      new Promise((resolve) => (finishEncoding = resolve)),
    );
    await renderAiTools('ai/photo');
    await takePhoto();
    await press('Go back');
    finishEncoding(manipulator.saveEncodedPhoto(1000));
    await expectEmptyCache();
  });

  test('a photo taken while Android destroyed the app is offered, unsent', async () => {
    picker.getPendingResultAsync.mockImplementationOnce(async () => picker.createPickerResult());
    const { getAiRequests } = await renderAiTools('ai/photo');
    expect(await screen.findByLabelText('The photo to be sent')).toBeOnTheScreen();
    expect(getAiRequests()).toEqual([]);
  });

  test('a long explanation is saved whole, as labelled notes on the chosen case', async () => {
    const cases = Array.from({ length: 15 }, (_, index) =>
      buildCase({ id: `case-${index}`, title: `Ward ${index}`, pendingNoteText: 'Half typed' }),
    );
    const text = 'x'.repeat(6000);
    const { services } = await renderAiTools('ai/photo', {
      cases,
      reply: () => [200, { ...AI_RESPONSE, text }],
    });
    await takePhoto();
    await press('Send photo');
    await press('Save as a note');
    await enterText('Search', ' WARD 14');
    await press(/Ward 14/);
    await screen.findByText('Saved in the case’s notes.');
    const { notes, pendingNoteText } = readStoredRecord(services, 'case:case-14');
    expect(notes[0].text).toHaveLength(5000);
    expect(notes.map((note) => note.text.split(`${AI_LABEL}\n\n`)[1]).join('')).toBe(text);
    expect(pendingNoteText).toBe('Half typed');
  });
});

describe('voice', () => {
  test('records M4A, stops at 2 minutes, and its questions open in the wizard', async () => {
    const response = {
      ...AI_RESPONSE,
      questions: ['Provide the file.'],
      transcript: 'Where is my file?',
    };
    const { services } = await renderAiTools('ai/voice', { reply: () => [200, response] });
    await press('Start recording');
    expect(await screen.findByText('1:05')).toBeOnTheScreen();
    expect(audio.useAudioRecorder.mock.lastCall[0]).toEqual({ extension: '.m4a' });
    expect(audio.setAudioModeAsync).toHaveBeenLastCalledWith({
      allowsRecording: true,
      playsInSilentMode: true,
    });
    expect(audio.recorder.record).toHaveBeenCalledWith({ forDuration: 120 });

    await advanceTime(120_000);
    expect(await screen.findByText(/^Stopped at the 2-minute limit/)).toBeOnTheScreen();
    expect(audio.setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
    await press('Send recording');
    expect(await screen.findByText(response.transcript)).toBeOnTheScreen();
    await press('Use in a request');
    await screen.findByText('Step 1 of 4');
    expect(readStoredCases(services)).toMatchObject([
      { draft: { questions: [{ text: 'Provide the file.' }] } },
    ]);
  });

  test('leaving while recording stops the recorder and deletes the file', async () => {
    await renderAiTools('ai/voice');
    await press('Start recording');
    expect(cachedMediaSizes.size).toBe(1);
    await press('Go back');
    await expectEmptyCache();
    expect(audio.recorder.stop).toHaveBeenCalledTimes(1);
  });

  test('a recorder error is reported, and deletes the file', async () => {
    await renderAiTools('ai/voice');
    await press('Start recording');
    await act(async () => audio.emitRecordingStatus({ hasError: true, url: null }));
    expect(screen.getByText(/^Could not record/)).toBeOnTheScreen();
    await expectEmptyCache();
  });
});
