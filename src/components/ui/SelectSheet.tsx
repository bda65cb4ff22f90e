import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { OptionCard } from './OptionCard';
import { QueryField } from './QueryField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Further text that the search matches, such as the name in another language. */
  keywords?: string;
}

export interface SelectProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { title: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, description, keywords }) =>
    [label, description, keywords].join(' ').toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      header={
        options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
          <QueryField label={t('picker.search')} value={query} onChangeText={setQuery} />
        )
      }
    >
      {matches.map((option) => (
        <OptionCard
          key={option.value}
          label={option.label}
          description={option.description}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
      {matches.length === 0 && <AppText color="onSurfaceMuted">{t('picker.noMatch')}</AppText>}
    </BottomSheet>
  );
}
