import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settingsStore, (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useServices();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) =>
      settingsStore.updateState((settings) => ({ ...settings, ...changes })),
    meta: {
      errorMessage:
        'That setting applies now but couldn’t be stored. Free up some space and set it again.',
    },
  }).mutate;
}
