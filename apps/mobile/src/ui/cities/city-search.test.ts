import { expect, test } from 'vitest';

import { names, zones } from './cities.generated.json';
import { CITY_ALIASES } from './city-aliases';
import { loadCitySearch } from './city-search';

const searchCities = await loadCitySearch();

test('a city has its region, time zone and longitude', () => {
  expect(searchCities('Los Angeles')[0]).toEqual({
    name: 'Los Angeles',
    region: 'California, United States',
    zone: 'America/Los_Angeles',
    longitude: -118.24,
  });
});

test.each([
  ['  SAO   paulo ', 'São Paulo'],
  ['São Paulo', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['İZMİR', 'İzmir'],
  ['Hà Nội', 'Hanoi'],
  ["xi'an", 'Xi’an'],
  ['St. Petersburg', 'Saint Petersburg'],
  ['new york', 'New York City'],
  ['Ft. Worth', 'Fort Worth'],
  ['Cologne', 'Köln'],
  ['cologne, germany', 'Köln'],
  ['Munich', 'Munich'],
  ['Muenchen', 'Munich'],
  ['Bombay', 'Mumbai'],
  ['Peking', 'Beijing'],
  ['Sài Gòn', 'Ho Chi Minh City'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchCities(query)[0]?.name).toBe(expected);
});

test.each([
  ['London', 'Europe/London'],
  ['london, ontario', 'America/Toronto'],
  ['London, UK', 'Europe/London'],
  ['Geneva', 'Europe/Zurich'],
  ['urumqi', 'Asia/Shanghai'],
])('the first match for "%s" is in %s', (query, expected) => {
  expect(searchCities(query)[0]?.zone).toBe(expected);
});

test('a short name is found although larger cities start with it', () => {
  expect(searchCities('Bo').map(({ name }) => name)).toContain('Bo');
});

test.each(['', '   ', '.*', '🏮', 'qqqq'])('"%s" finds nothing', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('an alias belongs to one of several places that share a name', () => {
  expect(searchCities('Firenze').map(({ region }) => region)).toEqual(['Tuscany, Italy']);
});

test('every alias belongs to a place in the list', () => {
  expect(Object.keys(CITY_ALIASES).filter((name) => !names.includes(name))).toEqual([]);
});

test('Intl accepts every zone in the list', () => {
  expect(() => zones.map((timeZone) => new Intl.DateTimeFormat('en', { timeZone }))).not.toThrow();
});
