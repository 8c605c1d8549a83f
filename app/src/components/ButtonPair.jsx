import { Children, cloneElement } from 'react';
import { View } from 'react-native';
import { useIsCramped } from './useIsCramped';

/** Buttons of equal size: side by side, or stacked where large text leaves no room. */
export default function ButtonPair({ children }) {
  const cramped = useIsCramped();
  return (
    <View className={cramped ? 'gap-2' : 'flex-row gap-3'}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} className={cramped ? '' : 'flex-1'}>
          {cloneElement(button, { className: 'grow' })}
        </View>
      ))}
    </View>
  );
}
