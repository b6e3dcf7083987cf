import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GAP, GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import type { AdSlotProps } from '@/services/ports/ad-slot';

/** Carbfolio's own ad for Premium. It is bundled, the same for everyone, and makes no request. */
export function HouseBanner({ onOpenPremium }: AdSlotProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Tap onPress={onOpenPremium} style={[styles.banner, { backgroundColor: theme.accentWash }]}>
      <Text variant="tag">{t('banner.mark')}</Text>
      <Stack gap={0} isGrowing>
        <Text colour="heading" numberOfLines={1} variant="label">
          {t('premium.name')}
        </Text>
        <Text colour="label" numberOfLines={1} variant="caption">
          {t('banner.text')}
        </Text>
      </Stack>
      <Icon name="chevron-right" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    minHeight: 50,
    paddingHorizontal: GUTTER,
  },
});
