import { type AiReport, MAX_REPORT_REASON_LENGTH } from '@arzi/core/api/ai';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { LabeledField } from '@/components/ui/LabeledField';
import { TextButton } from '@/components/ui/TextButton';
import { useLengthValidator } from '@/hooks/ai/useLengthValidator';
import { useApiMutation } from '@/hooks/useApi';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { reportAiOutput } from '@/services/api/ai';
import { hasErrorCode } from '@/services/api/apiError';
import { showToast } from '@/services/toast';

/** The form outlives its sheet, so the reason survives closing it and signing in. */
export function ReportButton({ tool, output }: Omit<AiReport, 'reason'>): ReactElement {
  const { t } = useTranslation('ai');
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const validate = useLengthValidator(MAX_REPORT_REASON_LENGTH);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const { value, onChange } = useController({ control, name: 'reason', rules: { validate } }).field;
  const { mutate, isPending, isSuccess, error, reset } = useApiMutation(reportAiOutput, {
    onSuccess: () => showToast('success', t('report.success')),
  });
  const submitReport = handleSubmit(({ reason }) => mutate({ tool, output, reason }));

  function openSignIn(): void {
    reset();
    setIsOpen(false);
    navigation.navigate('SignIn');
  }

  if (isSuccess) {
    return (
      <AppText variant="label" color="onSurfaceMuted">
        {t('report.reported')}
      </AppText>
    );
  }
  return (
    <>
      <TextButton
        icon="flag-outline"
        tone="neutral"
        label={t('report.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('report.title')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              grow
              busy={isPending}
              label={t('report.submit')}
              onPress={() => void submitReport()}
            />
          }
        >
          <AppText color="onSurfaceVariant">{t('report.description')}</AppText>
          <LabeledField
            multiline
            label={t('report.reason')}
            characterLimit={MAX_REPORT_REASON_LENGTH}
            value={value}
            onChangeText={onChange}
            error={validate(value)}
          />
          {hasErrorCode(error, 'unauthenticated') ? (
            <InlineNotice
              scrollsIntoView
              tone="amber"
              message={t('report.signedOut')}
              actions={[{ label: t('signIn.confirm'), onPress: openSignIn }]}
            />
          ) : (
            error && (
              <InlineNotice
                scrollsIntoView
                tone="red"
                message={t(
                  hasErrorCode(error, 'rateLimited') ? 'report.rateLimited' : 'report.failure',
                )}
              />
            )
          )}
        </BottomSheet>
      )}
    </>
  );
}
