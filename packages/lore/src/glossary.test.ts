import { expect, test } from 'vitest';

import { findBannedTerms } from './banned-terms';
import { GLOSSARY, GLOSSARY_TERMS } from './glossary';

test('the glossary uses no Western astrology or tarot term', () => {
  expect(findBannedTerms(JSON.stringify(GLOSSARY))).toEqual([]);
});

test('glossary titles are unique', () => {
  const titles = new Set(GLOSSARY_TERMS.map((term) => GLOSSARY[term].title));

  expect(titles.size).toBe(GLOSSARY_TERMS.length);
});
