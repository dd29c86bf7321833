// Draws the sample crew's portraits. Run after changing the drawing: node dev/sample/portraits/draw.js <path to Chromium>
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

// Sky, skin, hair and shirt.
const PALETTES = [
  ['#3E6C8F', '#C68B62', '#241B17', '#16263B'],
  ['#4F7A78', '#E8B796', '#8A8F96', '#C9D3DE'],
  ['#6B6F94', '#DDA67F', '#4A2C1D', '#16263B'],
  ['#8A7355', '#F0C4A4', '#B5762F', '#2B6CA8'],
  ['#5B7FA6', '#8A5A3C', '#17130F', '#C9D3DE'],
  ['#56705A', '#EDBE9C', '#D2AE62', '#16263B'],
];

// The hair behind the head, and the fringe.
const HAIR = {
  F: ['M26 80V44a24 26 0 0 1 48 0v36z', 'M31 47q-2-26 19-26t19 26q-12-4-18-16-6 12-20 16z'],
  M: ['M31 46V38a19 18 0 0 1 38 0v8z', 'M31 45q-3-25 19-25t19 25l-4-11q-16 3-29-1z'],
};

const portrait = ([sky, skin, hair, shirt], [behind, fringe]) => `
  <svg viewBox="0 0 100 100" style="background:${sky}">
    <path d="${behind}" fill="${hair}"/>
    <path d="M12 100q2-24 38-26 36 2 38 26z" fill="${shirt}"/>
    <path d="M43 62h14v13l-7 8-7-8z" fill="${skin}" style="filter:brightness(.88)"/>
    <ellipse cx="50" cy="47" rx="17.5" ry="21" fill="${skin}"/>
    <path d="${fringe}" fill="${hair}"/>
    <g fill="#241B17"><circle cx="43" cy="48" r="1.7"/><circle cx="57" cy="48" r="1.7"/></g>
    <path d="M44.5 57q5.5 4.5 11 0" fill="none" stroke="#6B3328" stroke-width="1.5" stroke-linecap="round"/>
  </svg>`;

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 160, height: 160 } });
for (const [gender, hair] of Object.entries(HAIR)) {
  for (const [index, palette] of PALETTES.entries()) {
    await page.setContent(`<body style="margin:0;display:grid">${portrait(palette, hair)}</body>`);
    await page.screenshot({ path: fileURLToPath(new URL(`${gender}${index}.jpg`, import.meta.url)) });
  }
}
await browser.close();
