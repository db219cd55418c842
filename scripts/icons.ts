// Draws the app's icons: a fuel gauge whose needle is a drop.
import { chromium } from '@playwright/test';
import { colors } from '@/theme/colors';
import { browserPath } from './browser';

const MARK = `<g fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round">
  <path d="M-31 21A37.5 37.5 0 0 1 12-35.5"/><path d="M24-28.8A37.5 37.5 0 0 1 31 21" opacity=".45"/></g>
  <path fill="#fff" transform="rotate(32 0 8)" d="M0-24C5-12 14-3 14 8A14 14 0 0 1-14 8C-14-3-5-12 0-24Z"/>`;

const ICONS: [path: string, side: number, scale: number, ground?: 'square' | 'rounded'][] = [
  ['assets/icon.png', 1024, 0.8, 'square'],
  ['assets/mark.png', 1024, 0.56],
  ['assets/notification.png', 96, 1.1],
  ['public/icon-192.png', 192, 0.8, 'rounded'],
  ['public/icon-512.png', 512, 0.7, 'square'],
];

async function draw(): Promise<void> {
  const browser = await chromium.launch({ executablePath: browserPath() });
  for (const [path, side, scale, ground] of ICONS) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    const back = ground
      ? `<rect x="-50" y="-50" width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${colors.light.accent}"/>`
      : '';
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${back}<g transform="scale(${scale}) translate(0 6)">${MARK}</g></svg>`,
    );
    await page.screenshot({ path, omitBackground: ground !== 'square' });
  }
  await browser.close();
}

void draw();
