import { View } from 'react-native';
import Text from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocale } from '@/features/Settings/useLocale';

const HURRY_SECONDS = 30;

export default function Countdown({ seconds }) {
  const { t } = useLocale();
  const hurry = seconds <= HURRY_SECONDS;
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  useAnnouncement(hurry && t('consent.expiresSoon'));
  return (
    <View
      accessible
      role="timer"
      className={`my-1 me-3 shrink rounded-card px-3 py-1 ${hurry ? 'bg-amber' : 'bg-ink-raised'}`}
    >
      <Text
        variant="label"
        tone={hurry ? 'ink' : 'onInk'}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {t('consent.timeLeft', { time })}
      </Text>
    </View>
  );
}
