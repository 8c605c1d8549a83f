import { View } from 'react-native';
import Headline from './Headline';
import Icon from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  good: { box: 'bg-mint', color: 'ink' },
  warning: { box: 'bg-amber', color: 'ink' },
  error: { box: 'bg-danger-soft', color: 'danger' },
  plain: { box: 'bg-card', color: 'body' },
};

/** A result or an empty state: an icon, a headline and what it means. */
export default function Message({ kind = 'plain', icon, title, text, announce }) {
  const { box, color } = KINDS[kind];
  useAnnouncement(announce && [title, text].filter(Boolean).join('. '));
  return (
    <View role={announce ? 'alert' : undefined} className="items-center gap-2 py-4">
      <View className={`mb-1 h-16 w-16 items-center justify-center rounded-full ${box}`}>
        <Icon name={icon} color={color} size={32} />
      </View>
      <Headline variant="lead" heading={2} center>
        {title}
      </Headline>
      {Boolean(text) && (
        <Text tone="muted" center>
          {text}
        </Text>
      )}
    </View>
  );
}
