import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedFile, SaveFileResult, TextFile } from '@/services/documents';
import type { Bytes } from '@/services/security';

import { hasErrorCode } from './errorCode';

const TRANSFER_DIRECTORY_NAME = 'Transfers';
/** The directory in which expo-print renders PDF files. */
const PRINT_DIRECTORY_NAME = 'Print';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Also removes any copy that an interrupted export or import left behind. */
function createEmptyTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME);
  deleteIfPresent(directory);
  directory.create();
  return directory;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

async function saveToPickedDirectory({ name, mimeType, text }: TextFile): Promise<SaveFileResult> {
  const directory = await pickDirectory();
  if (directory === null) return 'cancelled';

  // Android's document provider renames the new file if the name is taken; it never overwrites.
  const file = directory.createFile(name, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A truncated file would look like a valid backup in the file manager.
    deleteIfPresent(file);
    throw error;
  }
  return 'saved';
}

async function saveWithShareSheet({ name, text }: TextFile): Promise<SaveFileResult> {
  const file = new File(createEmptyTransferDirectory(), name);
  try {
    file.write(text);
    // Resolves when the sheet closes, whether or not the user saved the file.
    await shareAsync(file.uri);
  } finally {
    deleteIfPresent(file);
  }
  return 'shared';
}

async function readAndDeleteFile(file: File): Promise<Bytes> {
  try {
    return await file.bytes();
  } finally {
    deleteIfPresent(file);
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: providers label the same CSV or JSON file with many different types.
  const { result: file } = await File.pickFileAsync();
  if (file === null) return null;
  // An Android content URI often ends in a document id, such as msf:123, instead of a file name.
  const name = /^[^:]+\.\w+$/.test(file.name) ? file.name : 'Your file';
  const metadata = { name, byteCount: file.size };

  // Android returns the user's own document, which must never be deleted.
  if (Platform.OS === 'android') return { ...metadata, readBytes: () => file.bytes() };

  // iOS returns a temporary copy. After the move, deleteCachedFiles finds it even if it is not read.
  await file.move(createEmptyTransferDirectory());
  let bytesPromise: Promise<Bytes> | null = null;
  return { ...metadata, readBytes: () => (bytesPromise ??= readAndDeleteFile(file)) };
}

export const files: FileService = {
  // Android's share sheet may offer no target that saves a file.
  saveFile: Platform.OS === 'android' ? saveToPickedDirectory : saveWithShareSheet,
  pickFile,
  async deleteCachedFiles() {
    deleteIfPresent(new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME));
    deleteIfPresent(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  },
};
