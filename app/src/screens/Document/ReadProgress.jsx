import { READ_STEPS } from '@chip';
import { View } from 'react-native';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import Message from '@/components/Message';
import Text from '@/components/Text';
import { useLocale } from '@/features/Settings/useLocale';

function Step({ label, fraction }) {
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-row items-center gap-3 py-3"
    >
      <Icon name={fraction === 1 ? 'checkmark-circle' : 'ellipse-outline'} />
      <View className="flex-1 gap-2">
        <Text variant="strong">{label}</Text>
        <View className="h-2 flex-row rounded-full bg-line">
          <View className="rounded-full bg-success" style={{ width: `${percent}%` }} />
        </View>
      </View>
    </View>
  );
}

/** A bar for each part of the chip. `progress` is null until the chip is in reach. */
export default function ReadProgress({ progress }) {
  const { t } = useLocale();
  const done = progress ? READ_STEPS.indexOf(progress.step) + progress.fraction : 0;
  return (
    <>
      <Message icon="radio-outline" title={t('enrolment.hold')} text={t('enrolment.holdText')} />
      <Card>
        {READ_STEPS.map((step, index) => (
          <Step
            key={step}
            label={t(`enrolment.steps.${step}`)}
            fraction={Math.min(1, Math.max(0, done - index))}
          />
        ))}
      </Card>
    </>
  );
}
