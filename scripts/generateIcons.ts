// Renders the PNG files in assets/icons from the logo: npm run assets:icons
import path from 'node:path';
import { chromium } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const NAVY = '#1A2E59';

/** The logo's veranda, in a 64 × 64 coordinate system. */
function drawMark(frameColor: string, doorColor: string): string {
  return `
    <mask id="lattice">
      <rect width="64" height="64" fill="#fff"/>
      <path d="M27 28v17M37 28v17M17 36.2h10M37 36.2h10" stroke="#000" stroke-width="1.4"/>
    </mask>
    <path d="M10 25q8-2 12-10h20q4 8 12 10v1H10z" fill="${frameColor}"
      stroke="${frameColor}" stroke-width="1.5" stroke-linejoin="round"/>
    <rect x="18" y="29" width="28" height="14.5" rx="1" fill="${doorColor}" mask="url(#lattice)"/>
    <path d="M12 47h40M19 47v4.5M45 47v4.5" stroke="${frameColor}" stroke-width="3" stroke-linecap="round"/>`;
}

const COLOR_MARK = drawMark('#F6F3EC', '#F6C987');
const WHITE_MARK = drawMark('#FFF', '#FFF');
/** Keeps the mark inside the central 66/108 that no Android launcher masks. */
const ADAPTIVE_VIEW_BOX = '-20 -19 104 104';

const ICONS = [
  {
    name: 'app',
    sizePx: 1024,
    viewBox: '0 1 64 64',
    content: `<rect y="1" width="64" height="64" fill="${NAVY}"/>${COLOR_MARK}`,
  },
  {
    name: 'adaptive-foreground',
    sizePx: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    content: COLOR_MARK,
  },
  {
    name: 'adaptive-monochrome',
    sizePx: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    content: WHITE_MARK,
  },
  {
    name: 'notification',
    sizePx: 96,
    viewBox: '7 8.5 50 50',
    content: WHITE_MARK,
  },
  {
    name: 'splash',
    sizePx: 1024,
    viewBox: '0 0 64 64',
    content: `<rect width="64" height="64" rx="15" fill="${NAVY}"/>${COLOR_MARK}`,
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage();
  for (const { name, sizePx, viewBox, content } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position:fixed;inset:0">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
