import { useQuery } from '@tanstack/react-query';

import { MODULE_IDS, type AgeGroup, type ModuleId, type StepId } from '@/domain/steps';
import {
  listModulePacks,
  listStepStimuli,
  type InstalledPack,
} from '@/services/packs/pack-repository';

import { useServices } from './useServices';
import { useSetting } from './useSettings';

export const packKeys = {
  all: ['packs'] as const,
  list: () => [...packKeys.all, 'list'] as const,
  stimuli: (moduleId: ModuleId, stepId: StepId, ageGroup: AgeGroup) =>
    [...packKeys.all, 'stimuli', moduleId, stepId, ageGroup] as const,
};

export function useModulePacks() {
  const services = useServices();
  return useQuery({ queryKey: packKeys.list(), queryFn: () => listModulePacks(services) });
}

export function useInstalledPacks(): InstalledPack[] {
  const { data: packs } = useModulePacks();
  return MODULE_IDS.map((moduleId) => packs?.[moduleId]).filter((pack) => pack?.status === 'ready');
}

export function useInstalledPack(moduleId: ModuleId): InstalledPack | undefined {
  return useInstalledPacks().find((pack) => pack.id === moduleId);
}

/** The chosen module's pack, or another installed pack once that one is removed. */
export function useActivePack(): InstalledPack | undefined {
  const activeModuleId = useSetting('activeModuleId');
  const installedPacks = useInstalledPacks();
  return installedPacks.find((pack) => pack.id === activeModuleId) ?? installedPacks[0];
}

export function useActiveModuleId(): ModuleId {
  return useActivePack()?.id ?? MODULE_IDS[0];
}

export function useStepStimuli(moduleId: ModuleId, stepId: StepId, ageGroup: AgeGroup) {
  const services = useServices();
  return useQuery({
    queryKey: packKeys.stimuli(moduleId, stepId, ageGroup),
    queryFn: () => listStepStimuli(services, moduleId, stepId, ageGroup),
  });
}
