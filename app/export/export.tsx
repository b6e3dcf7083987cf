import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExport } from '@/app/export/use-export';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { Problem } from '@/components/ui/field';
import { Columns, Row } from '@/components/ui/layout';
import { Meter } from '@/components/ui/meter';
import { NotReady } from '@/components/ui/not-ready';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Pills } from '@/components/ui/pills';
import { Switch } from '@/components/ui/switch';
import { Heading, Text } from '@/components/ui/text';
import { UnreadableNotice } from '@/components/unreadable-notice';
import { dayCount, type Period } from '@/domain/dates';
import { exportProblem, MAX_EXPORT_DAYS, periodEnding } from '@/domain/periods';
import { useStored } from '@/hooks/use-stored';
import { useData, useSetUp, useToday } from '@/hooks/use-stores';
import type { Sql } from '@/services/ports/storage';
import { loggedText } from '@/services/report/wording';
import { readPeriod } from '@/services/storage/diary-reads';

const PRESETS = ['week', 'month', 'year'] as const;

export default function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useSetUp('profile');
  const history = useData((state) => state.history);
  const [choice, setChoice] = useState<(typeof PRESETS)[number] | Period>('month');
  const [hasFoods, setHasFoods] = useState(true);

  const period = useMemo(
    () => (typeof choice === 'string' ? periodEnding(today, 1, choice) : choice),
    [choice, today],
  );
  const problem = exportProblem(period);
  const stored = useStored(
    useCallback(async (sql: Sql) => (problem ? null : readPeriod(sql, period)), [period, problem]),
  );
  const log = stored.value;
  const input = useMemo(
    () => (log?.entries.length ? { hasFoods, history, log, period, profile, today } : null),
    [hasFoods, history, log, period, profile, today],
  );
  const { createCsv, createPdf, hasFailed, pdf, progress } = useExport(input);

  return (
    <Page
      action={
        pdf ? (
          <Row isWrapping>
            <View style={styles.half}>
              <Button icon="share" label={t('export.share')} onPress={pdf.share} />
            </View>
            <View style={styles.half}>
              <Button icon="print" kind="tinted" label={t('export.print')} onPress={pdf.print} />
            </View>
          </Row>
        ) : (
          <Button
            icon="picture-as-pdf"
            isBusy={progress !== null}
            isDisabled={!input}
            label={t('export.create')}
            onPress={createPdf}
          />
        )
      }
      subtitle={t('export.subtitle')}
      summary={
        hasFailed || pdf || progress !== null ? (
          <Status hasFailed={hasFailed} progress={progress} />
        ) : null
      }
      title={t('links.Export')}>
      <Card>
        <Pills
          label={t('export.period')}
          labelOf={(name) => t(`export.periods.${name}`)}
          onChange={(name) => setChoice(name === 'custom' ? period : name)}
          options={[...PRESETS, 'custom']}
          value={typeof choice === 'string' ? choice : 'custom'}
        />
        <Columns minWidth={170}>
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              label={t(`export.${end}`)}
              mode="date"
              onChange={(date) => setChoice({ ...period, [end]: date })}
              value={period[end]}
            />
          ))}
        </Columns>
        {problem ? (
          <Problem
            text={t(`export.problems.${problem}`, { days: dayCount(period), max: MAX_EXPORT_DAYS })}
          />
        ) : null}
        {stored.status === 'loading' && !problem ? (
          <Text variant="label">{t('common.loading')}</Text>
        ) : null}
        {stored.status === 'failed' ? <NotReady state={stored} /> : null}
        {input ? (
          <Text variant="label">
            {loggedText(new Set(input.log.entries.map(({ date }) => date)).size, period)}
          </Text>
        ) : null}
        {log && !input ? <Notice text={t('export.empty')} title={t('summary.empty')} /> : null}
      </Card>
      <Card>
        <Heading variant="strong">{t('export.pdfTitle')}</Heading>
        <Text colour="label">
          {t('export.pdfText')} {profile.name ? '' : t('export.noName')}
        </Text>
        <Switch
          hint={t('export.foodsHint')}
          isOn={hasFoods}
          label={t('export.foods')}
          onChange={setHasFoods}
        />
      </Card>
      <UnreadableNotice count={log?.unreadable.length ?? 0} />
      <Card>
        <Heading variant="strong">{t('export.csvTitle')}</Heading>
        <Text colour="label">{t('export.csvText')}</Text>
        <Button
          icon="table-chart"
          isCompact
          isDisabled={!input}
          kind="tinted"
          label={t('export.csv')}
          onPress={createCsv}
        />
      </Card>
    </Page>
  );
}

function Status({
  hasFailed,
  progress,
}: {
  hasFailed: boolean;
  progress: number | null;
}): ReactNode {
  const { t } = useTranslation();
  if (hasFailed) return <Notice text={t('export.failed')} tone="danger" />;
  if (progress === null) return <Notice text={t('export.ready')} tone="success" />;
  return (
    <>
      <Text aria-live="polite" variant="label">
        {t('export.progress')}
      </Text>
      <Meter label={t('export.progress')} share={progress} />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
});
