import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

/** Returns a path in a new directory, which is removed when the test file ends. */
export function createTemporaryPath(fileName = 'tallyshelf.db') {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallyshelf-'));
  directories.push(directory);
  return path.join(directory, fileName);
}
