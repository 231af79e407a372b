import { PackFormatError, PackValidationError } from '@/domain/pack-validation';

/** A request failed, was refused, timed out or was aborted. */
export class PackNetworkError extends Error {
  override readonly name = 'PackNetworkError';
}

export type DownloadFailureCause = 'network' | 'damaged' | 'storage' | 'appTooOld';

export function getDownloadFailureCause(error: unknown): DownloadFailureCause {
  if (error instanceof PackNetworkError) return 'network';
  if (error instanceof PackValidationError) return 'damaged';
  if (error instanceof PackFormatError) return 'appTooOld';
  // The only other operations of an install are file and database writes.
  return 'storage';
}
