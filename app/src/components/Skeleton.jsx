import { View } from 'react-native';
import Card from './Card';

/** Row-shaped placeholders for a card that is loading. */
export default function Skeleton({ rows = 3 }) {
  return (
    <Card aria-hidden>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="gap-2 py-4">
          <View className="h-3 w-1/3 rounded-full bg-line" />
          <View className="h-4 w-2/3 rounded-full bg-line" />
        </View>
      ))}
    </Card>
  );
}
