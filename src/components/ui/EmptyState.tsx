import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface EmptyStateProps {
  /** An icon name, or a picture. */
  illustration: IconName | React.JSX.Element;
  title: string;
  message: string;
  isError?: boolean;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  isError = false,
  children,
}: EmptyStateProps) {
  const { tw } = useTheme();
  return (
    <Card variant="cream" style={tw`gap-3 rounded-3xl px-5 py-6`}>
      <View style={tw`items-center gap-1.5 pb-1`}>
        {typeof illustration === 'string' ? (
          <View
            style={tw`mb-2 h-20 w-20 items-center justify-center rounded-full border ${isError ? 'border-error-line bg-error-fill' : 'border-success-line bg-success-fill'}`}
          >
            <Icon name={illustration} size={36} tone={isError ? 'error' : 'success'} />
          </View>
        ) : (
          illustration
        )}
        <Typography variant="title" role="heading" isCentered>
          {title}
        </Typography>
        <Typography variant="small" tone="secondary" isCentered>
          {message}
        </Typography>
      </View>
      {children}
    </Card>
  );
}
