import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';

export async function loadJurisdictions(): Promise<Jurisdiction[]> {
  return (await import('@arzi/content/jurisdictions.json')).default as Jurisdiction[];
}
