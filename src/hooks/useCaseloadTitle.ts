import { getDefaultAudience } from '@/domain/audience';

import { useCaseload } from './useRecords';

/** An adult who practices alone is never called a student. */
export function useCaseloadTitle(): string {
  return getDefaultAudience(useCaseload().data ?? []) === 'self' ? 'Profiles' : 'Students';
}
