import { View } from 'react-native';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  good: 'bg-success-soft',
  warning: 'bg-warning-soft',
  error: 'bg-danger-soft',
  plain: 'bg-card',
};

/** A tinted box. With `announce` it is spoken when it appears. */
export default function Notice({ kind = 'plain', title, text, announce }) {
  useAnnouncement(announce && [title, text].filter(Boolean).join('. '));
  return (
    <View
      accessible
      role={announce ? 'alert' : undefined}
      className={`gap-0.5 rounded-card px-4 py-3 ${KINDS[kind]}`}
    >
      {Boolean(title) && <Text variant="strong">{title}</Text>}
      {Boolean(text) && <Text variant={title ? 'label' : 'text'}>{text}</Text>}
    </View>
  );
}
