import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'RobotoSlab_400Regular',
  medium: 'RobotoSlab_500Medium',
  bold: 'RobotoSlab_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
