import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fonts = {
  DMSans_400Regular,
  DMSans_700Bold,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  PatrickHand_400Regular,
  ...Ionicons.font,
};
