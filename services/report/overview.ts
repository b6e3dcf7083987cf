import html from 'escape-html-template-tag';
import { t } from 'i18next';

import { ageOn, type Day } from '@/domain/dates';
import type { Profile } from '@/domain/profile';
import type { RatioChange } from '@/domain/ratios';
import { SLOTS } from '@/domain/slots';
import type { Spread, Summary } from '@/domain/summary';
import { carbsTargetOf } from '@/domain/summary-chart';
import {
  formatDate,
  formatGrams,
  formatNumber,
  formatTime,
  NO_VALUE,
  spellUnits,
} from '@/services/format';
import { chartHtml, LOW_MARK } from '@/services/report/chart';
import { type Content, headingHtml, noteHtml, rowHtml, tableHtml } from '@/services/report/markup';
import {
  averageTiles,
  loggedText,
  lowsText,
  lowTiles,
  periodText,
  targetText,
  type Tile,
} from '@/services/report/wording';

const LISTED_LOWS = 10;

export function personHtml({ logged, period }: Summary, profile: Profile, today: Day): Content {
  const about = t('report.about', {
    sex: t(`sexes.${profile.sex}`),
    born: formatDate(profile.birthDate),
    age: ageOn(profile.birthDate, today),
    height: formatNumber(profile.heightCm),
    weight: formatNumber(profile.weightKg),
    type: t(`report.types.${profile.diabetesType}`),
  });
  return html`<header>
    <div class="ends">
      <h1>${t('report.title')}</h1>
      <small>${t('report.created', { date: formatDate(today) })}</small>
    </div>
    <p><b>${profile.name}</b></p>
    <p>${about}</p>
    <p><b>${periodText(period)}</b> · ${loggedText(logged.length, period)}</p>
  </header>`;
}

/** One row for each step, with the ratios that it changed in bold. */
export function ratioRows(steps: Omit<RatioChange, 'id'>[]): Content[] {
  return steps.map(({ date, ratios }, index) =>
    rowHtml([
      t(index === 0 ? 'report.firstDay' : 'report.changed', { date: formatDate(date) }),
      ...SLOTS.map((slot) => {
        const grams = formatGrams(ratios[slot], 6);
        return index > 0 && ratios[slot] !== steps[index - 1].ratios[slot]
          ? html`<b>${grams}</b>`
          : grams;
      }),
    ]),
  );
}

export function ratiosHtml(title: string, rows: Content): Content {
  return [
    headingHtml(title, t('report.ratiosNote')),
    tableHtml('ratios', [t('report.inForce'), ...SLOTS.map((slot) => t(`slots.${slot}`))], rows),
  ];
}

function spreadHtml(
  { max, median, min }: Spread,
  format: (value: number) => string,
  decimals: number,
): Content {
  const range = t('summary.period', {
    from: formatNumber(min, decimals),
    to: formatNumber(max, decimals),
  });
  return html`<b>${format(median)}</b> <small>${min < max ? `(${range})` : ''}</small>`;
}

export function slotsHtml({ slots }: Summary): Content {
  const rows = SLOTS.map((slot) => {
    const name = t(`slots.${slot}`);
    if (!slots[slot]) return rowHtml([name, 0, NO_VALUE, NO_VALUE, NO_VALUE]);
    const { carbs, isOneDose, recorded, suggested } = slots[slot];
    return rowHtml([
      isOneDose ? name : `${name} *`,
      carbs.days,
      spreadHtml(carbs, formatGrams, 1),
      spreadHtml(suggested, spellUnits, 1),
      recorded
        ? html`${spreadHtml(recorded, spellUnits, 3)}
            <small>${t('report.onDays', { count: recorded.days })}</small>`
        : NO_VALUE,
    ]);
  });
  const hasSeveral = SLOTS.some((slot) => slots[slot]?.isOneDose === false);
  return [
    headingHtml(t('report.slots'), t('report.slotsNote')),
    tableHtml(
      'slots',
      [
        t('report.slot'),
        t('report.slotDays'),
        t('nutrients.carbs'),
        t('report.suggested'),
        t('report.recorded'),
      ],
      rows,
    ),
    noteHtml(`${hasSeveral ? t('report.several') : ''} ${t('report.recordedNote')}`),
  ];
}

function tilesHtml(tiles: Tile[]): Content {
  const cells = tiles.map(
    ({ label, note, value }) => html`${label} <b>${value}</b> <small>${note}</small>`,
  );
  return html`<table class="tiles">
    ${rowHtml(cells)}
  </table>`;
}

export function averagesHtml(summary: Summary): Content {
  const insulin = {
    label: t('report.averageUnits'),
    value: spellUnits(summary.averageUnits),
    note: '',
  };
  return [
    headingHtml(t('summary.averages'), t('summary.loggedOnly')),
    tilesHtml([...averageTiles(summary), insulin]),
  ];
}

export function dailyHtml(summary: Summary, profile: Profile, today: Day): Content {
  const anyTarget = carbsTargetOf(profile, today);
  // On a child's chart, a line from the adult formula would pass for a prescription.
  const target = anyTarget?.source === 'adultEstimate' ? null : anyTarget;
  const line = target
    ? t('report.targetLine', { target: targetText(target) })
    : t('report.noTarget');
  return [
    headingHtml(t('summary.chart'), `${t('report.chartNote', { mark: LOW_MARK })} ${line}`),
    chartHtml(summary, target),
  ];
}

export function lowsHtml(summary: Summary): Content {
  const { lows } = summary;
  const heading = headingHtml(t('low.card'), lowsText(summary));
  if (lows.length === 0) return heading;
  const quarters = lowTiles(summary).map(
    ({ label, note, value }) =>
      html`<span>${label} <b>${value}</b> <small>(${note})</small></span>`,
  );
  const latest = lows
    .slice(-LISTED_LOWS)
    .map(
      ({ carbs, date, time }) =>
        html`<span
          >${formatDate(date, 'weekday')} · ${formatTime(time)} · ${formatGrams(carbs)}</span
        >`,
    );
  const lead = t(lows.length > LISTED_LOWS ? 'report.latestLows' : 'report.allLows', {
    total: LISTED_LOWS,
  });
  return [
    heading,
    html`<p class="ends quarters">${quarters}</p>
      <p class="lows"><b>${lead}</b> ${latest}</p>`,
  ];
}
