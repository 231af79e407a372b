import { useMutation } from '@tanstack/react-query';

import type { ModuleId } from '@/domain/steps';
import {
  composeProgressNote,
  CSV_MIME_TYPE,
  writeSessionsCsv,
  type ExportedStudent,
} from '@/services/export';

import { useServices } from './useServices';

// The share sheet also resolves on cancel, so neither mutation announces success.

/** Mutate with a student, or with null for every student. */
export function useCsvExport() {
  const services = useServices();
  return useMutation({
    mutationFn: async (student: ExportedStudent | null) =>
      services.sharing.shareFile(await writeSessionsCsv(services, student), CSV_MIME_TYPE),
    meta: {
      errorMessage:
        'The file couldn’t be made. Check that the phone has free space, then try again.',
    },
  });
}

export function useProgressNote(student: ExportedStudent, moduleId: ModuleId) {
  const services = useServices();
  return useMutation({
    mutationFn: async () =>
      services.sharing.shareText(await composeProgressNote(services, student, moduleId)),
    meta: { errorMessage: 'The note couldn’t be shared. Try again.' },
  });
}
