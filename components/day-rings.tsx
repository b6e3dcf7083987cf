import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Dial } from '@/components/ui/dial';
import { Text } from '@/components/ui/text';
import { RING_KEYS, type Targets } from '@/domain/energy';
import type { Totals } from '@/domain/totals';
import { formatNumber, NO_VALUE } from '@/services/format';

export function DayRings({ targets, totals }: { targets: Targets; totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const size = useWindowDimensions().width < 360 ? 62 : 72;
  return (
    <Card style={styles.card}>
      {RING_KEYS.map((key) => {
        const { amount } = totals[key];
        const target = targets[key];
        const unit = key === 'kcal' ? 'kcal' : 'g';
        const isOver = target !== null && Math.round(amount ?? 0) > Math.round(target);
        const value = amount === null ? NO_VALUE : formatNumber(amount, 0);
        const against =
          target === null
            ? t('rings.noTarget')
            : t(isOver ? 'rings.over' : 'rings.of', { target: formatNumber(target, 0) });
        return (
          <View
            accessible
            aria-label={t('rings.spoken', {
              name: t(`nutrients.${key}`),
              value,
              unit: t(`rings.spokenUnits.${unit}`),
              against,
            })}
            key={key}
            role="img"
            style={styles.ring}>
            <Dial colour={`${key}Ring`} share={target ? (amount ?? 0) / target : 0} size={size}>
              <Text isFigure variant="strong">
                {value}
              </Text>
              <Text style={styles.unit} variant="caption">
                {t(`units.${unit}`)}
              </Text>
            </Dial>
            <Text colour="heading" style={styles.name} variant="tag">
              {t(`rings.names.${key}`)}
            </Text>
            <Text variant="caption">{against}</Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    columnGap: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
  name: { marginTop: 4 },
  ring: { alignItems: 'center', justifyContent: 'flex-end' },
  unit: { marginTop: -4 },
});
