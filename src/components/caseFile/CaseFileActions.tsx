import { renderCaseFileHtml } from '@arzi/core/caseFile/renderCaseFile';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { type CaseFileSelection, useCaseFile } from '@/hooks/caseFile/useCaseFile';
import { getNow } from '@/hooks/useNow';
import { usePendingTask } from '@/hooks/usePendingTask';
import { useServices } from '@/hooks/useStores';

const ACTIONS = [
  { method: 'printPdf', icon: 'print-outline', variant: 'outlined' },
  { method: 'sharePdf', icon: 'share-outline', variant: 'filled' },
] as const;

type ExportMethod = (typeof ACTIONS)[number]['method'];

interface CaseFileActionsProps extends CaseFileSelection {
  /** In the interface language, because this component is rendered in the language of the file. */
  labels: Record<ExportMethod, string>;
  disabled: boolean;
  onFailure: (error: unknown) => void;
}

export function CaseFileActions({
  labels,
  disabled,
  onFailure,
  ...selection
}: CaseFileActionsProps): ReactElement[] {
  const { documentExporter } = useServices();
  const buildCaseFile = useCaseFile(selection);
  const { pendingName: pendingMethod, runTask } = usePendingTask<ExportMethod>();

  async function exportCaseFile(method: ExportMethod): Promise<void> {
    const fileName = `rti-case-file-${getNow().date}.pdf`;
    await documentExporter[method]({ html: renderCaseFileHtml(await buildCaseFile()), fileName });
  }

  return ACTIONS.map(({ method, ...appearance }) => (
    <Button
      key={method}
      grow
      {...appearance}
      label={labels[method]}
      busy={pendingMethod === method}
      disabled={disabled || pendingMethod !== undefined}
      onPress={() => runTask(method, () => exportCaseFile(method), onFailure)}
    />
  ));
}
