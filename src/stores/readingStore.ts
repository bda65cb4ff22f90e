import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

export const TEXT_SIZES = ['small', 'normal', 'large', 'largest'] as const;

const readingSchema = z.object({
  textSize: z.enum(TEXT_SIZES),
  /** By book id. */
  lastPageIds: z.record(z.string(), z.string()),
  /** By book id: the scroll offset on that page, divided by its height. */
  scrollFractions: z.record(z.string(), z.number()).default({}),
});

export type Reading = z.infer<typeof readingSchema>;
export type TextSize = Reading['textSize'];

export function createReadingStore({ services }: StoreRegistry): StoreApi<RecordState<Reading>> {
  return createRecordStore<Reading>(services.keyValueStore, {
    key: 'reading',
    schemaVersion: 1,
    schema: readingSchema,
    createDefault: () => ({ textSize: 'normal', lastPageIds: {}, scrollFractions: {} }),
  });
}
