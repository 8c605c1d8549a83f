import { View } from 'react-native';
import Isolated from './Isolated';
import Text from './Text';

/** A small label over a bold value, whole and wrapped. `verbatim` keeps Latin order in Arabic. */
export function FieldText({ label, value, gloss, verbatim, tone, testID }) {
  return (
    <View className="flex-1 py-2">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="value" tone={tone} testID={testID}>
          {verbatim ? <Isolated>{value}</Isolated> : value}
        </Text>
        {Boolean(gloss) && (
          <Text variant="label" tone="muted">
            {gloss}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The same as one stop for a screen reader. */
export default function FieldRow({ state, ...text }) {
  const spoken = [text.label, text.value, text.gloss, state].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={spoken} className="flex-row">
      <FieldText {...text} />
    </View>
  );
}
