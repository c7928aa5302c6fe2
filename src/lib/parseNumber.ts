const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;

/** Parses a typed number: "27.5", "27,5", "27 1/2", "27½" or "1,250.50". Returns null otherwise. */
export function parseNumber(text: string): number | null {
  const normalizedText = text
    .replace(VULGAR_FRACTION, ' $&')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace('−', '-')
    .trim();

  const fraction = /^(?:(\d+)[\s-]+)?(\d+)\/(\d+)$/.exec(normalizedText);
  if (fraction) {
    const [whole = 0, numerator = 0, denominator = 0] = fraction
      .slice(1)
      .map((digits) => Number(digits ?? 0));
    // "271/2" is "27 1/2" with the space missed, and not 135.5.
    return numerator < denominator ? whole + numerator / denominator : null;
  }
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(normalizedText))
    return Number(normalizedText.replaceAll(',', ''));
  return /^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(normalizedText)
    ? Number(normalizedText.replace(',', '.'))
    : null;
}
