import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';

/** File contents by URI. */
const mockContents = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return this.findUris().length > 0;
    }
    findUris() {
      return [...mockContents.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    delete() {
      this.findUris().forEach((uri) => mockContents.delete(uri));
    }
  }

  class MockFile extends Entry {
    static pickFileAsync = jest.fn();
    get size() {
      return mockContents.get(this.uri).length;
    }
    write(text: string) {
      mockContents.set(this.uri, text);
    }
    async bytes() {
      return Uint8Array.from(mockContents.get(this.uri), (character) => character.charCodeAt(0));
    }
    async move(directory: Entry) {
      const text = mockContents.get(this.uri);
      this.delete();
      this.uri = `${directory.uri}/${this.name}`;
      this.write(text);
    }
  }

  class MockDirectory extends Entry {
    static pickDirectoryAsync = jest.fn();
    create() {}
    createFile(name: string) {
      mockContents.set(`${this.uri}/${name}`, '');
      return new MockFile(this, name);
    }
  }

  return { File: MockFile, Directory: MockDirectory, Paths: { cache: 'cache' } };
});

const BACKUP_FILE = { name: 'backup.json', mimeType: 'application/json', text: '{}' };

function stubPickedFile(uri: string): void {
  mockContents.set(uri, 'AB');
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result: new File(uri), canceled: false });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockContents.clear();
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory('documents'));
});

it('returns null when the file picker is cancelled', async () => {
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result: null, canceled: true });

  await expect(files.pickFile()).resolves.toBeNull();
});

it('reports the name and size of a picked file', async () => {
  stubPickedFile('inbox/supplies.csv');

  await expect(files.pickFile()).resolves.toMatchObject({ name: 'supplies.csv', byteCount: 2 });
});

it('reads a picked file more than once', async () => {
  stubPickedFile('inbox/supplies.csv');
  const pickedFile = await files.pickFile();
  await pickedFile.readBytes();

  await expect(pickedFile.readBytes()).resolves.toEqual(Uint8Array.of(65, 66));
});

it('deletes only exported, imported and printed files from the cache', async () => {
  mockContents.set('cache/Transfers/backup.json', '{}');
  mockContents.set('cache/Print/plan.pdf', 'PDF');
  mockContents.set('cache/font.ttf', 'font');

  await files.deleteCachedFiles();

  expect([...mockContents.keys()]).toEqual(['cache/font.ttf']);
});

if (Platform.OS === 'android') {
  it('saves into the picked directory', async () => {
    await expect(files.saveFile(BACKUP_FILE)).resolves.toBe('saved');

    expect([...mockContents]).toEqual([['documents/backup.json', '{}']]);
  });

  it('reports a cancelled directory picker', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    await expect(files.saveFile(BACKUP_FILE)).resolves.toBe('cancelled');
  });

  it('rejects when the directory picker fails', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No provider'));

    await expect(files.saveFile(BACKUP_FILE)).rejects.toThrow('No provider');
  });

  it('leaves no partial file after a failed write', async () => {
    const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(files.saveFile(BACKUP_FILE)).rejects.toThrow('ENOSPC');

    writeSpy.mockRestore();
    expect(mockContents.size).toBe(0);
  });

  it("keeps the user's document after reading it", async () => {
    stubPickedFile('documents/supplies.csv');
    const pickedFile = await files.pickFile();

    await pickedFile.readBytes();

    expect([...mockContents.keys()]).toEqual(['documents/supplies.csv']);
  });
}

if (Platform.OS === 'ios') {
  it('passes the written file to the share sheet', async () => {
    let sharedText: string | undefined;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedText = mockContents.get(uri);
    });

    await expect(files.saveFile(BACKUP_FILE)).resolves.toBe('shared');

    expect(sharedText).toBe('{}');
  });

  it('deletes the cached copy after the share sheet closes', async () => {
    await files.saveFile(BACKUP_FILE);

    expect(mockContents.size).toBe(0);
  });

  it('deletes the cached copy when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No view controller'));

    await expect(files.saveFile(BACKUP_FILE)).rejects.toThrow('No view controller');

    expect(mockContents.size).toBe(0);
  });

  it('deletes the copy of a picked file after reading it', async () => {
    stubPickedFile('inbox/supplies.csv');
    const pickedFile = await files.pickFile();

    await pickedFile.readBytes();

    expect(mockContents.size).toBe(0);
  });

  it('includes the copy of an unread picked file in deleteCachedFiles', async () => {
    stubPickedFile('inbox/supplies.csv');
    await files.pickFile();

    await files.deleteCachedFiles();

    expect(mockContents.size).toBe(0);
  });
}
