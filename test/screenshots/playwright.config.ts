import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '**/*.scenes.ts',
  outputDir: '../../test-results',
  timeout: 240_000,
  projects: [
    { name: 'en', use: { language: 'en' } },
    { name: 'ja', use: { language: 'ja' } },
  ],
});
