import type { LetterSource } from '@arzi/core/letters/currentLetter';
import { isLetterKind } from '@arzi/core/letters/letterKinds';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Screen } from '@/components/ui/Screen';
import type { LettersParamList } from '@/navigation/routes/letters';

import { LetterDataLoader } from './LetterDataLoader';

interface LetterLoaderProps {
  params: LettersParamList['Letter'];
  component: ComponentType<LetterSource>;
}

/** Renders `component` for the letter that a route names. A link can name any `kind`. */
export function LetterLoader({
  params: { caseId, kind, eventId },
  component: Component,
}: LetterLoaderProps): ReactElement {
  const { t } = useTranslation('letters');
  if (!isLetterKind(kind)) {
    return (
      <Screen>
        <EmptyPlaceholder
          icon="document-outline"
          title={t('unknown.title')}
          message={t('unknown.message')}
        />
      </Screen>
    );
  }
  return (
    <LetterDataLoader>
      {({ jurisdictions }) => (
        <CaseLoader caseId={caseId}>
          {(record) => (
            <Component key={caseId + kind} {...{ record, kind, jurisdictions, eventId }} />
          )}
        </CaseLoader>
      )}
    </LetterDataLoader>
  );
}
