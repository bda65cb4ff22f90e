import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

const photoTargetSchema = z.object({ caseId: z.string(), eventId: z.string() }).partial();

/** Where the photo now being taken belongs. Android may destroy the app while the camera is open. */
export function createPhotoTargetStore({
  services,
}: StoreRegistry): StoreApi<RecordState<z.infer<typeof photoTargetSchema>>> {
  return createRecordStore(services.keyValueStore, {
    key: 'attachmentPhotoTarget',
    schemaVersion: 1,
    schema: photoTargetSchema,
    createDefault: () => ({}),
  });
}
