import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Choice } from '@/components/ui/pills';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { TOUCH } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

export function ViewSwitch<Value extends string>({
  label,
  labelOf,
  onChange,
  options,
  value,
}: Choice<Value> & { label: string }): ReactNode {
  const theme = useTheme();
  return (
    <View
      aria-label={label}
      role="tablist"
      style={[styles.track, { backgroundColor: theme.track }]}>
      {options.map((option) => (
        <Tap
          aria-selected={option === value}
          key={option}
          onPress={() => onChange(option)}
          role="tab"
          style={[
            styles.thumb,
            { borderColor: theme.track },
            option === value && { backgroundColor: theme.card },
          ]}>
          <Text colour={option === value ? 'heading' : 'label'} isCentred variant="label">
            {labelOf(option)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: { borderRadius: TOUCH / 2, borderWidth: 3, flexGrow: 1, paddingHorizontal: 6 },
  track: { borderRadius: TOUCH / 2, flexDirection: 'row', flexWrap: 'wrap' },
});
