import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Layout';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { usePackList } from '@/hooks/packs/usePackList';

import { BookCover } from './BookCover';

export function BookList(): ReactElement {
  const { items } = usePackList();
  if (!items) return <SkeletonCards count={1} />;
  return (
    <Row align="stretch" wrap>
      {items
        .filter(({ pack }) => pack.kind === 'book')
        .map((item) => (
          <BookCover key={item.pack.id} {...item} />
        ))}
    </Row>
  );
}
