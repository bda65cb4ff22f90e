import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/SurfaceCard';

const PAGE_SIZE = 25;

export function PagedRows<Item>({
  items,
  renderItem,
}: {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}): ReactElement | null {
  const { t } = useTranslation('register');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <>
      <RowGroup>{items.slice(0, visibleCount).map(renderItem)}</RowGroup>
      {items.length > visibleCount && (
        <Button
          variant="outlined"
          compact
          label={t('showMore', { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
