import { PAGE_MARGIN, PAGE_SIZES } from '@/services/paper';
import type { Documents, Paper } from '@/services/ports/documents';

const PRINT_FRAME_ID = 'print-frame';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  style = '',
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.style.cssText = style;
  return made;
}

/** Adds the paper size and margins that a phone would. */
export function onPaper(html: string, paper: Paper): string {
  const { width, height } = PAGE_SIZES[paper];
  return `${html}<style>
    @page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN}pt }
    @media screen { html { background: white; padding: ${PAGE_MARGIN}pt; width: ${width}pt; box-sizing: border-box } }
  </style>`;
}

/** Stands for the share sheet, and like it is done when it closes. */
function show(srcdoc: string, fileName: string): Promise<void> {
  const sheet = element(
    'dialog',
    { ariaLabel: 'Share sheet' },
    `background: #333d4b; border: 0; border-radius: 8px; color: white; display: grid; font: 14px system-ui;
     gap: 8px; grid-template: auto 1fr / 1fr auto; height: 100%; padding: 8px; width: 820px`,
  );
  const frame = element(
    'iframe',
    { srcdoc, title: fileName },
    'border: 0; grid-column: span 2; height: 100%; width: 100%',
  );
  frame.onload = () => {
    const page = frame.contentDocument?.documentElement;
    if (page) page.style.zoom = String(page.clientWidth / page.offsetWidth);
  };
  sheet.append(
    element('strong', { textContent: fileName }, 'align-self: center'),
    element('button', { onclick: () => sheet.close(), textContent: 'Close' }, 'padding: 13px'),
    frame,
  );
  document.body.append(sheet);
  sheet.showModal();
  return new Promise((resolve) => {
    sheet.onclose = () => resolve(sheet.remove());
  });
}

const removePrintFrame = (): void => document.getElementById(PRINT_FRAME_ID)?.remove();

// The frame stays until the next print, since some browsers return while their dialog is open.
function print(srcdoc: string): Promise<void> {
  removePrintFrame();
  const frame = element('iframe', { hidden: true, id: PRINT_FRAME_ID, srcdoc });
  document.body.append(frame);
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
  });
}

export const browserDocuments: Documents = {
  async createPdf({ fileName, html, paper }) {
    const page = onPaper(html, paper);
    return { share: () => show(page, fileName), print: () => print(page) };
  },

  async shareText({ fileName, mimeType, parts }) {
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    element('a', { download: fileName, href }).click();
    URL.revokeObjectURL(href);
  },

  pickFile() {
    const input = element('input', { type: 'file' });
    input.click();
    return new Promise((resolve) => {
      input.oncancel = input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { bytes: file.size, readText: () => file.text() } : null);
      };
    });
  },

  clearCache: async () => removePrintFrame(),
};
