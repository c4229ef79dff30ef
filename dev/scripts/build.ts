import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from '@/lib/collections';

import { exportBundle, PROJECT_DIRECTORY } from './expo-cli';

const MAX_ANDROID_BYTES = 8_500_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|tests)\//;
// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportPlatform(platform: string): string[] {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  const options = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
  exportBundle(PROJECT_DIRECTORY, canCompileBytecode ? options : [...options, '--no-bytecode']);
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function assertNoDevelopmentSources(platform: string, sourceMapPaths: string[]): void {
  const sources = sourceMapPaths.flatMap(
    (file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources,
  );
  // Without this, a change in how paths are written would make the next check pass on anything.
  if (!sources.some((source) => /^\/?src\/register-app/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/register-app`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
}

for (const platform of ['ios', 'android']) {
  const files = exportPlatform(platform);
  assertNoDevelopmentSources(
    platform,
    files.filter((file) => file.endsWith('.map')),
  );
  const byteCount = sumBy(
    files.filter((file) => !file.endsWith('.map')),
    (file) => statSync(file).size,
  );
  console.log(`dist/${platform}: ${(byteCount / 1e6).toFixed(2)} MB, with no file from dev/ or tests/`);
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTES) {
    throw new Error(`The Android export has ${byteCount} bytes, more than the limit of ${MAX_ANDROID_BYTES}`);
  }
}
