import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Picture } from '@/components/ui/Picture';
import { IMAGES } from '@/constants/images';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function FirstStudentCard() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<Picture source={IMAGES.finch} size={112} />}
      title="Who is practicing?"
      message="Fivefinch counts each try and tells you when it’s time to move up."
    >
      <Button
        label="Add your first student"
        icon="person-add-outline"
        onPress={() => navigation.navigate('StudentForm')}
      />
      <Button
        label="I’m practicing by myself"
        variant="outline"
        onPress={() => navigation.navigate('StudentForm', { audience: 'self' })}
      />
    </EmptyState>
  );
}
