import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';

import { type LazyValue, useLazyValue } from '@/hooks/useLazyValue';
import { loadJurisdictions } from '@/services/content/jurisdictions';

export function useJurisdictions(): LazyValue<Jurisdiction[]> {
  return useLazyValue(loadJurisdictions);
}
