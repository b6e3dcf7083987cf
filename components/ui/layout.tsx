import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { GAP } from '@/constants/layout';

/** `isGrowing` takes the room that its neighbours in a row leave. */
export function Stack({
  gap = GAP,
  isGrowing,
  style,
  ...props
}: ViewProps & { gap?: number; isGrowing?: boolean }): ReactNode {
  return <View {...props} style={[{ gap }, isGrowing && styles.growing, style]} />;
}

/** `isSpread` pushes the children to both ends, and wraps them when they do not fit. */
export function Row({
  gap = GAP,
  isSpread,
  isWrapping,
  style,
  ...props
}: ViewProps & {
  gap?: number;
  isSpread?: boolean;
  isWrapping?: boolean;
}): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: gap, rowGap: isSpread ? 2 : gap },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

/** Equal columns, which stack on a narrow screen or with large text. */
export function Columns({
  children,
  minWidth = 120,
}: {
  children: ReactNode;
  minWidth?: number;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) =>
        child ? (
          <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  growing: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', maxWidth: '100%' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
