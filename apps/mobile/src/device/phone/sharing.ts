import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../device';

const PRINT_OPTIONS = {
  // iOS takes its margins from here instead of CSS `@page`. 45 points is 16 mm.
  margins: { top: 45, right: 45, bottom: 45, left: 45 },
  // Android's WebView would otherwise apply the system text size.
  textZoom: 100,
};

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/**
 * On Android the receiving app may read the file after `shareAsync` resolves, so each file is
 * deleted when the next one is shared.
 */
function prepareSharedFile(fileName: string): File {
  deleteSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  return new File(directory, fileName.replace(/[/\\:*?"<>|#%]/g, '-'));
}

export const sharing: Sharing = {
  deleteSharedFiles,

  async shareTextFile({ fileName, mimeType, text }) {
    const file = prepareSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async saveDownload({ body }, fileName) {
    if (!body) throw new Error('saveDownload requires a response with a body');
    const file = prepareSharedFile(fileName);
    // iOS opens only an existing file for writing.
    file.create();
    await body.pipeTo(file.writableStream());
    return file.uri;
  },

  shareDownload: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async shareViewImage(view, fileName) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const file = prepareSharedFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
