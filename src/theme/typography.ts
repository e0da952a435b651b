import type { TextStyle } from 'react-native';

export const fontFamily = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  display: 'BricolageGrotesque_800ExtraBold',
} as const;

const DISPLAY_TRACKING = -0.025;

function createDisplayStyle(fontSize: number, lineHeight: number) {
  return {
    fontFamily: fontFamily.display,
    fontSize,
    lineHeight,
    letterSpacing: fontSize * DISPLAY_TRACKING,
  };
}

export const typography = {
  amount: createDisplayStyle(46, 54),
  title: createDisplayStyle(34, 40),
  hero: createDisplayStyle(28, 32),
  heading: createDisplayStyle(21, 26),
  strip: createDisplayStyle(17, 22),
  sentence: { fontFamily: fontFamily.regular, fontSize: 20, lineHeight: 30 },
  row: { fontFamily: fontFamily.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 19 },
  metadata: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
export type FontWeight = Exclude<keyof typeof fontFamily, 'display'>;

/** Display text starts large, so it follows the system text size less far than other text. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontFamily === fontFamily.display ? 1.3 : 2;
}
