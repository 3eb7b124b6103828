import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';

import { fontFamilies } from './tokens';

/** The argument of `useFonts`. Each font is imported by its own path to keep the rest unbundled. */
export const fonts = {
  [fontFamilies.medium]: Barlow_500Medium,
  [fontFamilies.semiBold]: Barlow_600SemiBold,
  [fontFamilies.bold]: Barlow_700Bold,
  [fontFamilies.condensedSemiBold]: BarlowCondensed_600SemiBold,
  [fontFamilies.condensedBold]: BarlowCondensed_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
