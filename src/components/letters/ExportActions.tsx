import type { CurrentLetter } from '@arzi/core/letters/currentLetter';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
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

interface ExportTilesProps extends ExportProps {
  /** For a screen without `PdfButtons`. */
  includesPdf?: boolean;
  /** Further `ActionTile`s, after those for the text. */
  children?: ReactNode;
}

export function ExportTiles({
  current,
  onFixFaults,
  includesPdf,
  children,
}: ExportTilesProps): ReactElement {
  const { t } = useTranslation('letters');
  const { exportLetter, pendingMethod } = useLetterExport(current);
  return (
    <ExportGuard current={current} onFixFaults={onFixFaults}>
      {(guardExport) => (
        <Column gap="sm">
          {includesPdf && (
            <Row align="stretch">
              <ActionTile
                icon="document-text-outline"
                label={t('export.sharePdf')}
                disabled={pendingMethod === 'sharePdf'}
                onPress={guardExport(() => exportLetter('sharePdf'))}
              />
              <ActionTile
                icon="print-outline"
                label={t('export.printPdf')}
                disabled={pendingMethod === 'printPdf'}
                onPress={guardExport(() => exportLetter('printPdf'))}
              />
            </Row>
          )}
          <Row align="stretch" wrap>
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
        </Column>
      )}
    </ExportGuard>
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
