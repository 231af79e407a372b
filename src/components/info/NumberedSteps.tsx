import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';

export function NumberedSteps({ steps }: { steps: string[] }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3`}>
      {steps.map((step, index) => (
        <View key={step} style={tw`flex-row gap-3`}>
          <View style={tw`h-7 w-7 items-center justify-center rounded-full bg-success-fill`}>
            <Typography variant="smallStrong" tone="success" maxFontSizeMultiplier={1}>
              {index + 1}
            </Typography>
          </View>
          <Typography style={tw`flex-1 pt-0.5`}>{step}</Typography>
        </View>
      ))}
    </View>
  );
}
