import type { CurrentLetter } from '@arzi/core/letters/currentLetter';
import { renderLetterHtml } from '@arzi/core/letters/renderHtml';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { getNow } from '@/hooks/useNow';
import { usePendingTask } from '@/hooks/usePendingTask';
import { useServices } from '@/hooks/useStores';
import type { PdfDocument } from '@/services/platform/services';
import { showToast } from '@/services/toast';

type ExportMethod = 'sharePdf' | 'printPdf' | 'shareText' | 'copyText';

interface LetterExport {
  exportLetter: (method: ExportMethod) => void;
  pendingMethod: ExportMethod | undefined;
}

export function useLetterExport({ kind, letter, text, filing }: CurrentLetter): LetterExport {
  const { t } = useTranslation('letters');
  const { documentExporter } = useServices();
  const { pendingName: pendingMethod, runTask } = usePendingTask<ExportMethod>();

  function createPdfDocument(): PdfDocument {
    // The portals reject a file name that has spaces.
    const name = kind.replace(/[A-Z]/g, '-$&').toLowerCase();
    return {
      html: renderLetterHtml(letter),
      fileName: `rti-${name}-${(filing ?? getNow()).date}.pdf`,
    };
  }

  async function runExport(method: ExportMethod): Promise<void> {
    if (method === 'shareText') return documentExporter.shareText(text);
    if (method !== 'copyText') return documentExporter[method](createPdfDocument());
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
    showToast('success', t('export.copied'));
  }

  function exportLetter(method: ExportMethod): void {
    runTask(
      method,
      () => runExport(method),
      () => showToast('error', t(`export.failure.${method}`)),
    );
  }

  return { exportLetter, pendingMethod };
}
