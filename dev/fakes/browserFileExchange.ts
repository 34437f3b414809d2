import type * as ViewShot from 'react-native-view-shot';

import type { FileExchange, PickedFile } from '../../src/services/fileExchange';

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && {
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    };
    input.click();
  });
}

/** Downloads instead of sharing. `beforeShare` can throw to fail a share. */
export function createBrowserFileExchange(beforeShare: () => Promise<void>): FileExchange {
  const objectUrls: string[] = [];
  return {
    pickFile,

    async shareImage(fileName, { view }) {
      await beforeShare();
      // Required here, because evaluating html2canvas would add to every launch of the preview.
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      const { captureRef } = require('react-native-view-shot') as typeof ViewShot;
      downloadFile(fileName, await captureRef(view, { format: 'png', result: 'data-uri' }));
    },

    async shareJson(fileName, json) {
      await beforeShare();
      const url = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      objectUrls.push(url);
      downloadFile(fileName, url);
    },

    async deleteExportedFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
