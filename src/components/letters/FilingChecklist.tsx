import { setChecklistEntry } from '@arzi/core/letters/checklist';
import type { CurrentLetter } from '@arzi/core/letters/currentLetter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';

/** The papers without which a Commission returns a filing. Ticks are stored in the case. */
export function FilingChecklist({
  current: { caseId, kind, checklist },
}: {
  current: CurrentLetter;
}): ReactElement {
  const { t } = useTranslation('appeals');
  const applyUpdate = useCaseUpdate(caseId);
  return (
    <>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('checklist.message')}
      </AppText>
      <RowGroup>
        {checklist.map(({ item, isChecked }) => (
          <CheckboxRow
            key={item}
            label={t(`checklist.${item}.label`)}
            description={t(`checklist.${item}.description`)}
            checked={isChecked}
            onChange={(checked) =>
              void applyUpdate((record) =>
                setChecklistEntry(record, kind, { item, isChecked: checked }),
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
