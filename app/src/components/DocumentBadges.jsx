import { useState } from 'react';
import { View } from 'react-native';
import { dateOf, isExpired } from '@/features/Documents/status';
import { useLocale } from '@/features/Settings/useLocale';
import Badge from './Badge';

export default function DocumentBadges({ document }) {
  const { t } = useLocale();
  const [today] = useState(() => dateOf(Date.now()));
  const passed = document.chipAuth === 'passed';
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      <Badge
        kind={passed ? 'good' : 'warning'}
        label={t(passed ? 'common.verified' : 'common.notVerified')}
      />
      {isExpired(document, today) && <Badge kind="warning" label={t('common.expired')} />}
      {document.faceMatch === 'no_match' && (
        <Badge kind="warning" label={t('common.faceMismatch')} />
      )}
    </View>
  );
}
