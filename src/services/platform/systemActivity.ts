import { Platform } from 'react-native';

let pendingCount = 0;

/** Runs a picker or permission request. On Android, its activity puts the app in the background. */
export async function runSystemActivity<Result>(
  startActivity: () => Promise<Result>,
): Promise<Result> {
  pendingCount += 1;
  try {
    return await startActivity();
  } finally {
    pendingCount -= 1;
  }
}

/** Always false on iOS, where a picker is part of the app, so the background means the user left. */
export function isSystemActivityOpen(): boolean {
  return Platform.OS === 'android' && pendingCount > 0;
}
