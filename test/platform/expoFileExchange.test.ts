import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoFileExchange } from '@/services/platform/expoFileExchange';
import { expoFileStore } from '@/services/platform/expoFileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const PDF_FILE = {
  fileName: 'reply.pdf',
  mimeType: 'application/pdf',
  chunks: [Uint8Array.of(1, 2), Uint8Array.of(3)],
};

beforeEach(async () => {
  jest.clearAllMocks();
  await expoFileStore.clearCache();
});

test('a picked file is read in parts, and can be discarded twice', async () => {
  const cachedCopy = new File(Paths.cache, 'DocumentPicker/random.pdf');
  cachedCopy.create({ intermediates: true });
  cachedCopy.write(Uint8Array.of(1, 2, 3, 4, 5));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'जवाब.pdf' }],
  });
  const file = await expoFileExchange.pickFile(['application/pdf']);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['application/pdf'],
    copyToCacheDirectory: true,
  });
  expect(file).toMatchObject({ name: 'जवाब.pdf', byteCount: 5 });
  expect([...(await file.read(3, 10)), ...(await file.read(0, 2))]).toEqual([4, 5, 1, 2]);
  file.discard();
  file.discard();
  expect(cachedCopy.exists).toBe(false);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFileExchange.pickFile(['*/*'])).toBeUndefined();
});

test('a shared file has a file URL, replaces an earlier one and goes with the cache', async () => {
  await expoFileExchange.shareFile(PDF_FILE);
  await expoFileExchange.shareFile(PDF_FILE);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:\/\/.*\/reply\.pdf$/), {
    mimeType: 'application/pdf',
  });
  const file = new File(shareAsync.mock.lastCall[0]);
  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  await expoFileStore.clearCache();
  expect(file.exists).toBe(false);
});

test('an incomplete file is neither shared nor kept', async () => {
  function* generateChunks() {
    yield Uint8Array.of(1);
    throw new Error('Disk full');
  }
  await expect(
    expoFileExchange.shareFile({ ...PDF_FILE, chunks: generateChunks() }),
  ).rejects.toThrow('Disk full');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new Directory(Paths.cache, 'Outgoing').list()).toEqual([]);
});

test('a PDF opens in the print preview on iOS, and by a read-only content URI on Android', async () => {
  await expoFileExchange.viewPdf(PDF_FILE);
  const intent = {
    data: new File(Paths.cache, 'Outgoing/reply.pdf').contentUri,
    type: 'application/pdf',
    flags: 1,
  };
  expect([...printAsync.mock.calls, ...startActivityAsync.mock.calls]).toEqual([
    Platform.OS === 'ios'
      ? [{ uri: expect.stringMatching(/reply\.pdf$/) }]
      : ['android.intent.action.VIEW', intent],
  ]);
});

test('the file store lists a directory by file name, also before it exists', async () => {
  expect(await expoFileStore.listFiles('attachments')).toEqual([]);
  await expoFileStore.writeFile('attachments/case.receipt.0', Uint8Array.of(1));
  expect(await expoFileStore.listFiles('attachments')).toEqual(['case.receipt.0']);
});
