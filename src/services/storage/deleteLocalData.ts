import { SECRET_NAMES, type Services } from '@/services/platform/services';

const PROFILE_KEY = 'profile';

/**
 * Records go first: an interruption must not leave a case without its attachments or their key.
 * The profile goes last, so that onboarding appears only when nothing else is left.
 */
export async function deleteLocalData({
  keyValueStore,
  fileStore,
  secretStore,
  notifier,
}: Services): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(keys.filter((key) => key !== PROFILE_KEY));
  await Promise.all([
    notifier.clearAll(),
    fileStore.deleteAllFiles(),
    fileStore.clearCache(),
    ...SECRET_NAMES.map((name) => secretStore.deleteSecret(name)),
  ]);
  await keyValueStore.removeItem(PROFILE_KEY);
}
