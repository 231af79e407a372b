export type BackupFailure = 'tooLarge' | 'notABackup' | 'newerVersion' | 'damaged';

/** The picked file cannot be restored. Failures of the device, such as a full disk, are not these. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly reason: BackupFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
