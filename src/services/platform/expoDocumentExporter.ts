import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { PdfTooLargeError } from './PdfTooLargeError';
import type { DocumentExporter, PdfDocument } from './services';

/** A4 in points. iOS takes its margins from here; Android takes them from the HTML's `@page`. */
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 57, right: 57, bottom: 57, left: 57 },
  // Without it, Android's WebView scales the text by the system's font size.
  textZoom: 100,
};

/**
 * Recent versions of WebKit apply `@page` margins inside the area that `margins` leaves, and older
 * ones ignore them. Cancelling them gives one margin on every version of iOS.
 */
const IOS_PAGE_STYLE = '<style>@page { margin: 0 !important; }</style>';

async function createPdfFile({
  html,
  fileName,
  maxByteCount = Infinity,
}: PdfDocument): Promise<File> {
  const pageHtml =
    Platform.OS === 'ios' ? html.replace('</head>', `${IOS_PAGE_STYLE}</head>`) : html;
  const printedFile = new File((await printToFileAsync({ html: pageHtml, ...PAGE_LAYOUT })).uri);
  const namedFile = new File(printedFile.parentDirectory, fileName);
  await printedFile.move(namedFile, { overwrite: true });
  if (namedFile.size > maxByteCount) throw new PdfTooLargeError(namedFile.size);
  return namedFile;
}

export async function openPrintDialog(uri: string): Promise<void> {
  await printAsync({ uri }).catch((error: Error & { code?: string }) => {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export const expoDocumentExporter: DocumentExporter = {
  async sharePdf(pdfDocument) {
    // The receiving app may read the file after this resolves, so `clearCache` deletes it later.
    const { uri } = await createPdfFile(pdfDocument);
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async printPdf(pdfDocument) {
    const { uri } = await createPdfFile(pdfDocument);
    await openPrintDialog(uri);
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
