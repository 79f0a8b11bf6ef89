import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { CaptureOptions } from './e2e/support/screenshots';

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const SCENARIOS = { testDir: 'e2e/screenshots', testMatch: '*.ts' };

export default defineConfig<CaptureOptions>({
  globalSetup: './e2e/support/buildPreview.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', ...SCENARIOS, use: { savesImages: true } },
    { name: 'accessibility', ...SCENARIOS },
  ],
});
