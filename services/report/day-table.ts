import html from 'escape-html-template-tag';
import { t } from 'i18next';

import type { Day, Time } from '@/domain/dates';
import { carbsOf, type Entry, isBareCarbs } from '@/domain/entry';
import { carbsSinceRecord, type Sitting } from '@/domain/sittings';
import { SLOTS } from '@/domain/slots';
import { type DayFigures, eventsOf, type Low } from '@/domain/summary-day';
import {
  formatDate,
  formatGrams,
  formatNutrient,
  formatTime,
  NO_VALUE,
  servingAmount,
  servingName,
  spellUnits,
} from '@/services/format';
import { LOW_MARK } from '@/services/report/chart';
import { type Content, rowHtml, tableHtml } from '@/services/report/markup';

function titleHtml(time: Time, title: string): Content {
  return html`<time>${formatTime(time)}</time><b>${title}</b>`;
}

function remarkRow(text: Content): Content {
  return html`<tr class="detail">
    <td colspan="5"><i>${text}</i></td>
  </tr>`;
}

function foodRow(entry: Entry): Content {
  const amount = isBareCarbs(entry) ? '' : ` · ${servingAmount(entry)}`;
  return rowHtml(
    [html`<bdi>${servingName(entry)}</bdi>${amount}`, formatGrams(carbsOf([entry]))],
    'detail',
  );
}

function sittingRows(sitting: Sitting): Content {
  const { dose, entries, isAfterRecord, record, spareCarbs, time } = sitting;
  const slot = t(`slots.${sitting.slot}`);
  const ratios = dose.terms.map(({ ratio }) =>
    t('report.ratioValue', { grams: formatGrams(ratio, 6) }),
  );
  const alone = dose.foodAlone;
  return [
    rowHtml([
      titleHtml(time, isAfterRecord ? t('report.secondHelping', { slot }) : slot),
      html`<b>${formatGrams(dose.carbs)}</b>`,
      ratios.join(' ') || NO_VALUE,
      entries.length > 0 ? spellUnits(dose.units) : NO_VALUE,
      record ? html`<b>${spellUnits(record.units)}</b>` : NO_VALUE,
    ]),
    record && carbsSinceRecord(sitting) !== 0
      ? remarkRow(t('report.takenFor', { grams: formatGrams(record.carbs) }))
      : '',
    spareCarbs > 0 ? remarkRow(t('report.replaces', { grams: formatGrams(spareCarbs) })) : '',
    alone
      ? remarkRow(
          t('report.alcohol', { grams: formatGrams(alone.carbs), units: spellUnits(alone.units) }),
        )
      : '',
  ];
}

function lowRow({ carbs, entries, time }: Low): Content {
  const title = titleHtml(time, `${LOW_MARK} ${t('report.low')}`);
  const again = new Set(entries.map((entry) => entry.time).filter((later) => later !== time));
  return [
    rowHtml([title, html`<b>${formatGrams(carbs)}</b>`, '', t('report.lowDose'), '']),
    again.size > 0
      ? remarkRow(t('report.treatedAgain', { times: [...again].map(formatTime).join(', ') }))
      : '',
  ];
}

function totalRows({ carbs, slots, totals: { kcal } }: DayFigures): Content {
  const energy = formatNutrient('kcal', kcal.amount);
  const label = t(kcal.lacking > 0 ? 'report.dayTotalAtLeast' : 'report.dayTotalWith', { energy });
  return [
    SLOTS.filter((slot) => slots[slot].sittings.length > 1).map((slot) => {
      const { total } = slots[slot];
      const name = t('summary.slotTotal', { slot: t(`slots.${slot}`) });
      return rowHtml([name, formatGrams(total.carbs), '', spellUnits(total.units), ''], 'total');
    }),
    rowHtml(
      [kcal.amount === null ? t('report.dayTotal') : label, formatGrams(carbs), '', '', ''],
      'total sum',
    ),
  ];
}

/** A table of its own for each day, since WebKit does not repeat a header on the next page. */
export function dayHtml(
  day: DayFigures,
  {
    hasFoods,
    hasNewRatios,
    today,
    unreadableCount,
  }: { hasFoods: boolean; hasNewRatios: boolean; today: Day; unreadableCount: number },
): Content {
  const date = formatDate(day.date, 'weekdayFull');
  return tableHtml(
    'day',
    [
      day.date > today ? t('report.ahead', { date }) : date,
      t('nutrients.carbs'),
      t('report.ratio'),
      t('report.suggested'),
      t('report.recorded'),
    ],
    [
      eventsOf(day).map((event) => [
        'slot' in event ? sittingRows(event) : lowRow(event),
        hasFoods ? event.entries.map(foodRow) : '',
      ]),
      totalRows(day),
      hasNewRatios ? remarkRow(t('report.newRatios')) : '',
      unreadableCount > 0 ? remarkRow(t('diary.unreadable', { count: unreadableCount })) : '',
    ],
  );
}
