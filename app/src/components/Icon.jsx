import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useLocale } from '@/features/Settings/useLocale';
import { useColors } from './useColors';

/** Decoration only: the words beside it carry the meaning. */
export default function Icon({ name, color = 'body', size = 22 }) {
  const { isRtl } = useLocale();
  const mirrored = isRtl && /-(back|forward)/.test(name);
  return (
    <View aria-hidden style={mirrored && { transform: [{ scaleX: -1 }] }}>
      <Ionicons name={name} size={size} color={useColors()[color]} />
    </View>
  );
}
