import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Figtree_400Regular,
  [FONT_FAMILIES.semiBold]: Figtree_600SemiBold,
  [FONT_FAMILIES.bold]: Figtree_700Bold,
  [FONT_FAMILIES.extraBold]: Figtree_800ExtraBold,
  [FONT_FAMILIES.number]: BarlowSemiCondensed_700Bold,
};
