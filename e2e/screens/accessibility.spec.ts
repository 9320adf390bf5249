import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, openPreview, test } from '../support';
import { runFlow } from './flow';
import { FLOWS } from './flows';
import { waitForStableLayout } from './pageTiming';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = `button, input, textarea, select, [role=button], [role=tab],
  [role=radio], [role=checkbox], [role=combobox]`;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Lists the app's visible controls that have no name or a small target. */
function findControlViolations(page: Page) {
  return page
    .locator(`:is(${CONTROL_SELECTOR}):not(.stand-in *):visible`)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls.flatMap(control => {
          const name = control.ariaLabel || control.innerText.trim();
          const { offsetWidth: width, offsetHeight: height } = control;
          return name && Math.min(width, height) >= minSize
            ? []
            : [`name="${name}" width=${width} height=${height}`];
        }),
      MIN_TARGET_SIZE,
    );
}

// axe reports nothing for text under an overlay, which would let every flow pass.
test('the audit reports text with low contrast', async ({ page }) => {
  await openPreview(page);
  await page
    .getByText('No ideas yet')
    .evaluate(heading => (heading.style.color = '#DDDDDD'));

  expect(await findAxeViolations(page)).toEqual([
    expect.stringMatching(/^color-contrast: .*No ideas yet/),
  ]);
});

for (const flow of FLOWS) {
  test(`${flow.name}: each state is accessible in both themes`, async ({
    page,
  }) => {
    async function auditState(stateName: string) {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        expect
          .soft(await findAxeViolations(page), `${stateName}, ${colorScheme}`)
          .toEqual([]);
      }
      expect.soft(await findControlViolations(page), stateName).toEqual([]);
    }

    await runFlow(page, flow, { language: 'en', onState: auditState });
  });
}
