import type { VerifyRequest } from '@arzi/core/api/auth';
import type { UseMutationResult } from '@tanstack/react-query';

import { useProgressOwnership } from '@/hooks/learning/useProgressOwnership';
import { useApiMutation } from '@/hooks/useApi';
import {
  deleteAccount,
  requestSignInCode,
  revokeToken,
  verifySignInCode,
} from '@/services/api/account';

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
  const { hideAccountProgress } = useProgressOwnership();
  return useApiMutation(async (client) => {
    revokeToken(client).catch(() => undefined);
    await endSession();
    await hideAccountProgress();
  });
}

/** Resolves to whether the account's progress was also removed from the device. */
export function useDeleteAccount(): UseMutationResult<boolean, Error, void> {
  const { account, getToken, invalidateToken } = useSession();
  const { deleteAccountProgress } = useProgressOwnership();
  return useApiMutation(async (client) => {
    const token = await getToken();
    await deleteAccount(client);
    // The progress goes first: after an interruption, the next 401 deletes only the token.
    const isProgressDeleted = !account || (await deleteAccountProgress(account.userId));
    await invalidateToken(token);
    return isProgressDeleted;
  });
}
