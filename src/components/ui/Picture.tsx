import { Image } from 'expo-image';

/** A decorative bundled picture. */
export function Picture({ source, size }: { source: number; size: number }) {
  return (
    <Image source={source} alt="" contentFit="contain" style={{ width: size, height: size }} />
  );
}
