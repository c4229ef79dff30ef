import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from '../scripts/expo-cli';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 300;

export interface PreviewServer {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

async function isServing(url: string): Promise<boolean> {
  const response = await fetch(`${url}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the dev entry's bundler, unless PREVIEW_URL names one that is running. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const stop = () => void child.kill();
  process.once('exit', stop);

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServing(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      stop();
      throw new Error(`The preview server did not start on port ${port} within ${START_TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
