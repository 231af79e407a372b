import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MODULE_IDS, type ModuleId } from '@/domain/steps';

const OPTIONS = MODULE_IDS.map((moduleId) => ({
  value: moduleId,
  label: moduleId,
  accessibilityLabel: `${moduleId} sound`,
}));

export function ModuleSwitch({
  value,
  onChange,
}: {
  value: ModuleId;
  onChange: (moduleId: ModuleId) => void;
}) {
  return <SegmentedControl label="Sound" options={OPTIONS} value={value} onChange={onChange} />;
}
