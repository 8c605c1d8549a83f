import { I18nManager } from 'react-native';

/** Inside a Text: keeps a value's characters in their own order. `auto` is for prose. */
export default function Isolated({ auto, children }) {
  if (!auto && !I18nManager.isRTL) return children;
  return `${auto ? '\u2068' : '\u2066'}${children}\u2069`;
}
