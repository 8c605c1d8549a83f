const { spacing } = require('tailwindcss/defaultTheme');
const { COLORS } = require('./src/constants/theme');

const mapEntries = (object, to) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, to(key, value)]));

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: mapEntries(COLORS.light, (name) => `var(--${name})`),
    // In pixels, so that a browser's text size scales the text alone, as a phone's does.
    spacing: mapEntries(spacing, (_, size) =>
      size.replace(/.*rem/, (rem) => `${parseFloat(rem) * 16}px`),
    ),
    borderRadius: { sm: '6px', field: '12px', card: '16px', sheet: '24px', full: '9999px' },
    fontSize: {
      label: ['0.875rem', '1.25rem'],
      text: ['1rem', '1.5rem'],
      value: ['1.125rem', '1.625rem'],
      lead: ['1.375rem', '1.875rem'],
      title: ['1.75rem', '2.25rem'],
    },
  },
};
