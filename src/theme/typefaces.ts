import { Assistant_200ExtraLight } from '@expo-google-fonts/assistant/200ExtraLight';
import { Assistant_400Regular } from '@expo-google-fonts/assistant/400Regular';
import { Assistant_600SemiBold } from '@expo-google-fonts/assistant/600SemiBold';
import { Assistant_700Bold } from '@expo-google-fonts/assistant/700Bold';
import { Assistant_800ExtraBold } from '@expo-google-fonts/assistant/800ExtraBold';

/** Each weight is a family of its own, since Android picks no file by `fontWeight`. */
export const TYPEFACES = {
  thin: 'Assistant-ExtraLight',
  regular: 'Assistant-Regular',
  semibold: 'Assistant-SemiBold',
  bold: 'Assistant-Bold',
  heavy: 'Assistant-ExtraBold',
} as const;

export type Weight = keyof typeof TYPEFACES;

export const TYPEFACE_ASSETS = {
  [TYPEFACES.thin]: Assistant_200ExtraLight,
  [TYPEFACES.regular]: Assistant_400Regular,
  [TYPEFACES.semibold]: Assistant_600SemiBold,
  [TYPEFACES.bold]: Assistant_700Bold,
  [TYPEFACES.heavy]: Assistant_800ExtraBold,
};
