import type { Locator, Page } from '@playwright/test';
import type { Language } from '../../src/shared/domain/settings';
import { createI18n } from '../../src/shared/i18n/createI18n';
import {
  expect,
  openPreview,
  setPreviewParameters,
  type PreviewParameters,
} from '../support';
import { holdTimers, releaseTimers, waitForStableLayout } from './pageTiming';

type Role = Parameters<Page['getByRole']>[0];

/** One launch of the app, which passes through several screen states. */
export interface Flow {
  name: string;
  parameters?: PreviewParameters;
  run(driver: Driver): Promise<void>;
}

interface FlowOptions {
  language: Language;
  fontScale?: number;
  /** Runs in each state of the flow, with the element that identifies the state. */
  onState(stateName: string, element: Locator): Promise<void>;
}

export type Driver = ReturnType<typeof createDriver>;

/** Matches `label` as a whole name, or as the first part of a list. */
function buildNamePattern(label: string) {
  const escapedLabel = label
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/\s/g, '\\s');
  return new RegExp(`^${escapedLabel}(,|$)`);
}

function createDriver(
  page: Page,
  deviceParameters: PreviewParameters,
  { language, onState }: FlowOptions,
) {
  const { t } = createI18n(language);
  // A sheet comes last in the document, so its controls take precedence.
  const getControl = (label: string, role: Role = 'button') =>
    page.getByRole(role, { name: buildNamePattern(label) }).last();
  const getText = (text: string) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();

  async function pressLocator(
    locator: Locator,
    position?: { x: number; y: number },
  ) {
    await locator.click({ position });
    await waitForStableLayout(page);
  }

  return {
    page,
    t,
    getControl,
    press: (label: string, role?: Role) =>
      pressLocator(getControl(label, role)),
    pressText: (text: string) => pressLocator(getText(text)),
    /** Presses the backdrop above the open sheet. */
    closeSheet: () =>
      pressLocator(getControl(t('common.close')), { x: 5, y: 5 }),
    dismissToast: () => releaseTimers(page),
    fill: (label: string, text: string, role: Role = 'textbox') =>
      getControl(label, role).fill(text),

    /** Replaces the injected fault. Without an argument, it ends the fault. */
    async setFault(fault: PreviewParameters = {}) {
      await setPreviewParameters(page, { ...deviceParameters, ...fault });
      await releaseTimers(page);
    },

    /** Declares a state, which shows `expected`: a text or an element. */
    async checkState(stateName: string, expected: string | Locator) {
      const locator =
        typeof expected === 'string' ? getText(expected) : expected;
      await expect(locator, stateName).toBeVisible();
      await waitForStableLayout(page);
      await onState(stateName, locator);
    },
  };
}

export async function runFlow(page: Page, flow: Flow, options: FlowOptions) {
  const deviceParameters = {
    insets: 'phone',
    locale: options.language,
    fontScale: String(options.fontScale ?? 1),
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await holdTimers(page);
  await openPreview(page, { ...deviceParameters, ...flow.parameters });
  await flow.run(createDriver(page, deviceParameters, options));
}
