import { Image, type ImageStyle } from 'expo-image';

import type { Stimulus } from '@/domain/pack';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/services/error-log';
import { getPackFileUri, type InstalledPack } from '@/services/packs/pack-repository';

interface StimulusPictureProps {
  pack: InstalledPack;
  stimulus: Stimulus;
  style: ImageStyle;
  testID?: string;
}

/** Decorative, because the text beside it names the picture. */
export function StimulusPicture({ pack, stimulus, style, testID }: StimulusPictureProps) {
  const services = useServices();
  return (
    <Image
      testID={testID}
      source={{ uri: getPackFileUri(services, pack, stimulus.imagePath) }}
      // Otherwise a picture that fails to load leaves the previous one on screen.
      recyclingKey={stimulus.imagePath}
      alt=""
      contentFit="contain"
      cachePolicy="memory"
      onError={({ error }) => void logError(services, 'picture', error, stimulus.id)}
      style={style}
    />
  );
}
