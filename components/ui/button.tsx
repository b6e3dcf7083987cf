import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS, ROUND } from '@/constants/layout';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/hooks/use-theme';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  tinted: { fill: 'accentWash', ink: 'accent' },
  plain: { fill: null, ink: 'accent' },
  quiet: { fill: null, ink: 'label' },
  caution: { fill: 'cautionWash', ink: 'caution' },
  danger: { fill: 'dangerWash', ink: 'danger' },
  destructive: { fill: 'danger', ink: 'onAccent' },
} satisfies Record<string, { fill: Colour | null; ink: Colour }>;

export type ButtonKind = keyof typeof KINDS;

export function Button({
  icon,
  isBusy,
  isCompact,
  isDisabled,
  kind = 'primary',
  label,
  onPress,
  spokenLabel,
}: {
  icon?: IconName;
  isBusy?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  kind?: ButtonKind;
  label: string;
  onPress: () => void;
  spokenLabel?: string;
}): ReactNode {
  const theme = useTheme();
  const { fill, ink } = KINDS[kind];
  const mark = icon ? <Icon colour={ink} name={icon} size={20} /> : null;
  return (
    <Tap
      aria-busy={isBusy}
      aria-label={spokenLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isCompact && styles.full, fill && { backgroundColor: theme[fill] }]}>
      {isBusy ? <ActivityIndicator aria-hidden color={theme[ink]} /> : mark}
      <Text colour={ink} isCentred variant={isCompact ? 'label' : 'strong'}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  icon,
  isDisabled,
  kind = 'quiet',
  label,
  onPress,
}: {
  icon: IconName;
  isDisabled?: boolean;
  kind?: ButtonKind;
  label: string;
  onPress: () => void;
}): ReactNode {
  const theme = useTheme();
  const { fill, ink } = KINDS[kind];
  return (
    <Tap
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.round, fill && { backgroundColor: theme[fill] }]}>
      <Icon colour={ink} name={icon} size={24} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  full: { minHeight: 52 },
  round: { alignItems: 'center', borderRadius: ROUND },
});
