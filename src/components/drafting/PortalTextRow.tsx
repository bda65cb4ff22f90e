import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { getPortalSource } from '@arzi/core/drafting/portalSource';
import {
  getPortalAttachment,
  type PortalFilingKind,
  preparePortalText,
} from '@arzi/core/drafting/portalText';
import type { PortalLimits } from '@arzi/core/jurisdictions/jurisdiction';
import { joinSentences } from '@arzi/core/letters/blocks';
import type { CurrentLetter } from '@arzi/core/letters/currentLetter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportGuard } from '@/components/letters/ExportGuard';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';

import { PortalAttachmentSteps } from './PortalAttachmentSteps';
import { PortalTextChanges } from './PortalTextChanges';

interface PortalTextRowProps {
  record: CaseRecord;
  kind: PortalFilingKind;
  current: CurrentLetter;
  limits: PortalLimits;
  onFixFaults: () => void;
}

/** Whether a letter can be pasted into its portal. It opens the text, or the PDF alternative. */
export function PortalTextRow({
  record,
  kind,
  current,
  limits,
  onFixFaults,
}: PortalTextRowProps): ReactElement {
  const { t } = useTranslation('drafting');
  const copyText = useCopyText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const portalText = preparePortalText(getPortalSource(record, kind, current), limits);
  const { text, problems, wordCount, characterCount } = portalText;
  const canPaste = problems.length === 0;
  const tone = canPaste ? 'primary' : 'amber';
  const limit = limits.maxWords ?? limits.maxCharacters;
  const total = limits.maxWords ? wordCount : characterCount;
  const unit = limits.maxWords ? 'words' : 'characters';
  const counter = t(`portal.counter.${limit ? unit : 'unknownLimit'}`, {
    total: total.toLocaleString('en-IN'),
    limit: limit?.toLocaleString('en-IN'),
  });
  const problemText = joinSentences(...problems.map((problem) => t(`portal.problem.${problem}`)));
  const pasteTitle = t(limit ? 'portal.fits' : 'portal.title');
  const { bpl, feeMode } = record.draft;
  const statesOfflineFee =
    kind === 'request' && !bpl && feeMode !== 'online' && feeMode !== 'exempt';
  return (
    <>
      <ExportGuard current={current} onFixFaults={onFixFaults}>
        {(guardExport) => (
          <ListRow
            icon="clipboard-outline"
            tone={tone}
            title={canPaste ? pasteTitle : t('portal.needsPdf')}
            caption={counter}
            onPress={guardExport(() => setIsSheetOpen(true))}
          >
            <Column gap="xs" style={{ marginTop: SPACING.xs }}>
              {limit !== undefined && (
                <ProgressBar label={t('portal.title')} fraction={total / limit} tone={tone} />
              )}
              {!canPaste && (
                <AppText variant="caption" tone="amber">
                  {problemText}
                </AppText>
              )}
            </Column>
          </ListRow>
        )}
      </ExportGuard>
      {isSheetOpen && (
        <BottomSheet
          title={t('portal.title')}
          caption={counter}
          footer={
            canPaste && (
              <Button
                grow
                icon="copy-outline"
                label={t('portal.copy')}
                onPress={() => {
                  setIsSheetOpen(false);
                  void copyText(text);
                }}
              />
            )
          }
          onClose={() => setIsSheetOpen(false)}
        >
          {!canPaste && (
            <InlineNotice tone="amber" title={problemText} message={t('portal.attachmentAdvice')} />
          )}
          {statesOfflineFee && (!canPaste || current.isEdited) && (
            <InlineNotice tone="neutral" icon="wallet" message={t('portal.offlineFee')} />
          )}
          {!canPaste && (
            <PortalAttachmentSteps
              letter={current.letter}
              attachment={getPortalAttachment(kind, limits)}
            />
          )}
          <PortalTextChanges portalText={portalText} />
          {canPaste && !current.isEdited && (
            <AppText variant="caption" color="onSurfaceMuted">
              {t('portal.omittedParts')}
            </AppText>
          )}
        </BottomSheet>
      )}
    </>
  );
}
