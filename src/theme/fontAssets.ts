import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { NotoSans_300Light } from '@expo-google-fonts/noto-sans/300Light';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

/** Each weight is imported by its own path, so that the others stay out of the bundle. */
export const FONT_ASSETS = {
  NotoSans_300Light,
  NotoSans_400Regular,
  NotoSans_600SemiBold,
  Fraunces_400Regular,
  Nunito_700Bold,
  DMMono_400Regular,
};
