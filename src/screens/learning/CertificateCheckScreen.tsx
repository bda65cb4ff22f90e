import { extractVerifyCode, VERIFY_CODE_LENGTH } from '@arzi/core/learning/verifyCode';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { VerificationResult } from '@/components/learning/certificates/VerificationResult';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { useApiMutation } from '@/hooks/useApi';
import { useFormChange } from '@/hooks/useFormChange';
import { hasErrorCode } from '@/services/api/apiError';
import { verifyCertificate } from '@/services/api/certificates';

export default function CertificateCheckScreen(): ReactElement {
  const { t } = useTranslation('learning');
  const { data, error, isPending, mutate, reset } = useApiMutation(verifyCertificate);
  const form = useForm({ defaultValues: { code: '' } });
  useFormChange(form, reset);
  const checkCode = form.handleSubmit(({ code }) => {
    const verifyCode = extractVerifyCode(code);
    if (!verifyCode) {
      return form.setError('code', {
        message: t('check.malformed', { length: VERIFY_CODE_LENGTH }),
      });
    }
    Keyboard.dismiss();
    mutate(verifyCode);
  });
  const failure = hasErrorCode(error, 'notFound') ? 'notFound' : 'unavailable';
  return (
    <Screen
      title={t('check.title')}
      footer={
        <Button grow label={t('check.submit')} busy={isPending} onPress={() => void checkCode()} />
      }
    >
      <AppText color="onSurfaceVariant">{t('check.introduction')}</AppText>
      <FormField
        control={form.control}
        name="code"
        label={t('certificate.codeLabel')}
        hint={t('check.hint')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void checkCode()}
      />
      {data && <VerificationResult certificate={data} />}
      {error && (
        <InlineNotice
          scrollsIntoView
          tone={failure === 'notFound' ? 'red' : 'amber'}
          title={t(`check.${failure}.title`)}
          message={t(`check.${failure}.message`)}
        />
      )}
    </Screen>
  );
}
