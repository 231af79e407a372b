import { useState } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Typography } from './Typography';

interface AccordionProps {
  title: string;
  subtitle?: string;
  text: string;
  isInitiallyExpanded?: boolean;
}

export function Accordion({ title, subtitle, text, isInitiallyExpanded = false }: AccordionProps) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card style={tw`gap-0 p-0`}>
      <PressableSurface
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={tw`min-h-13 flex-row items-center gap-3 px-4 py-3`}
      >
        <Typography variant="bodyStrong" style={tw`flex-1`}>
          {title}
          {subtitle !== undefined && (
            <Typography variant="small" tone="secondary">{`\n${subtitle}`}</Typography>
          )}
        </Typography>
        <Icon name={isExpanded ? 'remove' : 'add'} tone="success" />
      </PressableSurface>
      {isExpanded && (
        <Typography variant="small" tone="secondary" style={tw`px-4 pb-4`}>
          {text}
        </Typography>
      )}
    </Card>
  );
}
