import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function axeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`),
  );
}

/** Doubles all text but the icons, as a phone's largest text setting does. */
export async function doubleText(page: Page) {
  await page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    for (let size = 10; size <= 40; size++) {
      for (const property of ['font-size', 'line-height']) {
        sheet.insertRule(
          `[style*="Inter"][style*="${property}: ${size}px"] { ${property}: ${size * 2}px !important }`,
        );
      }
    }
    sheet.insertRule('input { font-size: 34px !important }');
    document.adoptedStyleSheets = [sheet];
  });
}

/** Controls that are too small or cannot be reached, and text that is cut or has a split number. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const isOurs = (element) =>
      element.checkVisibility() &&
      !element.closest('[data-testid=dev-controls], [aria-hidden=true] main');
    const faults = [];

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (!isOurs(node.parentElement) || node.textContent.includes('https:')) continue;
      for (const { 0: number, index } of node.textContent.matchAll(/\d+([.,:]\d+)?/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + number.length);
        const [first, ...rest] = range.getClientRects();
        let edge = innerWidth;
        for (let box = node.parentElement; box; box = box.parentElement) {
          if (box.offsetWidth) edge = Math.min(edge, box.getBoundingClientRect().right);
        }
        if (rest.some(({ top }) => top !== first.top) || first.left < 0 || first.right > edge + 1)
          faults.push(`cut: ${node.textContent}`);
      }
    }

    for (const control of [
      ...root.querySelectorAll(
        'button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]',
      ),
    ].filter(isOurs)) {
      control.scrollIntoView({ block: 'center' });
      const { height, left, top, width } = control.getBoundingClientRect();
      const name = control.getAttribute('aria-label') ?? control.textContent;
      if (Math.min(height, width) < 43.5) faults.push(`small: ${name}`);
      const isHit = control.contains(document.elementFromPoint(left + width / 2, top + height / 2));
      if (!isHit && control.getAttribute('aria-disabled') !== 'true')
        faults.push(`out of reach: ${name}`);
    }
    return faults;
  });
}
