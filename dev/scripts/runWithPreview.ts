import { execFileSync, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { chromium, type Page } from '@playwright/test';
import { launchOptions } from './chromium';

const PORT = 4818;
const BASE_URL = `http://127.0.0.1:${PORT}`;
const VITE_PATH = 'node_modules/vite/bin/vite.js';
const POLL_INTERVAL_MS = 200;

const isServerReady = () =>
  fetch(BASE_URL).then(
    response => response.ok,
    () => false,
  );

/** Builds and serves the preview, calls `callback` with a phone-sized page, then stops both. */
export async function runWithPreview(
  deviceScaleFactor: number,
  callback: (page: Page) => Promise<void>,
) {
  execFileSync(process.execPath, [VITE_PATH, 'build', 'dev', '--logLevel', 'error']);
  const browser = await chromium.launch(launchOptions);
  const server = spawn(
    process.execPath,
    [VITE_PATH, 'preview', 'dev', '--strictPort', '--port', String(PORT)],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  try {
    while (!(await isServerReady())) {
      if (server.exitCode !== null) {
        throw new Error(`vite preview on port ${PORT} exited with code ${server.exitCode}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
    const page = await browser.newPage({
      baseURL: BASE_URL,
      deviceScaleFactor,
      locale: 'en-GB',
      viewport: { width: 390, height: 844 },
    });
    await callback(page);
  } finally {
    server.kill();
    await browser.close();
  }
}
