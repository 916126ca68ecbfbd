import { defineConfig } from '@playwright/test';
import { launchOptions } from '../../dev/scripts/chromium';

const PORT = 4817;

export const previewConfig = (testDir, serve, dataFolder = '') =>
  defineConfig({
    testDir,
    testMatch: '*.spec.ts',
    outputDir: '../../test-results',
    fullyParallel: true,
    forbidOnly: !!process.env.CI,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL: `http://127.0.0.1:${PORT}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      actionTimeout: 30_000,
      launchOptions,
    },
    webServer: {
      command: `${serve} --port ${PORT} --strictPort`,
      cwd: '../..',
      env: { VEREDA_DATA: dataFolder },
      url: `http://127.0.0.1:${PORT}`,
      timeout: 300_000,
    },
  });

export default previewConfig(__dirname, 'npm run preview --');
