import { View } from 'react-native';

import { InfoButton } from '@/components/info/InfoButton';
import { LetterTile } from '@/components/modules/PastelTile';
import { HeroBanner } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { BackButton } from '@/components/ui/ScreenHeader';
import { Typography } from '@/components/ui/Typography';
import { getAudience } from '@/domain/audience';
import type { ModuleId } from '@/domain/steps';
import { getInitials } from '@/domain/student';
import { formatCount, formatTries } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import type { StudentDetail } from '@/services/students';

export function StudentBanner({
  student,
  moduleId,
}: {
  student: StudentDetail;
  moduleId: ModuleId;
}) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const totals = `${formatCount(student.sessionCount, 'session')} · ${formatTries(student.attemptedCount)}`;
  return (
    <HeroBanner>
      <View style={tw`flex-row gap-3`}>
        <BackButton variant="hero" />
        <View style={tw`flex-1`} />
        <IconButton
          icon="create-outline"
          label="Edit"
          variant="hero"
          onPress={() => navigation.navigate('StudentForm', { studentId: student.id })}
        />
        <InfoButton
          pageId="studentDetail"
          moduleId={moduleId}
          audience={getAudience(student)}
          variant="hero"
        />
      </View>
      <View style={tw`flex-row items-center gap-4`}>
        <LetterTile
          moduleId={student.activeModuleId}
          size={68}
          initials={getInitials(student.name)}
        />
        <View style={tw`flex-1`}>
          <Typography
            variant={student.name.length > 20 ? 'title' : 'tabTitle'}
            tone="on-primary"
            role="heading"
          >
            {student.name}
          </Typography>
          <Typography variant="small" tone="hero-subtle">
            {student.sessionCount === 0 ? 'No sessions yet' : totals}
          </Typography>
        </View>
      </View>
    </HeroBanner>
  );
}
