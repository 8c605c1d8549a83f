import Text from './Text';
import { useIsCramped } from './useIsCramped';

const SMALLER = { title: 'lead', lead: 'value' };

/** The two largest sizes. They step down under large text, so that their words still fit a line. */
export default function Headline({ variant, ...props }) {
  return <Text variant={useIsCramped() ? SMALLER[variant] : variant} {...props} />;
}
