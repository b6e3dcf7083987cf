import { chromium } from '@playwright/test';

import { expo as config } from '@/app.json';
import { findChromium } from '@/scripts/chromium';

type Picture = { name: string; pixels: number; ground: string; markScale: number };

const BLUE = config.android.adaptiveIcon.backgroundColor;
const GRAIN = 'M0 0C-5.6-3.6-5.6-10.4 0-15C5.6-10.4 5.6-3.6 0 0Z';
const grain = (x: number, y: number, angle: number): string =>
  `<path d="${GRAIN}" transform="translate(${x} ${y}) rotate(${angle})"/>`;

/** The Diary's ring, filled as far as a C, around an ear of wheat. The canvas is 100 units wide. */
const MARK = `
  <g fill="none" stroke="currentColor" stroke-linecap="round" stroke-width="10">
    <circle r="31" opacity="0.24"/>
    <path d="M23.75-19.93A31 31 0 1 0 23.75 19.93"/>
    <path d="M0-6V18" stroke-width="2.4"/>
  </g>
  <g fill="currentColor">
    ${grain(0, -4.6, 0)}
    ${[2.4, 12.6].map((y) => grain(-0.7, y, -52) + grain(0.7, y, 52)).join('')}
  </g>`;

const tile = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

const PICTURES: Picture[] = [
  { name: 'icon', pixels: 1024, ground: tile(0), markScale: 1 },
  // Android's masks can cut away all but the middle 61 %.
  { name: 'adaptive-icon', pixels: 1024, ground: '', markScale: 0.66 },
  { name: 'splash', pixels: 512, ground: tile(22), markScale: 1 },
  { name: 'favicon', pixels: 96, ground: tile(22), markScale: 1.16 },
  { name: 'notification-icon', pixels: 96, ground: '', markScale: 1.27 },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { ground, markScale, name, pixels } of PICTURES) {
    await page.setContent(
      `<svg width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100" color="white">
        ${ground}<g transform="scale(${markScale})">${MARK}</g>
      </svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ omitBackground: true, path: `assets/identity/${name}.png` });
  }
  await browser.close();
}

void main();
