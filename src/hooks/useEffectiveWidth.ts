import { useWindowDimensions } from 'react-native';

/** The window width divided by the system text scale: large text leaves as little room as a narrow phone. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
