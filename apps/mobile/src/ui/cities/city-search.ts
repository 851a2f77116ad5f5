import { getItemAt } from '@fsf/metaphysics';

import { normalizeSearchText } from '../normalize-search-text';
import table from './cities.generated.json';

export interface City {
  name: string;
  /** The division and country, such as "California, United States". */
  region: string;
  zone: string;
  longitude: number;
}

interface SearchKey {
  /** The name without spaces, so that "Ha Noi" finds Hanoi. */
  compactName: string;
  /** Every word of the name and region, each preceded by a space. */
  words: string;
}

const MAX_RESULTS = 30;

let searchKeys: SearchKey[] | undefined;

function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/^st /, 'saint ');
}

function createSearchKeys(): SearchKey[] {
  const regions = table.regions.map(normalizeSearchText);
  return table.names.map(normalizeName).map((name, index) => ({
    compactName: name.replaceAll(' ', ''),
    words: ` ${name} ${getItemAt(regions, getItemAt(table.regionIndexes, index))}`,
  }));
}

function getCity(index: number): City {
  return {
    name: getItemAt(table.names, index),
    region: getItemAt(table.regions, getItemAt(table.regionIndexes, index)),
    zone: getItemAt(table.zones, getItemAt(table.zoneIndexes, index)),
    longitude: getItemAt(table.longitudes, index),
  };
}

/**
 * Cities whose name starts with `query`, then those whose name and region hold all of its words.
 * Each group is ordered by population, except that an exact name is never cut off.
 */
export function searchCities(query: string): City[] {
  const normalizedQuery = normalizeName(query);
  if (!normalizedQuery) return [];
  const compactQuery = normalizedQuery.replaceAll(' ', '');
  const wordPrefixes = normalizedQuery.split(' ').map((word) => ` ${word}`);
  const nameMatches: number[] = [];
  const wordMatches: number[] = [];

  searchKeys ??= createSearchKeys();
  searchKeys.forEach(({ compactName, words }, index) => {
    if (compactName.startsWith(compactQuery)) {
      if (nameMatches.length < MAX_RESULTS || compactName === compactQuery) nameMatches.push(index);
    } else if (wordPrefixes.every((prefix) => words.includes(prefix))) {
      wordMatches.push(index);
    }
  });

  const remainingCount = Math.max(0, MAX_RESULTS - nameMatches.length);
  return [...nameMatches, ...wordMatches.slice(0, remainingCount)].map(getCity);
}
