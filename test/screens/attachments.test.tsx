import { MAX_ATTACHMENT_BYTES } from '@arzi/core/attachments/attachmentSchema';
import { removeEvent } from '@arzi/core/cases/updateCase';
import { screen, waitFor } from '@testing-library/react-native';

import { ENCODED_PHOTO_URI } from '../fakes/fakeImageManipulator';
import {
  createPickerResult,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from '../fakes/fakeImagePicker';
import { buildCase } from '../fixtures/storedData';
import { launchDevice } from '../support/backupDevice';
import { renderCaseDetail } from '../support/caseDetail';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';

jest.mock('expo-image-picker', () => jest.requireActual('../fakes/fakeImagePicker'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/fakeImageManipulator'));

const events = [{ type: 'filed', date: '2026-04-01', remarks: 'Private remark' }];
const EVENT_BUTTON_NAME = /^Attach a photo or PDF: .* 1 Apr 2026$/;

async function chooseSheetAction(buttonName, actionName) {
  await press(buttonName);
  await press(actionName);
  await advanceTime(500);
}

test('a photo is attached to an event in re-encoded form, then viewed, renamed and deleted', async () => {
  const { services, readCase } = await renderCaseDetail({ events });
  await chooseSheetAction(EVENT_BUTTON_NAME, /Take a photo/);
  await press(/Photo · 1\sKB/);
  expect(readCase().attachments).toMatchObject([{ kind: 'photo', eventId: 'event-0' }]);
  await press('Zoom in');
  expect(screen.getByLabelText('Photo 1').props.source.uri).toBe(
    `data:image/jpeg;base64,${btoa(ENCODED_PHOTO_URI)}`,
  );

  await press('Edit attachment');
  await enterText('Name', ' ');
  await press('Save');
  await screen.findByText(/^Enter a name/);
  await enterText('Name', 'डाक रसीद');
  await press(/^Belongs to/);
  await press('The whole case', 'radio');
  await press('Save');
  expect(readCase().attachments.map(({ name, eventId }) => [name, eventId])).toEqual([
    ['डाक रसीद', undefined],
  ]);

  await press('Delete attachment');
  await press('Delete');
  await screen.findByText(/^Keep receipts/);
  expect(services.fileStore.files.size).toBe(0);
});

test('a PDF is opened and shared unchanged, and goes when its case does', async () => {
  const { services } = await renderCaseDetail({ events });
  const { fileExchange } = services;
  const bytes = new Uint8Array(Buffer.from('%PDF-1.7 reply'));
  const pickedFile = fileExchange.queuePickedFile('Reply.pdf', bytes);
  await chooseSheetAction('Attach a photo or PDF', /Choose a PDF/);
  await press(/Reply\.pdf/);
  await press('Open PDF');
  await press('Share');
  const expectedFile = {
    fileName: expect.stringMatching(/^rti-\w{8}\.pdf$/),
    mimeType: 'application/pdf',
    bytes,
  };
  expect([fileExchange.viewedFiles, fileExchange.sharedFiles]).toEqual([
    [expectedFile],
    [expectedFile],
  ]);
  expect(pickedFile.discard).toHaveBeenCalled();

  services.secretStore.secrets.clear();
  await press('Share');
  await screen.findByText(/cannot be read on this phone/);
  await press('Go back');
  await chooseSheetAction('Case options', /Delete/);
  await press('Delete');
  await waitFor(() => expect(services.fileStore.files.size).toBe(0));
});

test('a refused file or a denied camera is explained, and stores nothing', async () => {
  const { services, readCase } = await renderCaseDetail({ events });
  for (const [bytes, expectedMessage] of [
    [new Uint8Array(MAX_ATTACHMENT_BYTES + 1), /is 20\.1\sMB; the limit is 20\sMB/],
    [Buffer.from('<html>Session expired'), /is not a PDF/],
    [new Uint8Array(), /is empty/],
  ]) {
    const pickedFile = services.fileExchange.queuePickedFile('Reply.pdf', bytes);
    await chooseSheetAction('Attach a photo or PDF', /Choose a PDF/);
    await screen.findByText(expectedMessage);
    expect(pickedFile.discard).toHaveBeenCalled();
  }
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await chooseSheetAction('Attach a photo or PDF', /Take a photo/);
  await press('Settings');
  expect(services.openSystemSettings).toHaveBeenCalled();
  expect([readCase().attachments, services.fileStore.files.size]).toEqual([undefined, 0]);
});

test('a photo taken while Android destroyed the app reaches its event', async () => {
  const { services, readCase } = await renderCaseDetail({ events });
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await chooseSheetAction(EVENT_BUTTON_NAME, /Take a photo/);
  screen.unmount();
  getPendingResultAsync.mockResolvedValueOnce(createPickerResult());
  await renderApp({ services, path: 'case/road-repair' });
  await screen.findByText('Photo attached');
  expect(readCase().attachments).toMatchObject([{ eventId: 'event-0' }]);
});

test('an attachment survives the removal of its event', async () => {
  const { services, attachFile, updateCase } = await launchDevice({
    profile: {},
    cases: [buildCase({ events })],
  });
  await attachFile('road-repair', 'receipt', { eventId: 'event-0' });
  await updateCase('road-repair', (record) => removeEvent(record, 'event-0'));
  await renderApp({ services, path: 'case/road-repair' });
  await press(/The whole case/);
  await press('Share');
  expect(Buffer.from(services.fileExchange.sharedFiles[0].bytes).toString()).toBe('receipt');
});

describe('case file', () => {
  const MARKUP = '<img src=x onerror="alert(1)">';

  async function renderCaseFile() {
    const record = buildCase({
      title: MARKUP,
      authorityName: MARKUP,
      events: [{ type: 'replied', date: '2026-04-15', referenceNumber: MARKUP }, ...events],
      filedLetters: [
        { eventId: 'event-1', kind: 'request', language: 'en', text: `Filed wording ${MARKUP}` },
      ],
      notes: [
        { id: 'note', text: `Private note ${MARKUP}`, createdAt: '2026-04-02T06:00:00.000Z' },
      ],
    });
    const { services, attachFile } = await launchDevice({ profile: {}, cases: [record] });
    await attachFile(record.id, '%PDF-', { kind: 'pdf', name: 'Reply.pdf', eventId: 'event-0' });
    await attachFile(record.id, 'receipt', { name: MARKUP, eventId: 'event-1' });
    await renderApp({ services, path: 'case/road-repair/file' });
    return services;
  }

  async function shareHtml({ documentExporter }) {
    await press('Share PDF');
    return documentExporter.sharePdf.mock.lastCall[0].html;
  }

  test('has an index, chronology, letters and photos in order of date, without private text', async () => {
    const html = await shareHtml(await renderCaseFile());
    expect(html).toMatch(
      /Index.*Annexure 1.*Request.*Annexure 2.*Photograph.*Annexure 3.*Reply\.pdf.*enclosed separately/s,
    );
    expect(html).toMatch(
      /<h2>Chronology.*>1 Apr 2026.*Annexure 1\nAnnexure 2.*15 Apr 2026.*Annexure 3.*Filed wording/s,
    );
    expect(html).toContain(`src="data:image/jpeg;base64,${btoa('receipt')}"`);
    expect(html).not.toContain('Private');
  });

  test('follows the chosen language and notes, and keeps the user’s text as text', async () => {
    const services = await renderCaseFile();
    await press('Private notes and remarks', 'checkbox');
    await press(/^हि/, 'radio');
    const html = await shareHtml(services);
    expect(html).toMatch(
      /<html lang="hi">.*अनुक्रमणिका.*15 अप्रैल 2026.*Private remark.*Private note &lt;img/s,
    );
    expect(html.match(/<img/g)).toHaveLength(1);
    expect(html).not.toContain('onerror="');
  });

  test('names an unreadable photo, and works once it is deselected', async () => {
    const services = await renderCaseFile();
    services.fileStore.files.clear();
    await press('Share PDF');
    await screen.findByText(/cannot be read\. Untick it/);
    await press(MARKUP, 'checkbox');
    expect(await shareHtml(services)).not.toMatch(/Annexure 3|<img/);
  });

  test('refuses more than 25 MB of photos', async () => {
    const attachments = ['a', 'b'].map((id) => ({
      id,
      name: id,
      kind: 'photo',
      byteCount: MAX_ATTACHMENT_BYTES,
      createdAt: '2026-04-02T06:00:00.000Z',
    }));
    await renderApp({ path: 'case/road-repair/file', cases: [buildCase({ attachments })] });
    await screen.findByText(/These photos take 40\sMB; one file holds 25\sMB/);
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
    await press('b', 'checkbox');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });
});
