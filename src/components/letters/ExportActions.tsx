import type { CurrentLetter } from '@arzi/core/letters/currentLetter';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { Action } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useLetterExport } from '@/hooks/letters/useLetterExport';
import { useWidthClass } from '@/hooks/useWidthClass';

import { ExportGuard } from './ExportGuard';

interface ExportProps {
  current: CurrentLetter;
  onFixFaults: () => void;
}

interface ActionTileProps extends Action {
  icon: IconName;
  disabled?: boolean;
}

export function ActionTile({ label, icon, onPress, disabled }: ActionTileProps): ReactElement {
  const { isVeryNarrow } = useWidthClass();
  return (
    <SurfaceCard
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{
        flexGrow: 1,
        flexBasis: isVeryNarrow ? '40%' : 0,
        alignItems: 'center',
        gap: SPACING.xs,
        padding: SPACING.sm,
      }}
    >
      <Icon name={icon} color="primary" />
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </SurfaceCard>
  );
}

/** `children` are further `ActionTile`s for the same row. */
export function ExportTiles({
  current,
  onFixFaults,
  children,
}: PropsWithChildren<ExportProps>): ReactElement {
  const { t } = useTranslation('letters');
  const { exportLetter, pendingMethod } = useLetterExport(current);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ExportGuard current={current} onFixFaults={onFixFaults}>
        {(guardExport) => (
          <Row align="stretch" wrap>
            <ActionTile
              icon="document-text-outline"
              label={t('export.pdf')}
              disabled={pendingMethod === 'sharePdf' || pendingMethod === 'printPdf'}
              onPress={guardExport(() => setIsSheetOpen(true))}
            />
            <ActionTile
              icon="share-social-outline"
              label={t('export.shareText')}
              onPress={guardExport(() => exportLetter('shareText'))}
            />
            <ActionTile
              icon="copy-outline"
              label={t('export.copyText')}
              onPress={guardExport(() => exportLetter('copyText'))}
            />
            {children}
          </Row>
        )}
      </ExportGuard>
      {isSheetOpen && (
        <ActionSheet
          title={t('export.pdfTitle')}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            {
              icon: 'share-outline',
              label: t('export.sharePdf'),
              caption: t('export.sharePdfCaption'),
              onPress: () => exportLetter('sharePdf'),
            },
            {
              icon: 'print-outline',
              label: t('export.printPdf'),
              caption: t('export.printPdfCaption'),
              onPress: () => exportLetter('printPdf'),
            },
          ]}
        />
      )}
    </>
  );
}

/** The PDF in one press, for a screen's footer. */
export function PdfButtons({ current, onFixFaults }: ExportProps): ReactElement {
  const { t } = useTranslation('letters');
  const { exportLetter, pendingMethod } = useLetterExport(current);
  return (
    <ExportGuard current={current} onFixFaults={onFixFaults}>
      {(guardExport) => (
        <>
          <Button
            variant="outlined"
            icon="print-outline"
            label={t('export.printPdf')}
            busy={pendingMethod === 'printPdf'}
            onPress={guardExport(() => exportLetter('printPdf'))}
          />
          <Button
            grow
            icon="share-outline"
            label={t('export.sharePdf')}
            busy={pendingMethod === 'sharePdf'}
            onPress={guardExport(() => exportLetter('sharePdf'))}
          />
        </>
      )}
    </ExportGuard>
  );
}
