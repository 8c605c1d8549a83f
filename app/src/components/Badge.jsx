import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

const KINDS = {
  good: { box: 'bg-mint', tone: 'ink', icon: 'checkmark' },
  warning: { box: 'bg-amber', tone: 'ink', icon: 'alert' },
  neutral: { box: 'bg-line', tone: 'body', icon: 'remove' },
};

export default function Badge({ kind, label }) {
  const { box, tone, icon } = KINDS[kind];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-card py-0.5 pe-3 ps-2 ${box}`}>
      <Icon name={icon} color={tone} size={16} />
      <Text variant="strongLabel" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
