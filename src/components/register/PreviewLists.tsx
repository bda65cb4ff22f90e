import type { ImportPlan } from '@arzi/core/register/planImport';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller, CountChip } from '@/components/ui/CountChip';
import { InlineNotice } from '@/components/ui/InlineNotice';

import { ColumnMapping } from './ColumnMapping';
import { ImportDefaults, type ImportSettingsProps } from './ImportDefaults';
import { RowCaseList } from './RowCaseList';
import { RowFaultList } from './RowFaultList';

const LIST_NAMES = ['new', 'faults', 'existing', 'columns'] as const;
const LIST_TONES = {
  new: 'green',
  faults: 'amber',
  existing: 'neutral',
  columns: undefined,
} as const;
const EMPTY_PLAN: ImportPlan = { newRows: [], faults: [], existingRows: [] };

/** Without a `plan` only the columns show, since correcting them may make the file readable. */
export function PreviewLists({
  plan = EMPTY_PLAN,
  settings,
  onChange,
}: ImportSettingsProps & { plan?: ImportPlan }): ReactElement {
  const { t } = useTranslation('register');
  const counts = {
    new: plan.newRows.length,
    faults: plan.faults.length,
    existing: plan.existingRows.length,
    columns: settings.table.columns.length,
  };
  const undatedRows = plan.newRows.filter((row) => row.lacksReplyDate);
  const listNames = LIST_NAMES.filter((name) => counts[name] > 0);
  const [selectedName, setSelectedName] = useState(listNames[0]);
  const listName = listNames.find((name) => name === selectedName) ?? listNames[0];
  return (
    <>
      <ChipScroller label={t('preview.lists')}>
        {listNames.map((name) => (
          <CountChip
            key={name}
            label={t(`preview.tab.${name}`)}
            count={counts[name]}
            dotTone={LIST_TONES[name]}
            selected={name === listName}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </ChipScroller>
      {listName === 'new' && (
        <>
          {undatedRows.length > 0 && (
            <InlineNotice
              tone="amber"
              message={t('preview.undatedReplies', {
                count: undatedRows.length,
                rowNumber: undatedRows[0]?.rowNumber,
              })}
            />
          )}
          <ImportDefaults settings={settings} onChange={onChange} />
          <RowCaseList rows={plan.newRows} />
        </>
      )}
      {listName === 'faults' && <RowFaultList faults={plan.faults} />}
      {listName === 'existing' && (
        <>
          <InlineNotice message={t('preview.existingHint')} />
          <RowCaseList rows={plan.existingRows} />
        </>
      )}
      {listName === 'columns' && (
        <ColumnMapping
          table={settings.table}
          onChange={(table) => onChange({ ...settings, table })}
        />
      )}
    </>
  );
}
