import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import { FONTS } from '../src/constants/typography';

export const FONT_ASSETS = {
  [FONTS.serif]: Fraunces_600SemiBold,
  [FONTS.medium]: Nunito_500Medium,
  [FONTS.semibold]: Nunito_600SemiBold,
  [FONTS.bold]: Nunito_700Bold,
  [FONTS.extraBold]: Nunito_800ExtraBold,
  Ionicons,
};
