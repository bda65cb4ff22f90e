import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilterFields } from '@/components/cases/desk/FilterFields';
import { Button } from '@/components/ui/Button';
import { ErrorScope } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useDeskView } from '@/hooks/desk/useDeskView';
import { createResolver } from '@/hooks/forms/createResolver';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { DEFAULT_DESK_VIEW, type DeskView } from '@/stores/deskViewStore';

export default function CaseFilterScreen(): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const navigation = useAppNavigation();
  const { scrollRef, scopeProps, scrollToFirstError } = useErrorScroll();
  const { view, updateView } = useDeskView();
  const { control, handleSubmit, reset } = useForm<DeskView>({
    defaultValues: view,
    resolver: createResolver(({ startDate, endDate }) =>
      endDate && endDate < startDate ? [['endDate', t('filter.reversedRange')]] : [],
    ),
  });

  function applyView(values: DeskView): void {
    updateView(values);
    navigation.popTo('Tabs', { screen: 'Cases' });
  }

  return (
    <Screen
      title={t('filter.title')}
      scrollRef={scrollRef}
      trailing={<TextButton label={t('filter.reset')} onPress={() => reset(DEFAULT_DESK_VIEW)} />}
      footer={
        <>
          <Button
            variant="outlined"
            label={t('common:action.cancel')}
            onPress={() => navigation.goBack()}
          />
          <Button
            grow
            label={t('filter.apply')}
            onPress={() => void handleSubmit(applyView, scrollToFirstError)()}
          />
        </>
      }
    >
      <ErrorScope {...scopeProps}>
        <FilterFields control={control} />
      </ErrorScope>
    </Screen>
  );
}
