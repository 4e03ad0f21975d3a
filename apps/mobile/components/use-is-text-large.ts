import { useWindowDimensions } from 'react-native';

/** A window width, measured at the default text size. */
const MIN_STANDARD_WIDTH = 280;

/** Whether the system text size leaves so little room that rows must stack or drop their decoration. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_STANDARD_WIDTH;
}
