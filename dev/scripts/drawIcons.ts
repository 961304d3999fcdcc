import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

// Redraws the app icon, the adaptive icon and the splash image: a sun inside a progress ring.

const BACKGROUND = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2A4736"/><stop offset=".8" stop-color="#6E9277"/></linearGradient>
  <path fill="url(#sky)" d="M0 0h1024v1024H0z"/>
  <path fill="#456A55" d="M0 790c170-90 330-50 500 0s340 20 524-70v304H0z"/>
  <path fill="#223C2E" d="M0 920c210 40 330-60 530-50s320 70 494 20v134H0z"/>`;

function renderMark(color: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale})" fill="none" stroke="${color}" stroke-width="54">
    <circle r="250" opacity=".22"/>
    <path stroke-linecap="round" d="M0-250A250 250 0 1 1-250 0"/>
    <circle r="118" fill="${color}" stroke="none"/></g>`;
}

const SUN_COLOR = '#EEF3D9';
const ICON = `${BACKGROUND}<g transform="translate(0 -60)">${renderMark(SUN_COLOR, 1)}</g>`;

const IMAGES = {
  icon: ICON,
  'adaptive-background': BACKGROUND,
  'adaptive-foreground': renderMark(SUN_COLOR, 0.78),
  'adaptive-monochrome': renderMark('#FFFFFF', 0.78),
  splash: `<clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath><g clip-path="url(#disc)">${ICON}</g>`,
};

for (const [name, content] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  writeFileSync(resolve(__dirname, `../../assets/${name}.png`), new Resvg(svg).render().asPng());
}
