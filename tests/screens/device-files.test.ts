import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { createFileService } from '@/services/files';
import { createSqliteService } from '@/services/sqlite';

// The platform presets back expo-file-system with Expo's own in-memory file system.
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const files = createFileService();

function createContent(...chunks) {
  return async (write) => chunks.forEach((chunk) => write(chunk));
}

function shareChunks(...chunks) {
  return files.shareFile({ name: 'Shops.csv', mimeType: 'text/csv', writeContent: createContent(...chunks) });
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

async function savePreRestoreBackup(...bytes) {
  await files.stagePreRestoreBackup(createContent(Uint8Array.of(...bytes)));
  await files.commitPreRestoreBackup();
}

async function readPreRestoreBackup() {
  const file = await files.getPreRestoreBackup();
  return file && [...(await file.readBytes())];
}

beforeEach(async () => {
  await files.deleteAllFiles();
  isAvailableAsync.mockResolvedValue(true);
  shareAsync.mockResolvedValue(undefined);
});

test('shares the chunks in order, with text as UTF-8', async () => {
  await shareChunks('\uFEFFก', Uint8Array.of(13, 10));

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xe0, 0xb8, 0x81, 13, 10]);
});

test('replaces an earlier file of the same name', async () => {
  await shareChunks('first');
  await shareChunks('second');

  expect(await getSharedFile().text()).toBe('second');
});

test('reports that sharing is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await expect(shareChunks('text')).rejects.toMatchObject({ reason: 'sharingUnavailable' });
});

test('reports that the share sheet failed', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(shareChunks('text')).rejects.toMatchObject({ reason: 'sharingFailed' });
});

test('returns the original name and the size of a picked file', async () => {
  new Directory(Paths.cache, 'DocumentPicker').create();
  const copy = new File(Paths.cache, 'DocumentPicker', '5f1c.csv');
  copy.write('a,b');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'January.csv' }] });

  expect(await files.pickFile()).toMatchObject({ name: 'January.csv', size: 3 });
});

test('returns null when picking is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('keeps the pre-restore backup while the next one is only staged', async () => {
  await savePreRestoreBackup(1);

  await files.stagePreRestoreBackup(createContent(Uint8Array.of(2)));

  expect(await readPreRestoreBackup()).toEqual([1]);
});

test('replaces the pre-restore backup on commit', async () => {
  await savePreRestoreBackup(1);
  await savePreRestoreBackup(2);

  expect(await readPreRestoreBackup()).toEqual([2]);
});

test('deletes shared files from the cache and keeps the pre-restore backup', async () => {
  await shareChunks('text');
  await savePreRestoreBackup(1);

  await files.deleteCachedFiles();

  expect(getSharedFile().exists).toBe(false);
  expect(await readPreRestoreBackup()).toEqual([1]);
});

test('deletes the pre-restore backup with all files', async () => {
  await savePreRestoreBackup(1);

  await files.deleteAllFiles();

  expect(await readPreRestoreBackup()).toBeNull();
});

describe('replacing the database', () => {
  const getDatabaseFile = (name) => new File(Paths.document, 'SQLite', name);
  const replaceDatabase = (populate) => createSqliteService().replaceDatabase(populate);
  const writeReplacement = async () => getDatabaseFile('replacement.db').write('new');

  beforeEach(() => {
    new Directory(Paths.document, 'SQLite').create({ idempotent: true });
    getDatabaseFile('tallyshelf.db').write('old');
    getDatabaseFile('tallyshelf.db-wal').write('old log');
  });

  test('installs the new file without the old log', async () => {
    await replaceDatabase(writeReplacement);

    expect(await getDatabaseFile('tallyshelf.db').text()).toBe('new');
    expect(getDatabaseFile('tallyshelf.db-wal').exists).toBe(false);
  });

  test('sets the old file aside with its log', async () => {
    await replaceDatabase(writeReplacement);

    const [directory] = new Directory(Paths.document, 'recovery').list();
    expect(
      directory
        .list()
        .map((file) => file.textSync())
        .sort(),
    ).toEqual(['old', 'old log']);
  });

  test('leaves the old file in place when the new one cannot be built', async () => {
    await expect(replaceDatabase(() => Promise.reject(new Error('disk is full')))).rejects.toThrow(
      'disk is full',
    );

    expect(await getDatabaseFile('tallyshelf.db').text()).toBe('old');
  });
});
