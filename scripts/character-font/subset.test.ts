import { openSync, type Font } from 'fontkit';
import { expect, test } from 'vitest';

import { SUBSET_PATH, findSourceCharacters } from './source-characters';

test('the source scan finds characters of the lore', async () => {
  expect(await findSourceCharacters()).toEqual(expect.arrayContaining(['虎', '木', '甲']));
});

test('the font subset has a glyph for every Chinese character in the source', async () => {
  const font = openSync(SUBSET_PATH) as Font;
  const covered = new Set(font.characterSet.map((codePoint) => String.fromCodePoint(codePoint)));

  const missing = (await findSourceCharacters()).filter((character) => !covered.has(character));

  expect(missing, 'run `npx tsx scripts/character-font/main.ts`').toEqual([]);
});
