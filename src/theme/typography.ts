/** One family per weight: with a `fontWeight` above 400, Android falls back to the system font. */
export const fontFamilies = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

function createVariant(fontSize: number, lineHeight: number, weight: keyof typeof fontFamilies) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    fontWeight: '400' as const,
    letterSpacing: 0,
    lineHeight,
  };
}

export const typography = {
  displayLarge: createVariant(56, 64, 'bold'),
  displayMedium: createVariant(48, 56, 'bold'),
  displaySmall: createVariant(34, 40, 'bold'),
  headlineLarge: createVariant(30, 36, 'bold'),
  headlineMedium: createVariant(26, 32, 'bold'),
  headlineSmall: createVariant(22, 28, 'bold'),
  titleLarge: createVariant(20, 26, 'bold'),
  titleMedium: createVariant(17, 24, 'medium'),
  titleSmall: createVariant(15, 20, 'medium'),
  bodyLarge: createVariant(17, 26, 'regular'),
  bodyMedium: createVariant(14, 20, 'regular'),
  bodySmall: createVariant(13, 18, 'regular'),
  labelLarge: createVariant(15, 20, 'medium'),
  labelMedium: createVariant(13, 18, 'medium'),
  labelSmall: createVariant(12, 16, 'medium'),
};

export type TextVariant = keyof typeof typography;
