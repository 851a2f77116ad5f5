import type { Sharing } from '../device';

// Safari reads the object URL after `click` returns, so it cannot be revoked immediately.
const REVOKE_DELAY_MS = 60_000;

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

function downloadObjectUrl(url: string, fileName: string): Promise<void> {
  downloadUrl(url, fileName);
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
  return Promise.resolve();
}

export const sharing: Sharing = {
  shareTextFile: ({ fileName, mimeType, text }) =>
    downloadObjectUrl(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),

  saveDownload: async (response) => URL.createObjectURL(await response.blob()),

  shareDownload: ({ uri, fileName }) => downloadObjectUrl(uri, fileName),

  async shareViewImage(view, fileName) {
    // The web implementation includes html2canvas, which is too large for the entry chunk.
    const { captureRef } = await import('react-native-view-shot');
    downloadUrl(await captureRef(view, { format: 'png', result: 'data-uri' }), fileName);
  },

  /** Opens the print dialog, which offers "Save as PDF" and names the file after the title. */
  async sharePdf(html, fileName) {
    const frame = document.createElement('iframe');
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });

    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error('The print frame was detached before it loaded');
    frameWindow.document.title = fileName.replace(/\.pdf$/, '');
    frameWindow.addEventListener('afterprint', () => frame.remove());
    frameWindow.print();
  },
};
