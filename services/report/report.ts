import html, { safe } from 'escape-html-template-tag';
import i18next, { t } from 'i18next';

import type { Day, Period } from '@/domain/dates';
import type { Profile } from '@/domain/profile';
import type { RatioChange } from '@/domain/ratios';
import { ratiosDuring, summaryOf } from '@/domain/summary';
import { figuresOf, splitByDay } from '@/domain/summary-day';
import { SITTING_MINUTES } from '@/domain/thresholds';
import { paperIn } from '@/services/paper';
import type { Documents } from '@/services/ports/documents';
import { region } from '@/services/region';
import { dayHtml } from '@/services/report/day-table';
import { mapInSteps, type OnProgress } from '@/services/report/in-steps';
import { type Content, headingHtml, noteHtml } from '@/services/report/markup';
import {
  averagesHtml,
  dailyHtml,
  lowsHtml,
  personHtml,
  ratioRows,
  ratiosHtml,
  slotsHtml,
} from '@/services/report/overview';
import { stylesHtml } from '@/services/report/styles';
import { periodText } from '@/services/report/wording';
import type { StoredLog } from '@/services/storage/diary-reads';

export type ReportInput = {
  hasFoods: boolean;
  history: readonly RatioChange[];
  log: StoredLog;
  period: Period;
  profile: Profile;
  today: Day;
};

/** What fits on the first page. */
const FIRST_PAGE_RATIOS = 4;

function cautionHtml(lead: string, text = ''): Content {
  return html`<p class="caution"><b>${lead}</b> ${text}</p>`;
}

/** The doctor's report, ready to be printed. The period must hold an entry. */
export async function buildReport(
  { hasFoods, history, log, period, profile, today }: ReportInput,
  onProgress?: OnProgress,
): Promise<Parameters<Documents['createPdf']>[0]> {
  const days = await mapInSteps(
    splitByDay(log),
    (day) => {
      const figures = figuresOf(day);
      const unreadableCount = log.unreadable.filter((row) => row.date === day.date).length;
      const hasNewRatios = history.slice(1).some(({ date }) => date === day.date);
      // The tag is lazy: `safe` writes the table out within this step.
      return {
        figures,
        table: safe(html`${dayHtml(figures, { hasFoods, hasNewRatios, today, unreadableCount })}`),
      };
    },
    onProgress,
  );
  const summary = summaryOf(
    days.map((day) => day.figures),
    period,
  );
  if (!summary) throw new Error('The period has no entries');

  const name = t('report.fileName', period);
  const ratios = ratioRows(ratiosDuring(history, { ...period, from: summary.logged[0].date }));
  const earlier = ratios.slice(0, -FIRST_PAGE_RATIOS);
  const firstPage = [
    personHtml(summary, profile, today),
    cautionHtml(t('common.medicalNote'), t('report.method')),
    log.unreadable.length > 0
      ? cautionHtml(t('diary.unreadable', { count: log.unreadable.length }))
      : '',
    ratiosHtml(
      t(earlier.length > 0 ? 'report.latestRatios' : 'report.ratios'),
      ratios.slice(-FIRST_PAGE_RATIOS),
    ),
    slotsHtml(summary),
    averagesHtml(summary),
    dailyHtml(summary, profile, today),
    lowsHtml(summary),
  ];
  const details = [
    earlier.length > 0 ? ratiosHtml(t('report.earlierRatios'), earlier) : '',
    headingHtml(t('report.days')),
    noteHtml(t('report.daysNote', { minutes: SITTING_MINUTES })),
    days.map((day) => day.table),
  ];
  const page = html`<!doctype html>
    <html lang="${i18next.language}">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${stylesHtml([profile.name, periodText(period)].filter(Boolean).join(' · '))}
      </head>
      <body>
        ${firstPage}
        <div class="details">${details}</div>
      </body>
    </html>`;
  return { fileName: `${name}.pdf`, html: String(page), paper: paperIn(region().country) };
}
