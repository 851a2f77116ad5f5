import { normalizeSearchText } from './normalize-search-text';

export function matchesQuery(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
