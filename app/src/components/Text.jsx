import { Text as NativeText } from 'react-native';

const VARIANTS = {
  title: 'text-title font-bold',
  lead: 'text-lead font-bold',
  value: 'text-value font-bold',
  strong: 'text-text font-bold',
  text: 'text-text',
  label: 'text-label',
  strongLabel: 'text-label font-bold',
};
const TONES = {
  body: 'text-body',
  muted: 'text-muted',
  ink: 'text-ink',
  onInk: 'text-on-ink',
  mutedOnInk: 'text-muted-on-ink',
  link: 'text-link underline',
  danger: 'text-danger',
};

export default function Text({
  variant = 'text',
  tone = 'body',
  center,
  heading,
  className = '',
  ...props
}) {
  // A phone swaps left and right in Arabic by itself; a browser does not.
  const alignment = center ? 'text-center' : 'text-left web:rtl:text-right';
  return (
    <NativeText
      className={`max-w-full shrink ${VARIANTS[variant]} ${TONES[tone]} ${alignment} ${className}`}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
    />
  );
}
