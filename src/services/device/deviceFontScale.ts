import { Dimensions } from 'react-native';

import type { FontScaleSource } from '../fontScale';

export const deviceFontScale: FontScaleSource = {
  getFontScale: () => Dimensions.get('window').fontScale,

  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
