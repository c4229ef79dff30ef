import { readBackup } from '@/db/backup/read-backup';
import { listShops } from '@/db/repos/shops';
import { FileError } from '@/lib/errors';
import { readBackupFile, restoreWithPreRestoreBackup } from '@/services/restore';

import { createMemoryFiles } from '../../dev/fakes/memory-files';
import { BACKUP_TIMESTAMP, createBackupFile } from '../support/export-files';
import { addShop, openTestDatabase } from '../support/test-database';

let database;
let files;
let backup;
beforeEach(async () => {
  const source = await openTestDatabase();
  await addShop(source, { name: 'From the backup' });
  backup = await readBackup(await createBackupFile(source));
  database = await openTestDatabase();
  files = createMemoryFiles();
});

function restore(verifiedBackup, onProgress = jest.fn()) {
  return restoreWithPreRestoreBackup(verifiedBackup, {
    database,
    files,
    timestamp: BACKUP_TIMESTAMP,
    onProgress,
  });
}

async function restorePreRestoreBackup(onProgress) {
  await restore(await readBackupFile(await files.getPreRestoreBackup(), jest.fn()), onProgress);
}

async function listShopNames() {
  return (await listShops(database)).map((shop) => shop.name);
}

test('keeps the replaced records as the pre-restore backup', async () => {
  await addShop(database, { name: 'On the phone' });
  await restore(backup);

  await restorePreRestoreBackup();

  expect(await listShopNames()).toEqual(['On the phone']);
});

test('keeps the pre-restore backup when restoring it fails', async () => {
  await addShop(database, { name: 'On the phone' });
  await restore(backup);
  async function failAtEnd(completedFraction) {
    if (completedFraction > 0.9) throw new Error('database or disk is full');
  }
  await expect(restorePreRestoreBackup(failAtEnd)).rejects.toThrow('disk is full');

  await restorePreRestoreBackup();

  expect(await listShopNames()).toEqual(['On the phone']);
});

test('restores nothing when the pre-restore backup cannot be written', async () => {
  await addShop(database, { name: 'On the phone' });
  jest.spyOn(files, 'stagePreRestoreBackup').mockRejectedValue(new FileError('writeFailed'));

  await expect(restore(backup)).rejects.toThrow(FileError);

  expect(await listShopNames()).toEqual(['On the phone']);
});

test('makes no pre-restore backup of an empty phone', async () => {
  await restore(backup);

  expect(await files.getPreRestoreBackup()).toBeNull();
});

test('refuses an oversized file without reading it', async () => {
  const file = { name: 'video.mp4', size: 2 ** 31, readBytes: jest.fn() };

  await expect(readBackupFile(file, jest.fn())).rejects.toMatchObject({ reason: 'tooLarge' });

  expect(file.readBytes).not.toHaveBeenCalled();
});
