import { getItemAt } from '@fsf/metaphysics';

import { normalizeSearchText } from '../normalize-search-text';

export interface City {
  name: string;
  /** The division and country, such as "California, United States". */
  region: string;
  zone: string;
  longitude: number;
}

export type CitySearch = (query: string) => City[];

interface IndexEntry {
  city: City;
  /** The name without spaces, so that "Ha Noi" finds Hanoi. */
  compactName: string;
  /** Every word of the name and region, each preceded by a space. */
  words: string;
}

const MAX_RESULTS = 30;

let cityIndex: IndexEntry[] | undefined;

function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/^st /, 'saint ');
}

async function loadCityIndex(): Promise<IndexEntry[]> {
  // The dynamic import keeps the list out of the first-load bundle.
  const { default: table } = await import('./cities.generated.json');
  const normalizedRegions = table.regions.map(normalizeSearchText);
  return table.names.map((name, index) => {
    const regionIndex = getItemAt(table.regionIndexes, index);
    const normalizedName = normalizeName(name);
    return {
      city: {
        name,
        region: getItemAt(table.regions, regionIndex),
        zone: getItemAt(table.zones, getItemAt(table.zoneIndexes, index)),
        longitude: getItemAt(table.longitudes, index),
      },
      compactName: normalizedName.replaceAll(' ', ''),
      words: ` ${normalizedName} ${getItemAt(normalizedRegions, regionIndex)}`,
    };
  });
}

/**
 * Cities whose name starts with `query`, then those whose name and region hold all of its words.
 * Each group is ordered by population, except that an exact name is never cut off.
 */
function searchCities(entries: readonly IndexEntry[], query: string): City[] {
  const normalizedQuery = normalizeName(query);
  if (!normalizedQuery) return [];
  const compactQuery = normalizedQuery.replaceAll(' ', '');
  const wordPrefixes = normalizedQuery.split(' ').map((word) => ` ${word}`);
  const nameMatches: City[] = [];
  const wordMatches: City[] = [];

  for (const { city, compactName, words } of entries) {
    if (compactName.startsWith(compactQuery)) {
      if (nameMatches.length < MAX_RESULTS || compactName === compactQuery) nameMatches.push(city);
    } else if (wordPrefixes.every((prefix) => words.includes(prefix))) {
      wordMatches.push(city);
    }
  }

  const remainingCount = Math.max(0, MAX_RESULTS - nameMatches.length);
  return [...nameMatches, ...wordMatches.slice(0, remainingCount)];
}

export async function loadCitySearch(): Promise<CitySearch> {
  cityIndex ??= await loadCityIndex();
  const entries = cityIndex;
  return (query) => searchCities(entries, query);
}
