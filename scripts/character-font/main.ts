/**
 * Subsets Noto Serif SC (14.8 MB) to the digits and the Chinese characters that the app displays.
 * Run `npm run generate:font` after adding a character to the source.
 */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

import { SUBSET_PATH, findSourceCharacters } from './source-characters';

const require = createRequire(import.meta.url);
const fontPath =
  require.resolve('@expo-google-fonts/noto-serif-sc/500Medium/NotoSerifSC_500Medium.ttf');
const licensePath = require.resolve('@expo-google-fonts/noto-serif-sc/LICENSE_FONT');

const characters = await findSourceCharacters();
const subset = await subsetFont(await readFile(fontPath), `0123456789${characters.join('')}`, {
  targetFormat: 'truetype',
});
await writeFile(SUBSET_PATH, subset);
await copyFile(licensePath, SUBSET_PATH.replace(/\.ttf$/, '-license.txt'));
console.log(`Wrote ${characters.length} characters (${subset.length} bytes) to ${SUBSET_PATH}`);
