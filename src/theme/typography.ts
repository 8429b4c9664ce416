export const fontFamilies = {
  condensed: 'BarlowSemiCondensed_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function createTextStyle(family: keyof typeof fontFamilies, fontSize: number, lineHeight: number) {
  return { fontFamily: fontFamilies[family], fontSize, lineHeight };
}

export const textVariants = {
  score: createTextStyle('condensed', 56, 62),
  numberLarge: createTextStyle('condensed', 42, 48),
  title: createTextStyle('condensed', 32, 38),
  heading: createTextStyle('condensed', 23, 28),
  number: createTextStyle('condensed', 18, 22),
  strong: createTextStyle('bold', 16, 22),
  bodyLarge: createTextStyle('regular', 16, 23),
  label: createTextStyle('semibold', 15, 20),
  body: createTextStyle('regular', 15, 21),
  captionStrong: createTextStyle('semibold', 13, 18),
  caption: createTextStyle('regular', 13, 18),
  micro: createTextStyle('bold', 11, 14),
};

export type TextVariant = keyof typeof textVariants;
