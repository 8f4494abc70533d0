import { useWindowDimensions } from 'react-native';

/** In points at the normal text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;

/** True when the text size leaves no room for two columns of text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
