/** Renders the app icons and the splash image from the brand mark. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { brandMark } from '../src/theme/brandMark';
import palettes from '../src/theme/palettes.json';

const OUTPUT_DIRECTORY = 'assets/icons';
const colors = palettes.light;

interface IconOptions {
  sizePx: number;
  /** The mark's size as a fraction of the image. Android masks the outer third of adaptive icons. */
  markScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

function drawIcon({ markScale, hasBackground, isMonochrome }: IconOptions): string {
  const { size, wakePath, wakeWidth, boatPath } = brandMark;
  const margin = (size * (1 - markScale)) / 2;
  const wakeColor = isMonochrome ? colors.onHero : colors.fishingBand;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    <linearGradient id="sea" x2="0.4" y2="1">
      <stop stop-color="${colors.heroStart}"/><stop offset="1" stop-color="${colors.heroEnd}"/>
    </linearGradient>
    ${hasBackground ? `<rect width="${size}" height="${size}" fill="url(#sea)"/>` : ''}
    <g transform="translate(${margin} ${margin}) scale(${markScale})" stroke-linecap="round" stroke-linejoin="round">
      <path d="${wakePath}" fill="none" stroke="${wakeColor}" stroke-width="${wakeWidth}"/>
      <path d="${boatPath}" fill="${colors.onHero}" stroke="${colors.onHero}" stroke-width="2"/>
    </g>
  </svg>`;
}

function writeIcon(name: string, options: IconOptions): void {
  const renderer = new Resvg(drawIcon(options), {
    fitTo: { mode: 'width', value: options.sizePx },
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, renderer.render().asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeIcon('icon', { sizePx: 1024, markScale: 0.8, hasBackground: true });
writeIcon('adaptive-foreground', { sizePx: 1024, markScale: 0.52 });
writeIcon('adaptive-monochrome', { sizePx: 1024, markScale: 0.52, isMonochrome: true });
writeIcon('notification', { sizePx: 96, markScale: 1, isMonochrome: true });
writeIcon('splash', { sizePx: 800, markScale: 0.75 });
