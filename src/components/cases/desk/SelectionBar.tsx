import { hasUpcomingDeadline } from '@arzi/core/agenda/agenda';
import { listOpenCases } from '@arzi/core/caseSearch/filterCases';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runAfterOverlayCloses } from '@/components/ui/ActionSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useBulkClose } from '@/hooks/desk/useBulkClose';
import type { CaseDesk } from '@/hooks/desk/useCaseDesk';
import type { CaseSelection } from '@/hooks/desk/useCaseSelection';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTheme } from '@/hooks/useTheme';

export function SelectionBar({
  desk,
  selection,
}: {
  desk: CaseDesk;
  selection: CaseSelection;
}): ReactElement {
  const { t } = useTranslation('desk');
  const { colors } = useTheme();
  const { clearance } = useTabBarLayout();
  const { isClosing, failure, closeCases } = useBulkClose(selection);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasLargeText = useHasLargeText();
  const [canShowSheet, setCanShowSheet] = useState(false);
  const listedRecords = listOpenCases(desk.listedRecords);
  const selectedRecords = listOpenCases(desk.records).filter(({ id }) =>
    selection.selectedIds?.has(id),
  );
  const count = selectedRecords.length;

  function describeConsequences(): string {
    const runningCount = selectedRecords.filter((record) =>
      hasUpcomingDeadline(record, desk.now),
    ).length;
    const hiddenCount =
      count - listedRecords.filter(({ id }) => selection.selectedIds?.has(id)).length;
    const sentences = [
      runningCount > 0 && t('close.running', { count: runningCount }),
      hiddenCount > 0 && t('close.hidden', { count: hiddenCount }),
      t('close.message'),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  function confirmClosing(): void {
    void closeCases(selectedRecords.map(({ id }) => id));
    runAfterOverlayCloses(() => setCanShowSheet(true));
  }

  return (
    <Column style={{ paddingBottom: clearance, backgroundColor: colors.surface }}>
      <Divider />
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.md }}>
        {failure && !hasLargeText && <InlineNotice tone="red" {...failure} />}
        <Row wrap>
          <Button
            grow
            compact
            variant="outlined"
            label={t(selection.areSelected(listedRecords) ? 'selection.none' : 'selection.all')}
            disabled={isClosing || listedRecords.length === 0}
            onPress={() => selection.toggleCases(listedRecords)}
          />
          <Button
            grow
            compact
            label={count > 0 ? t('close.action', { count }) : t('selection.title')}
            disabled={count === 0}
            busy={isClosing}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </Column>
      {/* With large text, the notice in the bar would leave no room for the list. */}
      {failure && hasLargeText && canShowSheet && (
        <BottomSheet title={t('selection.title')} onClose={() => setCanShowSheet(false)}>
          <InlineNotice tone="red" {...failure} />
        </BottomSheet>
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="checkmark-done-outline"
          tone="primary"
          title={t('close.title', { count })}
          message={describeConsequences()}
          confirmLabel={t('close.confirm')}
          onConfirm={confirmClosing}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
