import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { readBackup } from '@/db/backup/read-backup';
import { restoreBackup } from '@/db/backup/restore-backup';
import { writeBackup } from '@/db/backup/write-backup';
import { SCHEMA_VERSION } from '@/db/migrations';
import { updateSettings } from '@/db/repos/settings';
import { RECORD_TABLES } from '@/db/tables';
import { formatManifest, parseManifest, updateChecksum } from '@/lib/backup/manifest';
import { collectBytes } from '@/lib/files';

import { addStockedShelf, openTestDatabase } from './test-database';

export const BACKUP_SHOP_NAMES = ['Backup 1', 'Backup 2', 'Backup 3'];
export const BACKUP_TIMESTAMP = '2027-01-20T08:30:00.000Z';

/** Returns the rows of a CSV file as objects keyed by header. */
export function parseCsv(bytes) {
  return Papa.parse(strFromU8(bytes), { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

export function createBackupFile(database) {
  return collectBytes((write) => writeBackup(database, { timestamp: BACKUP_TIMESTAMP, write }));
}

/** Returns a backup of BACKUP_SHOP_NAMES, each with stock, in yen. */
export async function createThreeShopBackup() {
  const database = await openTestDatabase();
  await updateSettings(database, { currencySymbol: '¥', currencyDecimals: 0 });
  for (const name of BACKUP_SHOP_NAMES) await addStockedShelf(database, { shop: { name } });
  return createBackupFile(database);
}

export async function restoreBackupFile(database, bytes) {
  await restoreBackup(database, await readBackup(bytes));
}

/** Zips the archive again after `editEntries` has changed its entries, which are keyed by name. */
export function editArchive(bytes, editEntries) {
  const entries = unzipSync(bytes);
  editEntries(entries);
  return zipSync(entries);
}

/** Changes the text of one file and leaves the manifest's checksums as they were. */
export function editArchiveText(bytes, fileName, editText) {
  return editArchive(bytes, (entries) => {
    entries[fileName] = strToU8(editText(strFromU8(entries[fileName])));
  });
}

/** Changes the text of a table that has one file, and updates the checksums to match. */
export function editTableWithChecksums(bytes, table, editText) {
  return editArchive(editArchiveText(bytes, `${table}.csv`, editText), (entries) => {
    const manifest = parseManifest(strFromU8(entries['manifest.csv']), SCHEMA_VERSION, RECORD_TABLES);
    manifest.tables[table].crc32 = updateChecksum(0, entries[`${table}.csv`]);
    entries['manifest.csv'] = strToU8(formatManifest(manifest));
  });
}
