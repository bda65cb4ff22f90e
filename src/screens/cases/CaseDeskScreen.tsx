import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseDeskList } from '@/components/cases/desk/CaseDeskList';
import { DeskActions } from '@/components/cases/desk/DeskActions';
import { NewCaseButton } from '@/components/cases/desk/NewCaseButton';
import { SelectionBar } from '@/components/cases/desk/SelectionBar';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useCaseDesk } from '@/hooks/desk/useCaseDesk';
import { useCaseSelection } from '@/hooks/desk/useCaseSelection';

export default function CaseDeskScreen(): ReactElement {
  const { t } = useTranslation(['cases', 'desk', 'common']);
  const desk = useCaseDesk();
  const selection = useCaseSelection();
  const headerProps: ScreenHeaderProps = selection.selectedIds
    ? {
        title: t('desk:selection.title'),
        caption: t('desk:selection.startCaption'),
        trailing: <TextButton label={t('common:action.cancel')} onPress={selection.endSelection} />,
      }
    : {
        title: t('desk.header'),
        caption: t('desk.caption'),
        trailing: (
          <DeskActions records={desk.records} onStartSelection={() => selection.startSelection()} />
        ),
      };
  return (
    <Screen isTabRoot scrollable={false} {...headerProps}>
      <CaseDeskList desk={desk} selection={selection} />
      {selection.selectedIds ? (
        <SelectionBar desk={desk} selection={selection} />
      ) : (
        <NewCaseButton />
      )}
    </Screen>
  );
}
