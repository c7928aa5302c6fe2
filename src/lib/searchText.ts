const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’ʻ`]/g;
const PUNCTUATION_AND_SPACE = /[\s!-/:-@[-^_{-~–—“”]+/;

/** Splits `text` into lower-case words without accents or punctuation. */
export function toSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(PUNCTUATION_AND_SPACE)
    .filter((word) => word !== '');
}

/** Builds the value of a `searchText` column. SQLite folds neither accents nor non-ASCII case. */
export function toSearchText(...fields: string[]): string {
  return toSearchWords(fields.join(' ')).join(' ');
}
