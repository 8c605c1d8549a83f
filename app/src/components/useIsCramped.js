import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

/** True when large text leaves a line too short for two things side by side. */
export const useIsCramped = () => useWindowDimensions().width / useFontScale() < 300;
