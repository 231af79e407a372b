import { IconButton, type IconButtonVariant } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { InfoParams } from '@/navigation/types';

export function InfoButton({ variant, ...params }: InfoParams & { variant?: IconButtonVariant }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="information-circle-outline"
      label="Information"
      variant={variant}
      onPress={() => navigation.navigate('Info', params)}
    />
  );
}
