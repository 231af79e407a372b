import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScoreMark } from '@/components/ui/ScoreMark';
import { TitleRow } from '@/components/ui/TitleRow';
import { Typography } from '@/components/ui/Typography';
import type { InfoScoringRow } from '@/constants/info/types';
import { useTheme } from '@/hooks/useTheme';

export function ScoringGuide({ rows }: { rows: InfoScoringRow[] }) {
  const { tw } = useTheme();
  return (
    <Card variant="cream">
      <TitleRow title="How to score" />
      {rows.map(({ score, term, text }) => (
        <View key={term} style={tw`flex-row items-center gap-3`}>
          {score && (
            <View
              style={tw`h-8 w-8 items-center justify-center rounded-full border border-line bg-card`}
            >
              <ScoreMark score={score} size={16} />
            </View>
          )}
          <Typography variant="small" style={tw`flex-1`}>
            <Typography variant="smallStrong">{`${term}. `}</Typography>
            {text}
          </Typography>
        </View>
      ))}
    </Card>
  );
}
