import { createContext, use } from 'react';

import palettes from './palettes.json';

export type PaletteName = keyof typeof palettes;
export type Palette = (typeof palettes)['light'];
export type ColorName = keyof Palette;

/** A foreground colour and the container colour on which it is legible. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', container: 'surfaceVariant' },
  primary: { foreground: 'primary', container: 'primaryContainer' },
  accent: { foreground: 'accent', container: 'accentContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; container: ColorName }>;
export type Tone = keyof typeof tones;

export const PaletteNameContext = createContext<PaletteName>('light');

export function usePaletteName(): PaletteName {
  return use(PaletteNameContext);
}

export function useColors(): Palette {
  return palettes[usePaletteName()];
}
