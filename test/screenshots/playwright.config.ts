import { defineConfig } from '@playwright/test';

import endToEndConfig from '../e2e/playwright.config';

export default defineConfig(endToEndConfig, {
  globalSetup: '../e2e/support/global-setup.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 2 },
});
