import { renderCaseFileHtml } from '@arzi/core/caseFile/renderCaseFile';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { type CaseFileSelection, useCaseFile } from '@/hooks/caseFile/useCaseFile';
import { getNow } from '@/hooks/useNow';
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
  const [pendingMethod, setPendingMethod] = useState<ExportMethod>();

  function exportCaseFile(method: ExportMethod): void {
    const fileName = `rti-case-file-${getNow().date}.pdf`;
    setPendingMethod(method);
    void buildCaseFile()
      .then((caseFile) =>
        documentExporter[method]({ html: renderCaseFileHtml(caseFile), fileName }),
      )
      .catch(onFailure)
      .finally(() => setPendingMethod(undefined));
  }

  return ACTIONS.map(({ method, ...appearance }) => (
    <Button
      key={method}
      grow
      {...appearance}
      label={labels[method]}
      busy={pendingMethod === method}
      disabled={disabled || pendingMethod !== undefined}
      onPress={() => exportCaseFile(method)}
    />
  ));
}
