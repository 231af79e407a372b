import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 600;
const CUE_MIN_HEIGHT = 640;
const FULL_LAYOUT_MIN_HEIGHT = 720;

export function useDrillLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    fontScale,
    /** A short screen drops the control captions to keep the score buttons in view. */
    isCompact: height < FULL_LAYOUT_MIN_HEIGHT,
    hasCueSpace: height >= CUE_MIN_HEIGHT,
    isTablet: width >= TABLET_MIN_WIDTH && height >= FULL_LAYOUT_MIN_HEIGHT,
  };
}
