import type { Subject } from '@arzi/core/drafting/subject';
import { normalizeText } from '@arzi/core/search/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PendingContent } from '@/components/ui/PendingContent';
import { QueryField } from '@/components/ui/QueryField';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import { loadSubjects } from '@/services/content/drafting';

const CATEGORY_ICONS: Partial<Record<string, IconName>> = {
  documents: 'id-card-outline',
  work: 'briefcase-outline',
  money: 'wallet-outline',
  transport: 'train-outline',
  education: 'school-outline',
  police: 'shield-outline',
  land: 'home-outline',
  civic: 'water-outline',
  welfare: 'basket-outline',
  rural: 'leaf-outline',
  health: 'medkit-outline',
};

interface SubjectSheetProps {
  onSelect: (subject: Subject) => void;
  onClose: () => void;
}

/** The subjects by category. The search covers every category. */
export function SubjectSheet({ onSelect, onClose }: SubjectSheetProps): ReactElement {
  const { t } = useTranslation(['drafting', 'common']);
  const language = useLanguage();
  const { value: catalogue, ...loadState } = useLazyValue(loadSubjects);
  const [text, setText] = useState('');
  const [categoryId, setCategoryId] = useState<string>();
  const query = normalizeText(text.trim());
  const category = query ? undefined : catalogue?.categories.find(({ id }) => id === categoryId);
  const isListed = (subject: Subject): boolean =>
    query
      ? normalizeText(Object.values(subject.title).join(' ')).includes(query)
      : subject.categoryId === categoryId;
  const rows =
    query || category
      ? catalogue?.subjects.filter(isListed).map((subject) => (
          <ListRow
            key={subject.id}
            title={subject.title[language]}
            onPress={() => {
              onClose();
              onSelect(subject);
            }}
          />
        ))
      : catalogue?.categories.map(({ id, title }) => (
          <ListRow
            key={id}
            icon={CATEGORY_ICONS[id] ?? 'business-outline'}
            title={title[language]}
            onPress={() => setCategoryId(id)}
          />
        ));
  return (
    <BottomSheet
      title={category?.title[language] ?? t('subjects.title')}
      leading={
        category && (
          <IconButton
            icon="arrow-back"
            label={t('subjects.back')}
            onPress={() => setCategoryId(undefined)}
          />
        )
      }
      header={<QueryField label={t('subjects.search')} value={text} onChangeText={setText} />}
      onClose={onClose}
    >
      {!rows && <PendingContent {...loadState} />}
      {rows?.length === 0 && <AppText color="onSurfaceMuted">{t('subjects.empty')}</AppText>}
      {!!rows?.length && <RowGroup>{rows}</RowGroup>}
    </BottomSheet>
  );
}
