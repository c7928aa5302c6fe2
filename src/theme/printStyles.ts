import palettes from './palettes.json';

const colors = palettes.light;

/** The style sheet of the PDF logbook, which is always light. */
export const PRINT_STYLES = `
  @page { size: letter; margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { margin: 0; color: ${colors.onSurface}; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  h1, h2, p, dl, dd { margin: 0; }
  h1 { font-size: 26pt; line-height: 1.2; }
  h2 { font-size: 13pt; }
  dl { display: flex; gap: 22pt; margin: 6pt 0; }
  dt, .overline { font-size: 7pt; font-weight: 700; letter-spacing: 0.6pt; text-transform: uppercase; }
  dd { font-size: 13pt; font-weight: 800; }
  dt, .muted, footer { color: ${colors.onSurfaceVariant}; }
  header { padding-bottom: 8pt; border-bottom: 3pt solid ${colors.primary}; }
  header .overline { color: ${colors.primary}; font-size: 9pt; }
  header dd { font-size: 18pt; }
  article { display: flex; gap: 14pt; padding: 10pt 0; border-top: 0.75pt solid ${colors.outline}; break-inside: avoid; }
  section { break-inside: avoid; }
  section:first-of-type { break-inside: auto; }
  article > div { flex: 1; }
  article.nested { margin-left: 110pt; padding: 4pt 0; gap: 8pt; }
  article.nested h2 { font-size: 10pt; }
  svg, img { flex: none; width: 96pt; height: 96pt; border-radius: 8pt; background: ${colors.primaryContainer}; object-fit: cover; }
  img { order: 1; width: 72pt; height: 72pt; }
  .nested img { width: 44pt; height: 44pt; }
  path { fill: none; stroke: ${colors.track}; stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round; }
  circle { fill: ${colors.primary}; }
  .notes { white-space: pre-wrap; }
  footer { padding-top: 10pt; font-size: 8pt; text-align: center; }
`;
