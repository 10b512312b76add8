import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useFonts } from 'expo-font';
import { FIGURE_FONT } from '@/constants/typeScale';

/** True once text can be drawn. If a font fails, the system face stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ [FIGURE_FONT]: BarlowCondensed_700Bold, ...FontAwesome.font });
  return loaded || error !== null;
}
