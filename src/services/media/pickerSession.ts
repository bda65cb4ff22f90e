import type { KeyValueStore, Services } from '@/services/platform/services';
import { runSystemActivity } from '@/services/platform/systemActivity';

// Android may destroy the app while the camera is open. The photo then waits in the cache, so the
// next launch must not clear it.
const PICKER_OPEN_KEY = 'photoPickerOpen';

/** Runs `launchPicker` with a stored marker. The picker also works if storage fails. */
export async function runPickerSession<Result>(
  keyValueStore: KeyValueStore,
  launchPicker: () => Promise<Result>,
): Promise<Result> {
  await keyValueStore.setItem(PICKER_OPEN_KEY, 'true').catch(() => undefined);
  try {
    return await runSystemActivity(launchPicker);
  } finally {
    await keyValueStore.removeItem(PICKER_OPEN_KEY).catch(() => undefined);
  }
}

/** Skips the one launch that follows an interrupted picker session. */
export async function clearCacheAtLaunch({ keyValueStore, fileStore }: Services): Promise<void> {
  const marker = await keyValueStore.getItem(PICKER_OPEN_KEY).catch(() => null);
  await (marker ? keyValueStore.removeItem(PICKER_OPEN_KEY) : fileStore.clearCache());
}
