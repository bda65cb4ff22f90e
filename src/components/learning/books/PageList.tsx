import type { BookPage } from '@arzi/core/learning/bookPages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { StatusTag } from '@/components/ui/StatusTag';
import { RowGroup } from '@/components/ui/SurfaceCard';

interface PageListProps {
  pages: BookPage[];
  lastPage?: BookPage;
  onOpen: (pageId: string) => void;
}

export function PageList({ pages, lastPage, onOpen }: PageListProps): ReactElement {
  const { t } = useTranslation('learning');
  return (
    <RowGroup>
      {pages.map((page) => (
        <ListRow
          key={page.id}
          title={page.article ? page.title : t('book.introduction')}
          onPress={() => onOpen(page.id)}
        >
          {page === lastPage && (
            <Row>
              <StatusTag tone="primary" icon="bookmark" label={t('book.lastRead')} />
            </Row>
          )}
        </ListRow>
      ))}
    </RowGroup>
  );
}
