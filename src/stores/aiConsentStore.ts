import type { AiTool } from '@arzi/core/api/ai';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createRecordStore, type RecordState } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

const inputKindSchema = z.enum(['text', 'voice', 'photo']);
const aiConsentSchema = z.object({
  acceptedAt: z.partialRecord(inputKindSchema, z.iso.datetime()),
});

export type AiInputKind = z.infer<typeof inputKindSchema>;
export type AiConsent = z.infer<typeof aiConsentSchema>;

export function getInputKind(tool: AiTool): AiInputKind {
  return tool === 'voice' || tool === 'photo' ? tool : 'text';
}

/** When the user allowed each kind of input to be sent. One kind never covers another. */
export function createAiConsentStore({
  services,
}: StoreRegistry): StoreApi<RecordState<AiConsent>> {
  return createRecordStore<AiConsent>(services.keyValueStore, {
    key: 'aiConsent',
    schemaVersion: 1,
    schema: aiConsentSchema,
    createDefault: () => ({ acceptedAt: {} }),
  });
}
