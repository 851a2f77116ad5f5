import { getItemAt } from '@fsf/metaphysics';

import { normalizeSearchText } from '../normalize-search-text';
import { CITY_ALIASES } from './city-aliases';

interface City {
  name: string;
  /** The division and country, such as "California, United States". */
  region: string;
  zone: string;
  longitude: number;
}

export type CitySearch = (query: string) => City[];

interface IndexEntry {
  city: City;
  /** The name and its aliases without spaces, so that "Ha Noi" finds Hanoi. */
  compactNames: string[];
  /** Every word of the names and region, each preceded by a space. */
  words: string;
}

const MAX_RESULTS = 30;
const UMLAUT = /[äöü]/;

let cityIndex: IndexEntry[] | undefined;

function normalizeName(name: string): string {
  return normalizeSearchText(name)
    .replace(/^st /, 'saint ')
    .replace(/^ft /, 'fort ')
    .replace(/^mt /, 'mount ');
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** On a keyboard without umlauts, "München" is typed as "Munchen" or as "Muenchen". */
function listSpellings(name: string): string[] {
  return UMLAUT.test(name) ? [name, name.replace(UMLAUT, '$&e')] : [name];
}

async function loadCityIndex(): Promise<IndexEntry[]> {
  // The dynamic import keeps the list out of the first-load bundle.
  const { default: table } = await import('./cities.generated.json');
  const normalizedRegions = table.regions.map(normalizeSearchText);
  const aliasesByIndex = new Map(
    Object.entries(CITY_ALIASES).map(([name, aliases]) => [table.names.indexOf(name), aliases]),
  );
  return table.names.map((name, index) => {
    const regionIndex = getItemAt(table.regionIndexes, index);
    const names = [name, ...(aliasesByIndex.get(index) ?? [])]
      .flatMap(listSpellings)
      .map(normalizeName);
    return {
      city: {
        name,
        region: getItemAt(table.regions, regionIndex),
        zone: getItemAt(table.zones, getItemAt(table.zoneIndexes, index)),
        longitude: getItemAt(table.longitudes, index),
      },
      compactNames: names.map(removeSpaces),
      words: ` ${names.join(' ')} ${getItemAt(normalizedRegions, regionIndex)}`,
    };
  });
}

/** For a query whose last word is a region under another name, such as "Paris TX". */
function findCitiesIgnoringLastWord(entries: readonly IndexEntry[], query: string): City[] {
  const compactName = query.split(' ').slice(0, -1).join('');
  return entries
    .filter(({ compactNames }) => compactNames.includes(compactName))
    .map(({ city }) => city);
}

/**
 * Cities whose name starts with `query`, then those whose name and region hold all of its words.
 * Each group is ordered by population, except that an exact name is never cut off.
 */
function searchCities(entries: readonly IndexEntry[], query: string): City[] {
  const normalizedQuery = normalizeName(query);
  if (!normalizedQuery) return [];
  const compactQuery = removeSpaces(normalizedQuery);
  const wordPrefixes = normalizedQuery.split(' ').map((word) => ` ${word}`);
  const nameMatches: City[] = [];
  const wordMatches: City[] = [];

  for (const { city, compactNames, words } of entries) {
    if (compactNames.some((name) => name.startsWith(compactQuery))) {
      if (nameMatches.length < MAX_RESULTS || compactNames.includes(compactQuery))
        nameMatches.push(city);
    } else if (wordPrefixes.every((prefix) => words.includes(prefix))) {
      wordMatches.push(city);
    }
  }

  if (nameMatches.length + wordMatches.length === 0) {
    return findCitiesIgnoringLastWord(entries, normalizedQuery);
  }
  const remainingCount = Math.max(0, MAX_RESULTS - nameMatches.length);
  return [...nameMatches, ...wordMatches.slice(0, remainingCount)];
}

export async function loadCitySearch(): Promise<CitySearch> {
  cityIndex ??= await loadCityIndex();
  const entries = cityIndex;
  return (query) => searchCities(entries, query);
}
