import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Autosave } from '@/hooks/useAutosave';
import { useSaveErrorMessage } from '@/hooks/useReportedSave';

import { Icon } from './Icon';
import { InlineNotice } from './InlineNotice';
import { StatusTag } from './StatusTag';

type AutosaveState = Pick<Autosave<never>, 'status' | 'error' | 'flush'>;

/** The header tag of a form that saves as the user types. */
export function SaveIndicator({
  status,
  iconOnly,
}: Pick<AutosaveState, 'status'> & { iconOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'idle') return null;
  const icon = ({ saving: 'sync', saved: 'checkmark-circle', failed: 'alert-circle' } as const)[
    status
  ];
  const label = t(`save.${status}`);
  const tone = status === 'failed' ? 'red' : 'primary';
  if (!iconOnly) return <StatusTag label={label} tone={tone} icon={icon} />;
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

/** Names the cause while the latest text is not stored. */
export function SaveFailureNotice({ autosave }: { autosave: AutosaveState }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useSaveErrorMessage();
  if (autosave.status !== 'failed') return null;
  return (
    <InlineNotice
      tone="red"
      message={getErrorMessage(autosave.error)}
      actions={[{ label: t('action.retry'), onPress: () => void autosave.flush() }]}
    />
  );
}
