import type { Locator } from '@playwright/test';
import path from 'node:path';
import type { Language } from '../../src/shared/domain/settings';
import { test as baseTest } from '../support';
import { runFlow } from './flow';
import { FLOWS } from './flows';
import { waitForStableLayout } from './pageTiming';

export interface ScreenshotOptions {
  language: Language;
  fontScale: number;
  colorSchemes: ('light' | 'dark')[];
  windowSizes: { width: number; height: number }[];
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const NAVIGATION_WINDOW_SIZE = { width: 390, height: 844 };

const test = baseTest.extend<ScreenshotOptions>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  colorSchemes: [['light'], { option: true }],
  windowSizes: [[], { option: true }],
});

for (const flow of FLOWS) {
  test(
    flow.name,
    async (
      { page, language, fontScale, colorSchemes, windowSizes },
      testInfo,
    ) => {
      async function captureState(stateName: string, element: Locator) {
        const fileName = `${flow.name.replaceAll(' ', '-')}--${stateName}.png`;
        for (const windowSize of windowSizes) {
          await page.setViewportSize(windowSize);
          await waitForStableLayout(page);
          await element.scrollIntoViewIfNeeded();
          for (const colorScheme of colorSchemes) {
            await page.emulateMedia({ colorScheme });
            await waitForStableLayout(page);
            const directoryName = `${testInfo.project.name}-${windowSize.width}-${colorScheme}`;
            await page.screenshot({
              path: path.join(OUTPUT_DIRECTORY, directoryName, fileName),
              // The file chooser is a control of the preview, not of the app.
              style: '.file-chooser { visibility: hidden }',
            });
          }
        }
        await page.setViewportSize(NAVIGATION_WINDOW_SIZE);
        await waitForStableLayout(page);
      }

      await runFlow(page, flow, { language, fontScale, onState: captureState });
    },
  );
}
