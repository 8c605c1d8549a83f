import { Children } from 'react';
import { View } from 'react-native';

/** A grey card with a line between its rows. */
export default function Card({ children, ...props }) {
  return (
    <View className="rounded-card bg-card px-4" {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}
