import {
  type RequestCodeRequest,
  requestCodeRequestSchema,
  SIGN_IN_CODE_LENGTH,
} from '@arzi/core/api/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { useRequestCode } from '@/hooks/account/useAccountActions';

import { SignInFailure } from './SignInFailure';
import { SignInHeading } from './SignInHeading';

const FACTS = [
  { key: 'certificates', icon: 'ribbon-outline' },
  { key: 'ai', icon: 'sparkles-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

interface EmailStepProps {
  defaultEmail: string;
  /** Receives the trimmed, lower-case address. */
  onContinue: (email: string) => void;
}

export function EmailStep({ defaultEmail, onContinue }: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm<RequestCodeRequest>({
    defaultValues: { email: defaultEmail },
    resolver: zodResolver(requestCodeRequestSchema, { error: () => t('email.invalid') }),
  });
  const requestCode = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => onContinue(email),
      onError: () => Keyboard.dismiss(),
    });
  });
  const skipCodeRequest = handleSubmit(({ email }) => onContinue(email));
  return (
    <Screen
      title={t('signIn')}
      caption={t('optional')}
      leading="close"
      footer={
        <Button
          grow
          label={t('email.submit')}
          trailingIcon="arrow-forward"
          busy={codeRequest.isPending}
          onPress={() => void requestCode()}
        />
      }
    >
      <SignInHeading
        icon="mail-outline"
        headline={t('email.headline')}
        description={t('email.description', { length: SIGN_IN_CODE_LENGTH })}
      />
      <FormField
        control={control}
        name="email"
        label={t('email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void requestCode()}
      />
      <SignInFailure error={codeRequest.error} />
      <Row>
        <TextButton label={t('email.haveCode')} onPress={() => void skipCodeRequest()} />
      </Row>
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <FactRow
            key={key}
            icon={icon}
            title={t(`fact.${key}.title`)}
            text={t(`fact.${key}.text`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
