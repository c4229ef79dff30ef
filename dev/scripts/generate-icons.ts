import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

interface IconSpecification {
  fileName: string;
  sizePx: number;
  /** The mark's width as a percentage of the image's. Zero leaves the mark out. */
  markPercent: number;
  /** The background's corner radius as a percentage of the width. Null leaves the background out. */
  cornerPercent: number | null;
  strokeColor?: string;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');
const AMBER = '#FBBF24';

// Android masks an adaptive icon to as little as a circle of 61% of its width, hence the smaller mark.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, markPercent: 62, cornerPercent: 0 },
  { fileName: 'android-icon-background.png', sizePx: 512, markPercent: 0, cornerPercent: 0 },
  { fileName: 'android-icon-foreground.png', sizePx: 512, markPercent: 42, cornerPercent: null },
  {
    fileName: 'android-icon-monochrome.png',
    sizePx: 512,
    markPercent: 42,
    cornerPercent: null,
    strokeColor: '#FFFFFF',
  },
  { fileName: 'splash-mark.png', sizePx: 512, markPercent: 62, cornerPercent: 23 },
  { fileName: 'favicon.png', sizePx: 48, markPercent: 72, cornerPercent: 23 },
];

function composeSvg(markSvg: string, icon: IconSpecification): string {
  const { markPercent, cornerPercent, strokeColor = AMBER } = icon;
  const margin = (100 - markPercent) / 2;
  const background = `<rect width="100" height="100" rx="${cornerPercent}" fill="url(#teal)" />`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <linearGradient id="teal" x2="1" y2="1">
      <stop stop-color="#14958A" /><stop offset="1" stop-color="#0B4F4F" />
    </linearGradient>
    ${cornerPercent === null ? '' : background}
    <g color="${strokeColor}" transform="translate(${margin} ${margin}) scale(${markPercent / 100})">${markSvg}</g>
  </svg>`;
}

const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
for (const icon of ICONS) {
  const renderer = new Resvg(composeSvg(markSvg, icon), { fitTo: { mode: 'width', value: icon.sizePx } });
  writeFileSync(path.join(ASSETS_DIRECTORY, 'images', icon.fileName), renderer.render().asPng());
}
