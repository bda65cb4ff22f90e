import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  return <Screen isTabRoot>{null}</Screen>;
}
