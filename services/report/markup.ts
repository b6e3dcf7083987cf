import html, { type HtmlSafeString } from 'escape-html-template-tag';

/** Text is escaped wherever it is placed. Only what the `html` tag made counts as markup. */
export type Content = HtmlSafeString | string | number | Content[];

export function headingHtml(title: string, note = ''): Content {
  return html`<h2>${title} <small>${note}</small></h2>`;
}

export function noteHtml(text: string): Content {
  return html`<p class="note">${text}</p>`;
}

export function rowHtml(cells: Content[], kind = ''): Content {
  return html`<tr class="${kind}">
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function tableHtml(kind: string, headings: string[], rows: Content): Content {
  return html`<table class="${kind}">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
