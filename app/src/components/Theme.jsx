import { vars } from 'nativewind';
import { Platform, View } from 'react-native';
import { useLocale } from '@/features/Settings/useLocale';
import { useColors } from './useColors';

/** Gives everything inside it the colour tokens and, in a browser, the reading direction. */
export default function Theme({ className, children }) {
  const { direction } = useLocale();
  const tokens = Object.entries(useColors()).map(([name, color]) => [`--${name}`, color]);
  return (
    <View
      className={`flex-1 ${className}`}
      style={vars(Object.fromEntries(tokens))}
      {...Platform.select({ web: { dir: direction } })}
    >
      {children}
    </View>
  );
}
