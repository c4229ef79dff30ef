import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, type BrowserContext, type BrowserContextOptions, chromium } from 'playwright-core';

const LAUNCH_ARGUMENTS = ['--disable-gpu', '--disable-quic'];
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: LAUNCH_ARGUMENTS });
}

/**
 * Keeps its storage in `profileDirectory`. Any other context is private, and reads each database page
 * through another process, which is far slower than a file.
 */
export function launchPersistentChromium(
  profileDirectory: string,
  options: BrowserContextOptions,
): Promise<BrowserContext> {
  return chromium.launchPersistentContext(profileDirectory, {
    ...options,
    executablePath: findChromium(),
    args: LAUNCH_ARGUMENTS,
  });
}
