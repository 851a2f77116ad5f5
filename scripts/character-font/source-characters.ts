import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const SOURCE_DIRECTORIES = ['apps/mobile/src', 'packages/lore/src'];
const SOURCE_FILE_PATTERN = /(?<!\.test)\.tsx?$/;

export const SUBSET_PATH = path.join(
  ROOT_DIRECTORY,
  'apps/mobile/assets/generated/noto-serif-sc-subset.ttf',
);

async function readSourceFiles(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory, { recursive: true });
  return Promise.all(
    fileNames
      .filter((fileName) => SOURCE_FILE_PATTERN.test(fileName))
      .map((fileName) => readFile(path.join(directory, fileName), 'utf8')),
  );
}

/** Returns each Chinese character in the source of the app and its lore, in code point order. */
export async function findSourceCharacters(): Promise<string[]> {
  const sources = await Promise.all(
    SOURCE_DIRECTORIES.map((directory) => readSourceFiles(path.join(ROOT_DIRECTORY, directory))),
  );
  const sourceText = sources.flat().join('');
  return [...new Set(sourceText.match(/\p{Script=Han}/gu))].sort();
}
