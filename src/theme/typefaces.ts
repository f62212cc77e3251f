import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { Assistant_800ExtraBold } from '@expo-google-fonts/assistant/800ExtraBold';

/** Each weight is a family of its own, since Android picks no file by `fontWeight`. */
export const TYPEFACES = {
  regular: 'Assistant-Regular',
  semibold: 'Assistant-SemiBold',
  bold: 'Assistant-Bold',
  heavy: 'Assistant-ExtraBold',
} as const;

export type Weight = keyof typeof TYPEFACES;

export const TYPEFACE_ASSETS = {
  [TYPEFACES.regular]: Assistant_400Regular,
  [TYPEFACES.semibold]: Assistant_600SemiBold,
  [TYPEFACES.bold]: Assistant_700Bold,
  [TYPEFACES.heavy]: Assistant_800ExtraBold,
};
