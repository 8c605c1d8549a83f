import { useWindowDimensions } from 'react-native';

/** The window's width in units of the holder's text size. */
export function useTextWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
