import type { DocumentExporter, PdfDocument } from '@/services/platform/services';

import { downloadBlob } from './blobs';

const PRINT_FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, whose "Save as PDF" stands in for the phone's renderer. */
function printHtml({ html, fileName }: PdfDocument): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: fileName,
    srcdoc: html,
    hidden: true,
  });
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

export const browserDocumentExporter: DocumentExporter = {
  sharePdf: printHtml,
  printPdf: printHtml,
  shareText: (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'arzi.txt'),
};
