import { useColorScheme } from 'react-native';
import { COLORS } from '@/constants/theme';

/** The theme's colours as values, for the few props that take no class. */
export const useColors = () => (useColorScheme() === 'dark' ? COLORS.dark : COLORS.light);
