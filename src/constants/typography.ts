import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const FONT_FILES = {
  FigtreeMedium: Figtree_500Medium,
  FigtreeSemiBold: Figtree_600SemiBold,
  FigtreeBold: Figtree_700Bold,
  FigtreeExtraBold: Figtree_800ExtraBold,
};

function defineStyle(
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = {
  display: defineStyle('FigtreeExtraBold', 48, 52, -1.2),
  title: defineStyle('FigtreeExtraBold', 32, 36, -0.8),
  heading: defineStyle('FigtreeExtraBold', 24, 29, -0.5),
  subheading: defineStyle('FigtreeExtraBold', 20, 25, -0.3),
  lead: defineStyle('FigtreeMedium', 17, 23),
  leadStrong: defineStyle('FigtreeBold', 17, 22),
  body: defineStyle('FigtreeMedium', 15, 20),
  bodyStrong: defineStyle('FigtreeBold', 15, 20),
  caption: defineStyle('FigtreeMedium', 13, 18),
  captionStrong: defineStyle('FigtreeBold', 13, 18),
  footnote: defineStyle('FigtreeMedium', 11, 15),
  footnoteStrong: defineStyle('FigtreeSemiBold', 11, 15),
  overline: { ...defineStyle('FigtreeBold', 11, 15, 1), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
