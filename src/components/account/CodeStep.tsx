import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from '@arzi/core/api/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useRequestCode, useVerifyCode } from '@/hooks/account/useAccountActions';
import { useResendCountdown } from '@/hooks/account/useResendCountdown';
import { hasErrorCode } from '@/services/api/apiError';
import { showToast } from '@/services/toast';

import { CodeInput } from './CodeInput';
import { SignInFailure } from './SignInFailure';
import { SignInHeading } from './SignInHeading';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const { control, handleSubmit, reset } = useForm<VerifyRequest>({
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
    resolver: zodResolver(verifyRequestSchema, {
      error: () => t('code.incomplete', { length: SIGN_IN_CODE_LENGTH }),
    }),
  });
  const {
    field: { value: code, onChange: setCode },
    fieldState,
  } = useController({ control, name: 'code' });
  const isCodeWrong = hasErrorCode(verification.error, 'invalidCode');

  const verifyCode = handleSubmit((request) => {
    codeRequest.reset();
    verification.mutate(request, {
      onError: (error) => (hasErrorCode(error, 'invalidCode') ? reset() : Keyboard.dismiss()),
    });
  });

  function changeCode(text: string): void {
    if (verification.isPending) return;
    // A paste is appended to the digits that the field already holds.
    const appendedText = text.startsWith(code) ? text.slice(code.length) : text;
    const completeCode =
      signInCodeSchema.safeParse(appendedText).data ?? signInCodeSchema.safeParse(text).data;
    if (!completeCode && text.length > SIGN_IN_CODE_LENGTH) return;
    verification.reset();
    setCode(completeCode ?? text.trim());
    if (completeCode) void verifyCode();
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        reset();
        restartCountdown();
        showToast('success', t('code.resent'));
      },
    });
  }

  return (
    <Screen
      title={t('signIn')}
      caption={t('optional')}
      onBack={onBack}
      footer={
        <Button
          grow
          label={t('code.submit')}
          busy={verification.isPending}
          onPress={() => void verifyCode()}
        />
      }
    >
      <SignInHeading
        icon="keypad-outline"
        headline={t('code.headline')}
        description={t('code.description', { email })}
      />
      <CodeInput
        label={t('code.label', { length: SIGN_IN_CODE_LENGTH })}
        hint={t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        error={fieldState.error?.message ?? (isCodeWrong ? t('code.wrong') : undefined)}
        value={code}
        onChangeText={changeCode}
      />
      {!isCodeWrong && <SignInFailure error={verification.error ?? codeRequest.error} />}
      <Row justify="space-between" wrap>
        {remainingSeconds > 0 || codeRequest.isPending || verification.isPending ? (
          <AppText variant="secondary" color="onSurfaceMuted">
            {remainingSeconds > 0
              ? t('code.resendIn', { seconds: remainingSeconds })
              : t('waiting')}
          </AppText>
        ) : (
          <TextButton icon="refresh-outline" label={t('code.resend')} onPress={resendCode} />
        )}
        <TextButton label={t('code.changeEmail')} onPress={onBack} />
      </Row>
    </Screen>
  );
}
