import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Meter } from '@/components/ui/meter';
import { Heading, Text } from '@/components/ui/text';
import { NUTRIENT_KEYS, referencePercent } from '@/domain/nutrients';
import type { Totals } from '@/domain/totals';
import { formatNutrient, NO_VALUE } from '@/services/format';

/** The nine nutrients with their share of the reference intake. A day's also get bars and gaps. */
export function NutrientList({
  isDay,
  title,
  totals,
}: {
  isDay?: boolean;
  title: string;
  totals: Totals;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading variant="strong">{title}</Heading>
      {NUTRIENT_KEYS.map((key) => {
        const { amount, lacking } = totals[key];
        const percent = amount === null ? null : referencePercent(key, amount);
        const isPart = key === 'sugars' || key === 'satFat';
        return (
          <Stack
            accessible
            gap={4}
            key={key}
            style={isPart && styles.part}
            testID={`nutrient-${key}`}>
            <Row gap={8} isSpread>
              <Text colour="body" variant={isPart ? 'body' : 'label'}>
                {t(`nutrients.${key}`)}
              </Text>
              <Row gap={8} isWrapping style={styles.figures}>
                <Text colour="heading" isFigure variant="label">
                  {formatNutrient(key, amount)}
                </Text>
                <Text colour="muted" isFigure style={styles.percent}>
                  {percent === null ? NO_VALUE : t('amounts.percent', { value: percent })}
                </Text>
              </Row>
            </Row>
            {isDay ? <Meter share={(percent ?? 0) / 100} /> : null}
            {isDay && lacking > 0 ? (
              <Text variant="caption">{t('nutrition.lacking', { count: lacking })}</Text>
            ) : null}
          </Stack>
        );
      })}
      <Text variant="caption">{t('nutrition.reference')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'flex-end', marginLeft: 'auto' },
  part: { marginLeft: 16 },
  percent: { minWidth: 48, textAlign: 'right' },
});
