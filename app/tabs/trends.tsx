import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrendsChart } from '@/app/tabs/trends-chart';
import { InsulinFigure } from '@/components/insulin-figure';
import { Card, Well } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row, Stack } from '@/components/ui/layout';
import { NotReady } from '@/components/ui/not-ready';
import { Heading, Text } from '@/components/ui/text';
import { ViewSwitch } from '@/components/ui/view-switch';
import { UnreadableNotice } from '@/components/unreadable-notice';
import { GAP } from '@/constants/layout';
import { periodEnding } from '@/domain/periods';
import { SLOTS } from '@/domain/slots';
import { type Summary, summaryOf } from '@/domain/summary';
import { figuresOf, splitByDay } from '@/domain/summary-day';
import { useStored } from '@/hooks/use-stored';
import { useToday } from '@/hooks/use-stores';
import type { Sql } from '@/services/ports/storage';
import { averageTiles, loggedText, lowsText, lowTiles, type Tile } from '@/services/report/wording';
import { readPeriod } from '@/services/storage/diary-reads';

const LENGTHS = ['7', '30', '90'] as const;

/** The last 7, 30 or 90 days, in the same figures as the doctor's report. */
export function Trends(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [length, setLength] = useState<(typeof LENGTHS)[number]>('7');
  const state = useStored(
    useCallback(
      async (sql: Sql) => {
        const period = periodEnding(today, Number(length));
        const log = await readPeriod(sql, period);
        const summary = summaryOf(splitByDay(log).map(figuresOf), period);
        return { summary, unreadableCount: log.unreadable.length };
      },
      [length, today],
    ),
  );

  return (
    <Stack>
      <ViewSwitch
        label={t('trends.period')}
        labelOf={(days) => t('summary.days', { count: Number(days) })}
        onChange={setLength}
        options={LENGTHS}
        value={length}
      />
      <NotReady state={state} />
      <UnreadableNotice count={state.value?.unreadableCount ?? 0} />
      {state.value?.summary ? <Figures summary={state.value.summary} /> : null}
      {state.value?.summary === null ? (
        <EmptyState icon="bar-chart" text={t('trends.empty')} title={t('summary.empty')} />
      ) : null}
    </Stack>
  );
}

function Figures({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const typical = SLOTS.flatMap((slot) => {
    const figures = summary.slots[slot];
    return figures ? [{ ...figures, name: t(`slots.${slot}`) }] : [];
  });
  return (
    <>
      <Section note={loggedText(summary.logged.length, summary.period)} title={t('summary.chart')}>
        <TrendsChart summary={summary} />
      </Section>
      <Section note={t('summary.loggedOnly')} title={t('summary.averages')}>
        <Tiles tiles={averageTiles(summary)} />
      </Section>
      {typical.length > 0 ? (
        <Section note={t('trends.typicalHint')} title={t('trends.typical')}>
          {typical.map(({ carbs, isOneDose, name, suggested }) => (
            <View key={name} style={styles.slot}>
              <InsulinFigure
                carbs={carbs.median}
                label={isOneDose ? name : t('summary.slotTotal', { slot: name })}
                units={suggested.median}
                weight="minor"
              />
            </View>
          ))}
        </Section>
      ) : null}
      <Section note={lowsText(summary)} title={t('low.card')}>
        {summary.lows.length > 0 ? <Tiles tiles={lowTiles(summary)} /> : null}
      </Section>
    </>
  );
}

function Section({
  children,
  note,
  title,
}: {
  children: ReactNode;
  note: string;
  title: string;
}): ReactNode {
  return (
    <Card aria-label={title} role="group">
      <Stack gap={2}>
        <Heading variant="strong">{title}</Heading>
        <Text variant="caption">{note}</Text>
      </Stack>
      {children}
    </Card>
  );
}

function Tiles({ tiles }: { tiles: Tile[] }): ReactNode {
  return (
    <Row isWrapping style={styles.tiles}>
      {tiles.map(({ label, note, value }) => (
        <Well accessible key={label} style={styles.tile}>
          <Text variant="tag">{label}</Text>
          <Text isFigure variant="section">
            {value}
          </Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </Well>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { marginHorizontal: -GAP },
  tile: { flexGrow: 1, gap: 2, maxWidth: '100%', minWidth: '47%' },
  tiles: { alignItems: 'stretch' },
});
