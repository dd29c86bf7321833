// Draws the icons and the splash mark: a bow under a crescent moon.
// Run after changing the drawing: node scripts/draw-icons.js <path to Chromium>
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';

const MARK = `
  <path d="M53 23a9.5 9.5 0 1 0 6.5 13.5A8 8 0 0 1 53 23z" fill="#E0A94A"/>
  <path d="M49 45 31 52.5l7 15.5h11z" fill="#62A8E8"/>
  <path d="M51 45l18 7.5L62 68H51z" fill="#2B6CA8"/>
  <path d="M32 73q4.5-3 9 0t9 0 9 0 9 0" fill="none" stroke="#D9E1EA" stroke-width="2.4" stroke-linecap="round"/>`;
const svg = (viewBox, body) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>\n`;
const icon = svg('11 10 78 78', `<rect width="100" height="100" fill="#0A0F16"/>${MARK}`);

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [path, drawing, size] of [
  ['assets/icon.png', icon, 1024],
  ['assets/mark.png', svg('0 0 100 100', MARK), 1024],
  ['public/icon-512.png', icon, 512],
  ['public/icon-192.png', icon, 192],
]) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;display:grid">${drawing}</body>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
await writeFile('public/icon.svg', icon);
