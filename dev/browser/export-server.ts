import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { exportBundle, PROJECT_DIRECTORY } from '../scripts/expo-cli';
import type { PreviewServer } from './preview-server';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Any path that is not a file is a route of the app. */
function resolveFilePath(url: string): string {
  const filePath = path.join(EXPORT_DIRECTORY, new URL(url, 'http://localhost').pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}

/** Serves an optimized export of the dev entry, which loads far faster than the bundler's output. */
export async function startExportServer(): Promise<PreviewServer> {
  exportBundle(DEV_DIRECTORY, ['--platform', 'web']);
  const server = createServer((request, response) => {
    const filePath = resolveFilePath(request.url ?? '/');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'max-age=3600' });
    response.end(readFileSync(filePath));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}
