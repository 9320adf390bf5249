import { defineConfig } from '@playwright/test';
import type { ScreenshotOptions } from './e2e/screens/screenshots';
import baseConfig from './playwright.config';

const SMALL_PHONE = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };
const TABLET = { width: 820, height: 1180 };

const ALL_LAYOUTS: Partial<ScreenshotOptions> = {
  colorSchemes: ['light', 'dark'],
  windowSizes: [SMALL_PHONE, PHONE],
};

/** The flows of the main screens, for the variants that are only sampled. */
const SAMPLE_FLOW_PATTERN =
  /(ideas list|sketch detail|projects list|project detail|task form|shift dates|gantt|settings|backup)$/;

// For a subset: npm run screenshots -- --project de --grep gantt
export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testMatch: 'screens/screenshots.ts',
  timeout: 300_000,
  use: { ...baseConfig.use, actionTimeout: 30_000, windowSizes: [SMALL_PHONE] },
  projects: [
    { name: 'en', use: ALL_LAYOUTS },
    { name: 'de', use: { ...ALL_LAYOUTS, language: 'de' } },
    { name: 'large-text', use: { language: 'de', fontScale: 2 } },
    { name: 'fr', use: { language: 'fr' }, grep: SAMPLE_FLOW_PATTERN },
    { name: 'es', use: { language: 'es' }, grep: SAMPLE_FLOW_PATTERN },
    {
      name: 'wide',
      use: { windowSizes: [LANDSCAPE_PHONE, TABLET] },
      grep: SAMPLE_FLOW_PATTERN,
    },
  ],
});
