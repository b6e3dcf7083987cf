import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUND } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

/** A bar filled to `share`, from 0 to 1. Without a label it only repeats the text beside it. */
export function Meter({ label, share }: { label?: string; share: number }): ReactNode {
  const theme = useTheme();
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      aria-hidden={!label}
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.track, { backgroundColor: theme.track }]}>
      <View style={[styles.track, { backgroundColor: theme.carbsRing, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: ROUND, height: 8 },
});
