import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFonts, type FontSource } from 'expo-font';

export const FONTS = {
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifMedium: 'Newsreader_500Medium',
  sans: 'SourceSans3_400Regular',
  sansSemiBold: 'SourceSans3_600SemiBold',
  characters: 'NotoSerifSC_500Medium',
} as const;

/** Returns true once text can be drawn. If a font fails to load, the system font replaces it. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.serif]: Newsreader_400Regular,
    [FONTS.serifItalic]: Newsreader_400Regular_Italic,
    [FONTS.serifMedium]: Newsreader_500Medium,
    [FONTS.sans]: SourceSans3_400Regular,
    [FONTS.sansSemiBold]: SourceSans3_600SemiBold,
    [FONTS.characters]: require('../../assets/generated/noto-serif-sc-subset.ttf') as FontSource,
  });
  return isLoaded || error !== null;
}
