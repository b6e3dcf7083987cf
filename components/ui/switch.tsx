import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GAP, ROUND } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

/** The whole row is the control. `isBare` speaks the label without showing it. */
export function Switch({
  hint,
  isBare,
  isDisabled,
  isOn,
  label,
  onChange,
}: {
  hint?: string;
  isBare?: boolean;
  isDisabled?: boolean;
  isOn: boolean;
  label: string;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  const theme = useTheme();
  return (
    <Tap
      accessibilityHint={hint}
      aria-checked={isOn}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      role="switch"
      style={styles.row}>
      {isBare ? null : (
        <Stack gap={2} isGrowing>
          <Text colour="heading" variant="label">
            {label}
          </Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </Stack>
      )}
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? theme.accent : theme.outline },
        ]}>
        <View style={[styles.thumb, { backgroundColor: theme.card }]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: GAP },
  thumb: { borderRadius: ROUND, height: 24, width: 24 },
  track: { borderRadius: ROUND, padding: 3, width: 50 },
  trackOn: { alignItems: 'flex-end' },
});
