import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { LinkRow } from '@/components/ui/link-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { PRESSED_OPACITY } from '@/constants/layout';
import type { Colour } from '@/constants/palette';
import { LOW_ICON } from '@/constants/slot-icons';
import { carbsOf } from '@/domain/entry';
import { SLOTS } from '@/domain/slots';
import type { Summary } from '@/domain/summary';
import { carbsTargetOf, chartOf } from '@/domain/summary-chart';
import type { DayFigures } from '@/domain/summary-day';
import { useSetUp, useStores, useToday } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';
import { formatDate, formatGrams } from '@/services/format';
import { chartSentence, targetText } from '@/services/report/wording';

/** From the foot of a bar to its top. */
const PARTS = [...SLOTS, 'low'] as const;
const COLOURS: Record<(typeof PARTS)[number], Colour> = {
  breakfast: 'kcalRing',
  lunch: 'carbsRing',
  dinner: 'proteinRing',
  snack: 'outline',
  low: 'fatRing',
};
const PLOT_HEIGHT = 180;

/** Daily carbohydrate stacked by slot. Bars are too thin to be the only way to a day. */
export function TrendsChart({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { view } = useStores();
  const [isListOpen, setIsListOpen] = useState(false);
  const target = carbsTargetOf(useSetUp('profile'), useToday());
  const { columns, ticks, top } = chartOf(summary, target);
  const heightOf = (grams: number): number => (grams / top) * PLOT_HEIGHT;

  return (
    <>
      <View accessible aria-label={chartSentence(summary)} role="img" style={styles.chart}>
        <View style={styles.scale}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.tick}>
              <Text isFigure variant="caption">
                {formatGrams(tick)}
              </Text>
            </View>
          ))}
        </View>
        <Stack gap={4} isGrowing>
          <View style={styles.plot}>
            {ticks.map((tick) => (
              <View
                key={tick}
                style={[styles.rule, { backgroundColor: theme.track, bottom: heightOf(tick) }]}
              />
            ))}
            {columns.map(({ date, day }) => (
              <Pressable
                accessible={false}
                key={date}
                onPress={() => view.showDay(date)}
                style={({ pressed }) => [styles.column, pressed && styles.pressed]}
                tabIndex={-1}
                testID={`bar-${date}`}>
                {(day ? partsOf(day) : []).map(({ grams, part }) => (
                  <View
                    key={part}
                    style={[
                      styles.part,
                      {
                        backgroundColor: theme[COLOURS[part]],
                        borderColor: theme.card,
                        height: heightOf(grams),
                      },
                    ]}
                  />
                ))}
              </Pressable>
            ))}
            {target ? (
              <View
                style={[
                  styles.rule,
                  styles.target,
                  { backgroundColor: theme.heading, bottom: heightOf(target.grams) - 1 },
                ]}
              />
            ) : null}
          </View>
          <Row isSpread>
            <Text variant="caption">{formatDate(summary.period.from, 'weekday')}</Text>
            <Text style={styles.lastDate} variant="caption">
              {formatDate(summary.period.to, 'weekday')}
            </Text>
          </Row>
        </Stack>
      </View>
      <Row isWrapping style={styles.legend}>
        {PARTS.map((part) => (
          <Key
            colour={COLOURS[part]}
            key={part}
            label={part === 'low' ? t('low.card') : t(`slots.${part}`)}
          />
        ))}
        {target ? <Key colour="heading" label={targetText(target)} style={styles.target} /> : null}
      </Row>
      <Text variant="caption">{t('trends.chartHint')}</Text>
      <Button
        icon="list"
        isCompact
        kind="tinted"
        label={t('trends.list')}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen ? (
        <Sheet onClose={() => setIsListOpen(false)} title={t('trends.listTitle')}>
          <Stack gap={0}>
            {summary.logged.toReversed().map((day) => (
              <DayRow day={day} key={day.date} onPress={() => view.showDay(day.date)} />
            ))}
          </Stack>
        </Sheet>
      ) : null}
    </>
  );
}

function partsOf({ lows, slots }: DayFigures): { part: (typeof PARTS)[number]; grams: number }[] {
  return PARTS.map((part) => ({
    part,
    grams: part === 'low' ? carbsOf(lows.flatMap((low) => low.entries)) : slots[part].total.carbs,
  })).filter(({ grams }) => grams > 0);
}

function Key({
  colour,
  label,
  style,
}: {
  colour: Colour;
  label: string;
  style?: ViewStyle;
}): ReactNode {
  return (
    <Row gap={4}>
      <View style={[styles.swatch, style, { backgroundColor: useTheme()[colour] }]} />
      <Text variant="tag">{label}</Text>
    </Row>
  );
}

function DayRow({ day, onPress }: { day: DayFigures; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = day.lows.length;
  const carbs = t('amounts.carbs', { value: formatGrams(day.carbs) });
  return (
    <LinkRow
      detail={count > 0 ? `${carbs}, ${t('summary.lows', { count })}` : carbs}
      icon={count > 0 ? LOW_ICON : 'calendar-today'}
      label={formatDate(day.date, 'weekday')}
      onPress={onPress}
      tone={count > 0 ? 'caution' : 'accent'}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6, paddingTop: 8 },
  column: { alignItems: 'center', flex: 1, flexDirection: 'column-reverse' },
  lastDate: { marginLeft: 'auto' },
  legend: { rowGap: 4 },
  part: { borderBottomWidth: 1, minHeight: 2, width: '72%' },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  pressed: { opacity: PRESSED_OPACITY },
  rule: { height: 1, left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
  scale: { flexDirection: 'column-reverse', height: PLOT_HEIGHT, justifyContent: 'space-between' },
  swatch: { borderRadius: 2, height: 12, width: 12 },
  target: { height: 2 },
  // Takes no height, so that a label of any size is centred on its line.
  tick: { alignItems: 'flex-end', height: 60, justifyContent: 'center', marginVertical: -30 },
});
