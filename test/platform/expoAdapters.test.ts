import { renderLetterHtml } from '@arzi/core/letters/renderHtml';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { expoDocumentExporter } from '@/services/platform/expoDocumentExporter';
import { expoFileStore } from '@/services/platform/expoFileStore';
import { expoSecretStore } from '@/services/platform/expoSecretStore';
import { SECRET_NAMES } from '@/services/platform/services';

// expo-file-system runs on the in-memory native module that it publishes for Jest.
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(async () => 'stored value'),
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: jest.fn(async () => {}),
}));

function createCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF');
  return file;
}

beforeEach(async () => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => ({
    uri: createCacheFile('Print/random.pdf').uri,
  }));
  await Promise.all([expoFileStore.deleteAllFiles(), expoFileStore.clearCache()]);
});

describe('expoDocumentExporter', () => {
  const html = renderLetterHtml({ language: 'hi', blocks: [{ type: 'paragraph', text: 'सेवा में' }] });
  const pdfDocument = { html, fileName: 'rti-request.pdf' };

  test('shares an A4 file under its own name, and replaces it on the next export', async () => {
    await expoDocumentExporter.sharePdf(pdfDocument);
    await expoDocumentExporter.sharePdf(pdfDocument);
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^file:\/\/.*\/rti-request\.pdf$/);
    expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    expect(await new File(uri).text()).toBe('%PDF');
    expect(new Directory(Paths.cache, 'Print').list()).toHaveLength(1);
  });

  test("the text size of a PDF is independent of the system's font size", async () => {
    await expoDocumentExporter.sharePdf(pdfDocument);
    expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
  });

  test('does not share a file that exceeds maxByteCount', async () => {
    await expect(
      expoDocumentExporter.sharePdf({ ...pdfDocument, maxByteCount: 3 }),
    ).rejects.toMatchObject({ byteCount: 4 });
    expect(shareAsync).not.toHaveBeenCalled();
    await expoDocumentExporter.sharePdf({ ...pdfDocument, maxByteCount: 4 });
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('takes the margins from the option on iOS and from @page on Android, never both', async () => {
    await expoDocumentExporter.sharePdf(pdfDocument);
    const [{ html: printedHtml, margins }] = printToFileAsync.mock.lastCall;
    const [, pageMargin] = [...printedHtml.matchAll(/@page {[^}]*margin: ([^;]+);/g)].at(-1);
    expect(pageMargin).toMatch(Platform.OS === 'ios' ? /^0 !important$/ : /^20mm/);
    expect(margins).toEqual({ top: 57, right: 57, bottom: 57, left: 57 });
  });

  test('prints the file, treats a closed dialog as success and reports other failures', async () => {
    printAsync.mockRejectedValueOnce(
      Object.assign(new Error('Not completed'), { code: 'ERR_PRINT_INCOMPLETE' }),
    );
    await expoDocumentExporter.printPdf(pdfDocument);
    expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/rti-request\.pdf$/) });
    printAsync.mockRejectedValueOnce(new Error('No print service'));
    await expect(expoDocumentExporter.printPdf(pdfDocument)).rejects.toThrow('No print service');
  });

  test('shares text through React Native, since expo-sharing takes only files', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await expoDocumentExporter.shareText('सेवा में');
    expect(share).toHaveBeenCalledWith({ message: 'सेवा में' });
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('expoFileStore', () => {
  const path = 'packs/decisions.json';

  test('writes, replaces and deletes a file, and tolerates a missing one', async () => {
    await expoFileStore.writeFile(path, Uint8Array.of(1, 2, 3));
    await expoFileStore.writeFile(path, Uint8Array.of(4));
    expect(await expoFileStore.readFile(path)).toEqual(Uint8Array.of(4));
    await expoFileStore.deleteFile(path);
    await expoFileStore.deleteFile(path);
    expect(await expoFileStore.readFile(path)).toBeNull();
  });

  test('a failed write keeps the previous content and leaves no partial file', async () => {
    await expoFileStore.writeFile(path, Uint8Array.of(1));
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await expect(expoFileStore.writeFile(path, Uint8Array.of(2))).rejects.toThrow('ENOSPC');
    expect(await expoFileStore.readFile(path)).toEqual(Uint8Array.of(1));
    expect(new Directory(Paths.document, 'arzi/packs').list()).toHaveLength(1);
  });

  test("deletes the app's files and exported copies, but not other libraries' caches", async () => {
    await expoFileStore.writeFile(path, Uint8Array.of(1));
    const files = ['Print/letter.pdf', 'ImagePicker/photo.jpg', 'font.ttf'].map(createCacheFile);
    await expoFileStore.deleteAllFiles();
    await expoFileStore.clearCache();
    expect(await expoFileStore.readFile(path)).toBeNull();
    expect(files.map((file) => file.exists)).toEqual([false, false, true]);
  });
});

test.each(SECRET_NAMES)(
  'expoSecretStore keeps %s on this device, under a valid key',
  async (name) => {
    await expoSecretStore.setSecret(name, 'value');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      'value',
      {
        keychainAccessible: 'whenUnlockedThisDeviceOnly',
      },
    );
    const [key] = SecureStore.setItemAsync.mock.lastCall;
    expect(await expoSecretStore.getSecret(name)).toBe('stored value');
    await expoSecretStore.deleteSecret(name);
    expect(SecureStore.getItemAsync).toHaveBeenCalledWith(key);
    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(key);
  },
);
