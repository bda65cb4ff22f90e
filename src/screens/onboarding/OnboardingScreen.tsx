import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { DisclaimerConsent } from '@/components/onboarding/DisclaimerConsent';
import { WelcomeHeader } from '@/components/onboarding/WelcomeHeader';
import { useRoleOptions } from '@/components/settings/useRoleOptions';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';

/** A named export, so that Metro evaluates it only when onboarding is shown. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { profile, updateProfile } = useProfile();
  const roleOptions = useRoleOptions();
  const [role, setRole] = useState(profile.role);
  const [isAccepted, setIsAccepted] = useState(false);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const scrollRef = useRef<ScrollView>(null);

  // On a small screen the checkbox and its error are below the fold.
  useEffect(() => {
    if (failedSubmitCount > 0) scrollRef.current?.scrollToEnd();
  }, [failedSubmitCount]);

  function handleContinue(): void {
    if (isAccepted) void updateProfile({ role, disclaimerAcceptedAt: new Date().toISOString() });
    else setFailedSubmitCount(failedSubmitCount + 1);
  }

  return (
    <Screen
      headerless
      scrollRef={scrollRef}
      footer={
        <Button
          grow
          label={t('common:action.continue')}
          trailingIcon="arrow-forward"
          onPress={handleContinue}
        />
      }
    >
      <WelcomeHeader />
      <GroupHeading title={t('onboarding.choosePath')} caption={t('onboarding.changeLater')} />
      <Column gap="sm" role="radiogroup" aria-label={t('onboarding.choosePath')}>
        {roleOptions.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            checked={value === role}
            onPress={() => setRole(value)}
          />
        ))}
      </Column>
      <DisclaimerConsent
        isAccepted={isAccepted}
        showsError={failedSubmitCount > 0 && !isAccepted}
        onChange={setIsAccepted}
      />
    </Screen>
  );
}
