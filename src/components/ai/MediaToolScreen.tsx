import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import type { MediaRequest } from '@/hooks/ai/useMediaRequest';

import { ToolScreen } from './ToolScreen';

interface MediaToolScreenProps {
  request: MediaRequest;
  /** The footer while there is no file to send. */
  captureButtons: ReactNode;
  children: ReactNode;
}

export function MediaToolScreen({
  request,
  captureButtons,
  children,
}: MediaToolScreenProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const { tool, file, isTooLarge, error, blocker } = request;
  const sendButtons = (
    <>
      <Button
        variant="outlined"
        icon="trash-outline"
        label={t('common:action.delete')}
        onPress={request.discardFile}
      />
      <Button
        grow
        icon="sparkles-outline"
        label={t(`tool.${tool}.submit`)}
        disabled={!!blocker}
        onPress={request.sendFile}
      />
    </>
  );
  return (
    <ToolScreen request={request} footer={file ? sendButtons : captureButtons}>
      {isTooLarge && (
        <InlineNotice
          scrollsIntoView
          tone="amber"
          title={t('failure.payloadTooLarge.title')}
          message={t('failure.payloadTooLarge.message')}
        />
      )}
      {children}
      {error && !file && (
        <InlineNotice tone="neutral" icon="trash-outline" message={t(`tool.${tool}.deleted`)} />
      )}
    </ToolScreen>
  );
}
