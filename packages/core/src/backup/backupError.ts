export type BackupFault = 'notBackup' | 'newerFormat' | 'truncated' | 'damaged' | 'wrongPassphrase';

/** The reason why a file cannot be restored. */
export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    message: string,
  ) {
    super(message);
  }
}
