import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_PADDING, GAP, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, { backgroundColor: useTheme().card }, style]} />;
}

/** A grey inset for detail inside a card or a sheet. */
export function Well({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.well, { backgroundColor: useTheme().well }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, gap: GAP, padding: CARD_PADDING },
  well: { borderRadius: RADIUS, gap: 6, padding: GAP },
});
