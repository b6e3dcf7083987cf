import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';

export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, Inter_900Black };

type TypeStyle = { fontFamily: keyof typeof FONTS; fontSize: number; lineHeight: number };

export const TYPE_SCALE = {
  title: { fontFamily: 'Inter_900Black', fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: 'Inter_900Black', fontSize: 22, lineHeight: 28 },
  section: { fontFamily: 'Inter_900Black', fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: 'Inter_800ExtraBold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_SCALE;
