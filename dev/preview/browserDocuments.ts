import type { PickedFile, TextFile } from '@/services/documents';

import {
  createFakeFiles,
  createFakePrinting,
  type FakeFiles,
  type FakePrinting,
} from '../fakes/documents';

const PRINT_FRAME_ID = 'print-frame';

function downloadFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function openFileChooser(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

function openPrintDialog(html: string): Promise<void> {
  return new Promise((resolve) => {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** The fake, extended to download each saved file and to pick with the browser's file chooser. */
export function createBrowserFiles(): FakeFiles {
  const files = createFakeFiles();
  const { saveFile: recordSave, pickFile: takeNextPickedFile } = files;
  files.saveFile = async (file) => {
    const result = await recordSave(file);
    if (result !== 'cancelled') downloadFile(file);
    return result;
  };
  files.pickFile = async () => (await takeNextPickedFile()) ?? openFileChooser();
  return files;
}

/** The fake, extended to open the browser's print dialog. */
export function createBrowserPrinting(): FakePrinting {
  const printing = createFakePrinting();
  return {
    ...printing,
    async printHtml(html) {
      await printing.printHtml(html);
      await openPrintDialog(html);
    },
  };
}
