const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().trim();
}

/** Tests whether `text` contains `query`, ignoring letter case, accents and outer spaces. */
export function matchesQuery(text: string, query: string): boolean {
  return normalizeText(text).includes(normalizeText(query));
}
