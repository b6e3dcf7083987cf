import html from 'escape-html-template-tag';

import type { Summary } from '@/domain/summary';
import { type CarbsTarget, chartOf } from '@/domain/summary-chart';
import { formatDate, formatGrams } from '@/services/format';
import type { Content } from '@/services/report/markup';
import { chartSentence } from '@/services/report/wording';

export const LOW_MARK = '▼';

const WIDTH = 523;
const HEIGHT = 116;
const PLOT = { bottom: 100, left: 32, right: WIDTH - 12, top: 12 };
const MAX_DATE_LABELS = 11;

/** Daily carbohydrate as an SVG in one grey, with a mark over each day that had a low. */
export function chartHtml(summary: Summary, target: CarbsTarget | null): Content {
  const { columns, ticks, top } = chartOf(summary, target);
  const pitch = (PLOT.right - PLOT.left) / columns.length;
  const labelEvery = Math.ceil(columns.length / MAX_DATE_LABELS);
  const y = (grams: number): number => PLOT.bottom - (grams / top) * (PLOT.bottom - PLOT.top);
  const across = (grams: number): string => `M${PLOT.left} ${y(grams)}H${PLOT.right}`;

  const scale = ticks.map(
    (tick) =>
      html`<path d="${across(tick)}" stroke="#ccc" stroke-width="0.5" />
        <text text-anchor="end" x="${PLOT.left - 4}" y="${y(tick) + 3}"
          >${formatGrams(tick)}</text
        >`,
  );
  const bars = columns.map(({ date, day }, index) => {
    const x = PLOT.left + (index + 0.5) * pitch;
    return [
      day
        ? html`<path
            d="M${x} ${PLOT.bottom}V${Math.min(y(day.carbs), PLOT.bottom - 1)}"
            stroke="#999" />`
        : '',
      day?.lows.length ? html`<text x="${x}" y="${PLOT.top - 4}">${LOW_MARK}</text>` : '',
      index % labelEvery === 0
        ? html`<text x="${x}" y="${HEIGHT - 3}">${formatDate(date, 'short')}</text>`
        : '',
    ];
  });
  const line = target
    ? html`<path d="${across(target.grams)}" stroke="#000" stroke-dasharray="4 3" />`
    : '';

  return html`<svg
    aria-label="${chartSentence(summary)}"
    role="img"
    viewBox="0 0 ${WIDTH} ${HEIGHT}">
    ${scale}
    <g stroke-width="${Math.min(pitch * 0.72, 40)}" text-anchor="middle">${bars}</g>
    ${line}
  </svg>`;
}
