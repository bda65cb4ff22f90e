import type { ReactElement } from 'react';

import { LetterDetail } from '@/components/letters/LetterDetail';
import { LetterLoader } from '@/components/letters/LetterLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function LetterScreen(): ReactElement {
  return <LetterLoader params={useRouteParams<'Letter'>()} component={LetterDetail} />;
}
