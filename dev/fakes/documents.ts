import type {
  FileService,
  PickedFile,
  PrintingService,
  SaveFileResult,
  SharingService,
  TextFile,
} from '@/services/documents';
import type { Bytes } from '@/services/security';

export interface FakeFiles extends FileService {
  /** Every save that was not cancelled. */
  savedFiles: TextFile[];
  /** Applies to one save; later saves return `saved`. */
  nextSaveResult: SaveFileResult;
  /** Applies to one pick; null cancels it. */
  nextPickedFile: PickedFile | null;
  cacheDeletionCount: number;
}

/** A value for `nextPickedFile`. String content is encoded as UTF-8. */
export function buildPickedFile(name: string, content: string | Bytes): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.byteLength, readBytes: async () => new Uint8Array(bytes) };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    savedFiles: [],
    nextSaveResult: 'saved',
    nextPickedFile: null,
    cacheDeletionCount: 0,
    async saveFile(file) {
      const result = files.nextSaveResult;
      files.nextSaveResult = 'saved';
      if (result !== 'cancelled') files.savedFiles.push(file);
      return result;
    },
    async pickFile() {
      const file = files.nextPickedFile;
      files.nextPickedFile = null;
      return file;
    },
    async deleteCachedFiles() {
      files.cacheDeletionCount += 1;
    },
  };
  return files;
}

export interface FakeSharing extends SharingService {
  sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
  };
  return sharing;
}

export interface FakePrinting extends PrintingService {
  printedDocuments: string[];
}

export function createFakePrinting(): FakePrinting {
  const printing: FakePrinting = {
    printedDocuments: [],
    async printHtml(html) {
      printing.printedDocuments.push(html);
    },
  };
  return printing;
}
