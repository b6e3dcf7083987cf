import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { Colour } from '@/constants/palette';
import { TYPE_SCALE, type TypeVariant } from '@/constants/type-scale';
import { useTheme } from '@/hooks/use-theme';

const USUAL_COLOURS: Partial<Record<TypeVariant, Colour>> = {
  body: 'body',
  caption: 'muted',
  label: 'label',
  tag: 'label',
};

export function Text({
  colour,
  isCentred,
  isFigure,
  style,
  variant = 'body',
  ...props
}: TextProps & {
  colour?: Colour;
  isCentred?: boolean;
  /** Digits of equal width, in text that never gives way to its neighbours. */
  isFigure?: boolean;
  variant?: TypeVariant;
}): ReactNode {
  const color = useTheme()[colour ?? USUAL_COLOURS[variant] ?? 'heading'];
  return (
    <NativeText
      // A title is large already, and at twice its size its words would break.
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : undefined}
      {...props}
      style={[
        styles.text,
        TYPE_SCALE[variant],
        { color },
        isCentred && styles.centred,
        isFigure && styles.figure,
        style,
      ]}
    />
  );
}

export function Heading({
  children,
  level = 2,
  variant = level === 1 ? 'title' : 'section',
}: {
  children: string;
  level?: 1 | 2 | 3;
  variant?: TypeVariant;
}): ReactNode {
  return (
    <Text aria-level={level} role="heading" variant={variant}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  figure: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
});
