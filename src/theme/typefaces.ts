/** Each weight is a family of its own, since Android picks no file by `fontWeight`. */
export const TYPEFACES = {
  regular: 'Assistant-Regular',
  semibold: 'Assistant-SemiBold',
  bold: 'Assistant-Bold',
  heavy: 'Assistant-ExtraBold',
} as const;

export type Weight = keyof typeof TYPEFACES;

export const TYPEFACE_ASSETS: Readonly<Record<string, number>> = {
  [TYPEFACES.regular]: require('../../assets/fonts/Assistant_400Regular.ttf'),
  [TYPEFACES.semibold]: require('../../assets/fonts/Assistant_600SemiBold.ttf'),
  [TYPEFACES.bold]: require('../../assets/fonts/Assistant_700Bold.ttf'),
  [TYPEFACES.heavy]: require('../../assets/fonts/Assistant_800ExtraBold.ttf'),
};
