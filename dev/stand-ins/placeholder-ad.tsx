import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useOutside } from '@/dev/controls/state';
import { useTheme } from '@/hooks/use-theme';
import type { AdSlotProps } from '@/services/ports/ad-slot';

export function PlaceholderAd({ onOpenPremium }: AdSlotProps): ReactNode {
  const theme = useTheme();
  if (useOutside((outside) => outside.isAdBroken)) throw new Error('The ad failed to load');
  return (
    <Tap onPress={onOpenPremium} style={[styles.banner, { backgroundColor: theme.track }]}>
      <Text isCentred variant="tag">
        Advertisement
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 50 },
});
