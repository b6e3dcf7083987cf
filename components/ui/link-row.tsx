import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconDisc, type IconName } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { CARD_PADDING, GAP, RADIUS } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { useTheme } from '@/hooks/use-theme';

export function LinkRow({
  detail,
  icon,
  isLocked,
  label,
  onPress,
  tone,
}: {
  detail?: string;
  icon: IconName;
  isLocked?: boolean;
  label: string;
  onPress: () => void;
  tone?: Tone;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Tap
      aria-label={[isLocked ? t('common.locked', { label }) : label, detail]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.row, { backgroundColor: useTheme().card }]}>
      <IconDisc name={icon} tone={tone} />
      <Stack gap={2} isGrowing>
        <Text colour={tone === 'danger' ? tone : undefined} variant="strong">
          {label}
        </Text>
        {detail ? <Text colour="label">{detail}</Text> : null}
      </Stack>
      <Icon colour="muted" name={isLocked ? 'lock-outline' : 'chevron-right'} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: RADIUS,
    flexDirection: 'row',
    gap: GAP,
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
  },
});
