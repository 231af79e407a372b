import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const VARIANT_CLASSES = {
  outlined: 'bg-card border-line',
  cream: 'bg-panel border-line',
  success: 'bg-success-fill border-success-line',
  warning: 'bg-warning-fill border-warning-line',
  error: 'bg-error-fill border-error-line',
};

export type CardVariant = keyof typeof VARIANT_CLASSES;

export function Card({
  variant = 'outlined',
  style,
  ...viewProps
}: ViewProps & { variant?: CardVariant }) {
  const { tw } = useTheme();
  return (
    <View
      {...viewProps}
      style={[tw`gap-3 rounded-2xl border p-4 ${VARIANT_CLASSES[variant]}`, style]}
    />
  );
}
