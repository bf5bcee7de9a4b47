import type { Bytes } from './security';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** `shared` means that a share sheet closed, which does not reveal whether the file was saved. */
export type SaveFileResult = 'saved' | 'shared' | 'cancelled';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Bytes>;
}

export interface FileService {
  saveFile(file: TextFile): Promise<SaveFileResult>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes every copy of an exported, imported or printed file from the app's own storage. */
  deleteCachedFiles(): Promise<void>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
}

export interface PrintingService {
  /** Opens the system print dialog, which can also save a PDF. Cancelling is not an error. */
  printHtml(html: string): Promise<void>;
}
