import { useWindowDimensions } from 'react-native';

export function useTextWidth() {
  const { width } = useWindowDimensions();
  return (width * 16) / parseFloat(getComputedStyle(document.documentElement).fontSize);
}
