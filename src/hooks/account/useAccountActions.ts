import type { VerifyRequest } from '@arzi/core/api/auth';
import type { UseMutationResult } from '@tanstack/react-query';

import { useHideAccountProgress } from '@/hooks/learning/useHideAccountProgress';
import { useApiMutation } from '@/hooks/useApi';
import { useAppRuntime } from '@/hooks/useStores';
import { requestSignInCode, revokeToken, verifySignInCode } from '@/services/api/account';
import { createAccountDeletion } from '@/stores/accountDeletion';

import { useSession } from './useSession';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useApiMutation(requestSignInCode);
}

export function useVerifyCode(): UseMutationResult<void, Error, VerifyRequest> {
  const { startSession } = useSession();
  return useApiMutation(async (client, request: VerifyRequest) => {
    const { token, userId } = await verifySignInCode(client, request);
    await startSession({ token, account: { userId, email: request.email } });
  });
}

/** Does not wait for the server. A token that could not be revoked expires there. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { endSession } = useSession();
  const hideAccountProgress = useHideAccountProgress();
  return useApiMutation(async (client) => {
    // This goes first, so that no interruption leaves the progress in view without a session.
    await hideAccountProgress();
    revokeToken(client).catch(() => undefined);
    await endSession();
    // This writes only if a concurrent sync has activated the account again.
    await hideAccountProgress();
  });
}

/** Takes the user id, and resolves to whether the account's data was also removed from the device. */
export function useDeleteAccount(): UseMutationResult<boolean, Error, string> {
  const { requestDeletion } = useAppRuntime().registry.resolve(createAccountDeletion);
  return useApiMutation((_client, userId: string) => requestDeletion(userId));
}
