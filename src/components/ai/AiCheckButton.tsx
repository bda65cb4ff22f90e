import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/letters/ExportActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/services/toast';

interface AiCheckButtonProps {
  caseId: string;
  /** The tool reads the stored questions, so it opens only once this has resolved to true. */
  flushForm: () => Promise<boolean>;
}

export function AiCheckButton({ caseId, flushForm }: AiCheckButtonProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const navigation = useAppNavigation();

  async function openCheck(): Promise<void> {
    if (await flushForm()) navigation.navigate('AiTool', { tool: 'check', caseId });
    else showToast('error', t('common:save.failed'));
  }

  return (
    <ActionTile
      icon="sparkles-outline"
      label={t('entry.review')}
      onPress={() => void openCheck()}
    />
  );
}
