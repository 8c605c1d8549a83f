import { View } from 'react-native';
import { useLocale } from '@/features/Settings/useLocale';
import Text from './Text';

/** Progress through `steps` (their names), with `current` counted from 0. */
export default function StepBar({ steps, current }) {
  const { t } = useLocale();
  return (
    <View className="gap-2">
      <Text variant="label" tone="muted">
        {`${t('common.step', { step: current + 1, steps: steps.length })} · ${steps[current]}`}
      </Text>
      <View aria-hidden className="flex-row gap-2">
        {steps.map((step, index) => (
          <View
            key={step}
            className={`h-2 flex-1 rounded-full ${index <= current ? 'bg-mint' : 'bg-line'}`}
          />
        ))}
      </View>
    </View>
  );
}
