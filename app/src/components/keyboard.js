import { Platform } from 'react-native';

/** In a browser, Pressable takes the space bar only for buttons; switches and radios need it too. */
export const activatesOnSpace = (activate) =>
  Platform.select({
    web: {
      onKeyDown(event) {
        if (event.key !== ' ' || event.currentTarget.ariaDisabled === 'true') return;
        event.preventDefault();
        activate();
      },
    },
  });
