import { safe } from 'escape-html-template-tag';

import type { Content } from '@/services/report/markup';

// System fonts and greys only: a phone's print view loads no assets, and clinics print in black.
const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0 }
body { color: #111; font: 9.5pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; overflow-wrap: break-word }
h1 { font-size: 17pt; font-weight: 900 }
h2 { font-size: 11.5pt; font-weight: 800; margin: 10pt 0 3pt; break-after: avoid }
h2 small { margin-left: 3pt }
small, .note { color: #444; font-size: 8pt; font-weight: 400 }
.note { margin-top: 2pt }
header { border-bottom: 1.5pt solid; padding-bottom: 5pt }
header b { font-size: 11.5pt }
.ends { align-items: baseline; display: flex; justify-content: space-between }
.caution { border: 0.75pt solid; border-radius: 4pt; font-size: 8pt; margin-top: 7pt; padding: 4pt 6pt }
table { border-collapse: collapse; break-inside: avoid; font-variant-numeric: tabular-nums; width: 100% }
tr { break-inside: avoid }
th, td { padding: 2pt 4pt; text-align: right; vertical-align: baseline }
th:first-child, td:first-child { text-align: left }
thead th { background: #ececec; font-size: 8.5pt }
tbody tr { border-top: 0.5pt solid #bbb }
.slots th, .slots td { text-align: left }
.ratios th + th { width: 16% }
.tiles, .day { table-layout: fixed }
.tiles td { border: 0.5pt solid #bbb; padding: 3pt 6pt; text-align: left }
.tiles b { display: block; font-size: 12pt }
.quarters { background: #ececec; font-size: 8.5pt; padding: 2pt 4pt }
.lows { font-size: 8.5pt; margin-top: 3pt }
.lows span { border-left: 0.5pt solid #777; display: inline-block; margin: 1pt 0; padding: 0 5pt }
.lows b { margin-right: 3pt }
svg { break-inside: avoid; display: block; font-size: 8px; width: 100% }
.details { break-before: page }
.day { margin-top: 9pt }
.note + .day { break-inside: auto }
.day thead th { border-top: 1pt solid; width: 13% }
.day thead th:first-child { font-size: 10pt; width: 48% }
.day time { display: inline-block; font-weight: 400; width: 52pt }
.day .detail { border: 0; color: #333; font-size: 8pt }
.detail td { padding-bottom: 1pt; padding-top: 0 }
.detail td:first-child, .total td:first-child { padding-left: 56pt }
.day .sum { border-top-color: #111; font-weight: 700 }
`;

/** Each page carries `footer` and its number, where the print engine has margin boxes. */
export function stylesHtml(footer: string): Content {
  const escaped = [...footer].map((letter) => `\\${letter.codePointAt(0)?.toString(16)}`).join('');
  return safe(`<style>${STYLES}
@page { color: #444; font: 8pt Roboto, sans-serif;
  @bottom-left { content: "${escaped}"; overflow-wrap: anywhere; width: 90% }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap } }
</style>`);
}
