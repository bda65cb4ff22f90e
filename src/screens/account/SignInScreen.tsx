import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { CLOSE_ACTION, UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useSession } from '@/hooks/account/useSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { showToast } from '@/services/toast';

export default function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation('account');
  const { account } = useSession();
  const [{ step, email }, setProgress] = useState<{ step: 'email' | 'code'; email: string }>({
    step: 'email',
    email: '',
  });

  useFocusEffect(
    useCallback(() => {
      if (!account) return;
      showToast('success', t('signedInAs', { email: account.email }));
      navigation.dispatch(CLOSE_ACTION);
    }, [account, navigation, t]),
  );

  const showEmailStep = (): void => setProgress({ step: 'email', email });
  return step === 'email' ? (
    <EmailStep
      defaultEmail={email}
      onContinue={(address) => setProgress({ step: 'code', email: address })}
    />
  ) : (
    <>
      <CodeStep email={email} onBack={showEmailStep} />
      <UnsavedChangesGuard hasUnsavedChanges={false} onBack={showEmailStep} />
    </>
  );
}
