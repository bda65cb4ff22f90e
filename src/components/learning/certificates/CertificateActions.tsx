import { renderCertificateHtml } from '@arzi/core/learning/certificateHtml';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { type CertificateProps, useCertificateText } from '@/hooks/learning/useCertificateText';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useStores';
import { showToast } from '@/services/toast';

type ExportMethod = 'printPdf' | 'sharePdf';

export function CertificateActions(props: CertificateProps): ReactElement {
  const { t } = useTranslation(['learning', 'common']);
  const language = useLanguage();
  const text = useCertificateText(props);
  const { documentExporter } = useServices();
  const [pendingMethod, setPendingMethod] = useState<ExportMethod>();

  function exportPdf(method: ExportMethod): void {
    setPendingMethod(method);
    void documentExporter[method]({
      html: renderCertificateHtml(props.certificate, text, language),
      fileName: `arzi-certificate-${props.certificate.courseId}.pdf`,
    })
      .catch(() => showToast('error', t('certificate.exportFailure')))
      .finally(() => setPendingMethod(undefined));
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="download-outline"
        label={t('certificate.save')}
        busy={pendingMethod === 'printPdf'}
        onPress={() => exportPdf('printPdf')}
      />
      <Button
        grow
        icon="share-social-outline"
        label={t('common:action.share')}
        busy={pendingMethod === 'sharePdf'}
        onPress={() => exportPdf('sharePdf')}
      />
    </>
  );
}
