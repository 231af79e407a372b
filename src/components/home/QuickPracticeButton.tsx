import { Button } from '@/components/ui/Button';
import type { AgeGroup, ModuleId } from '@/domain/steps';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';

interface QuickPracticeButtonProps {
  moduleId: ModuleId;
  /** Preselected on the setup sheet. */
  audience: AgeGroup;
  /** The yellow button of a hero card; otherwise a small one for a `ButtonRow`. */
  isMainAction?: boolean;
}

export function QuickPracticeButton({
  moduleId,
  audience,
  isMainAction = false,
}: QuickPracticeButtonProps) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const appearance = isMainAction
    ? ({ icon: 'flash', variant: 'highlight' } as const)
    : ({ icon: 'flash-outline', variant: 'outline', size: 'small', style: tw`grow` } as const);
  return (
    <Button
      label="Quick practice"
      {...appearance}
      onPress={() => navigation.navigate('LevelPicker', { student: null, audience, moduleId })}
    />
  );
}
