import type { ReactElement } from 'react';

import { LetterEditor } from '@/components/letters/LetterEditor';
import { LetterLoader } from '@/components/letters/LetterLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function LetterEditorScreen(): ReactElement {
  return <LetterLoader params={useRouteParams<'LetterEditor'>()} component={LetterEditor} />;
}
