import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import { useColors } from '@/components/useColors';
import { MAX_SCORE } from '@/features/Documents/trustScore';
import { useLocale } from '@/features/Settings/useLocale';

const RING = { cx: 52, cy: 52, r: 46, strokeWidth: 10, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

export default function TrustGauge({ score: { value, components } }) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View className="flex-row flex-wrap items-center gap-x-5 gap-y-3 pt-2">
      <View
        accessible
        role="progressbar"
        aria-label={t('home.trustScore')}
        aria-valuemin={0}
        aria-valuemax={MAX_SCORE}
        aria-valuenow={value}
        className="h-[104px] w-[104px] items-center justify-center"
      >
        <View className="absolute -rotate-90">
          <Svg width={104} height={104}>
            <Circle {...RING} stroke={colors['ink-raised']} />
            {value > 0 && (
              <Circle
                {...RING}
                stroke={colors.mint}
                strokeLinecap="round"
                strokeDasharray={[(LENGTH * value) / MAX_SCORE, LENGTH]}
              />
            )}
          </Svg>
        </View>
        <Text variant="lead" tone="onInk" center>
          {value}
        </Text>
      </View>
      <View className="shrink">
        <Text variant="strong" tone="onInk" aria-hidden>
          {t('home.trustScore')}
        </Text>
        {Object.entries(components).map(([part, points]) => (
          <View key={part} className="flex-row items-center gap-2">
            <Icon
              name={points ? 'checkmark-circle' : 'ellipse-outline'}
              color={points ? 'mint' : 'muted-on-ink'}
              size={16}
            />
            <Text variant="label" tone={points ? 'onInk' : 'mutedOnInk'}>
              {t(`home.score.${part}.${points ? 'done' : 'open'}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
