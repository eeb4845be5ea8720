const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Folds case, accents and compatibility forms ("Å" to "a", "m²" to "m2") and collapses spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
