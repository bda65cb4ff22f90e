import { APPEAL_GROUNDS, type AppealGround } from '@arzi/core/letters/appealGrounds';
import { GROUND_RULES } from '@arzi/core/letters/firstAppealForm';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { RADII, SPACING } from '@/constants/theme';
import type { FirstAppealValues } from '@/hooks/appeals/useFirstAppealForm';
import { createStylesHook } from '@/hooks/useTheme';

interface AppealGroundsProps {
  /** The user's choice, or the suggestion from the timeline. */
  grounds: AppealGround[];
  error: string | undefined;
}

export function AppealGrounds({ grounds, error }: AppealGroundsProps): ReactElement {
  const { t } = useTranslation('appeals');
  const styles = useStyles();
  const { control, setValue } = useFormContext<FirstAppealValues>();
  return (
    <>
      <GroupHeading
        title={t('grounds.title')}
        caption={t('grounds.selected', { total: grounds.length })}
      />
      <Column gap="sm">
        {APPEAL_GROUNDS.map((ground) => {
          const isChecked = grounds.includes(ground);
          const toggledGrounds = isChecked
            ? grounds.filter((other) => other !== ground)
            : [...grounds, ground];
          return (
            <OptionCard
              key={ground}
              role="checkbox"
              label={t(`grounds.${ground}.title`)}
              description={isChecked ? t(`grounds.${ground}.description`) : undefined}
              checked={isChecked}
              onPress={() => setValue('grounds', toggledGrounds)}
            >
              {isChecked && (
                <AppText variant="tag" color="primary" style={styles.section}>
                  {t('grounds.section', { section: GROUND_RULES[ground].section })}
                </AppText>
              )}
            </OptionCard>
          );
        })}
        <ErrorText message={error} />
      </Column>
      <FormField
        multiline
        control={control}
        name="additionalGrounds"
        label={t('grounds.additional')}
        hint={t('grounds.additionalHint')}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
}));
