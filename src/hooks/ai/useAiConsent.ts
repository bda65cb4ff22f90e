import { useRecord } from '@/hooks/useRecord';
import { useReportedSave } from '@/hooks/useReportedSave';
import { type AiConsent, type AiInputKind, createAiConsentStore } from '@/stores/aiConsentStore';

interface AiConsentAccess extends AiConsent {
  isLoading: boolean;
  /** Both resolve to whether the change was stored. */
  grantConsent: (inputKind: AiInputKind) => Promise<boolean>;
  withdrawConsent: () => Promise<boolean>;
}

export function useAiConsent(): AiConsentAccess {
  const { value, status, update } = useRecord(createAiConsentStore);
  const reportSave = useReportedSave();
  return {
    ...value,
    isLoading: status === 'loading',
    grantConsent: (inputKind) =>
      reportSave(
        update(({ acceptedAt }) => ({
          acceptedAt: { ...acceptedAt, [inputKind]: new Date().toISOString() },
        })),
      ),
    withdrawConsent: () => reportSave(update(() => ({ acceptedAt: {} }))),
  };
}
