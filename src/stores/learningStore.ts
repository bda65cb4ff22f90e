import { createLearners, type Learners, learnersSchema } from '@arzi/core/learning/learners';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

export function createLearningStore({ services }: StoreRegistry): StoreApi<RecordState<Learners>> {
  return createRecordStore(services.keyValueStore, {
    key: 'learning',
    schemaVersion: 1,
    schema: learnersSchema,
    createDefault: createLearners,
  });
}
