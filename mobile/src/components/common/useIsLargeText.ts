import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** True when the text is too large for two labels to share a row of this window. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
