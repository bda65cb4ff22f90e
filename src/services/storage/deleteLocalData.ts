import { SECRET_NAMES, type Services } from '@/services/platform/services';

/** Records go first: an interruption must not leave a case without its attachments or their key. */
export async function deleteLocalData({
  keyValueStore,
  fileStore,
  secretStore,
  notifier,
}: Services): Promise<void> {
  await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
  await Promise.all([
    notifier.clearAll(),
    fileStore.deleteAllFiles(),
    fileStore.clearCache(),
    ...SECRET_NAMES.map((name) => secretStore.deleteSecret(name)),
  ]);
}
