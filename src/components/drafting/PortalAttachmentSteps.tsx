import { type PortalAttachment, toDecimalMegabytes } from '@arzi/core/drafting/portalText';
import type { Letter } from '@arzi/core/letters/letter';
import { renderLetterHtml } from '@arzi/core/letters/renderHtml';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useServices } from '@/hooks/useStores';
import { PdfTooLargeError } from '@/services/platform/PdfTooLargeError';

interface PortalAttachmentStepsProps {
  letter: Letter;
  attachment: PortalAttachment;
}

/** The cover text and the PDF. Outcomes are shown inline, since a sheet covers the toasts. */
export function PortalAttachmentSteps({
  letter,
  attachment: { coverText, fileName, maxByteCount },
}: PortalAttachmentStepsProps): ReactElement {
  const { t } = useTranslation(['drafting', 'letters', 'guide']);
  const { documentExporter } = useServices();
  const [isCopied, setIsCopied] = useState<boolean>();
  const [isSharing, setIsSharing] = useState(false);
  const [shareError, setShareError] = useState<string>();
  const limit = maxByteCount && toDecimalMegabytes(maxByteCount);

  async function sharePdf(): Promise<void> {
    setIsSharing(true);
    setShareError(undefined);
    try {
      await documentExporter.sharePdf({ html: renderLetterHtml(letter), fileName, maxByteCount });
    } catch (error) {
      setShareError(
        error instanceof PdfTooLargeError
          ? t('portal.pdfTooLarge', { size: toDecimalMegabytes(error.byteCount), limit })
          : t('letters:export.failure.sharePdf'),
      );
    }
    setIsSharing(false);
  }

  return (
    <>
      <SurfaceCard>
        <AppText variant="bodyStrong">{t('portal.coverStep')}</AppText>
        <AppText selectable variant="secondary" color="onSurfaceVariant">
          {coverText}
        </AppText>
        <Button
          compact
          variant="tinted"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'portal.coverCopied' : 'portal.copyCover')}
          onPress={() => void setStringAsync(coverText).then(setIsCopied, () => setIsCopied(false))}
        />
        {isCopied === false && <ErrorText message={t('guide:copy.error')} />}
      </SurfaceCard>
      <SurfaceCard>
        <AppText variant="bodyStrong">{t('portal.pdfStep')}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {limit ? t('portal.pdfLimit', { limit }) : t('portal.unknownPdfLimit')}
        </AppText>
        <ErrorText message={shareError} />
        <Button
          compact
          icon="share-outline"
          label={t('portal.sharePdf')}
          busy={isSharing}
          onPress={() => void sharePdf()}
        />
      </SurfaceCard>
    </>
  );
}
