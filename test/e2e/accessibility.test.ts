import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

import { COLOR_SCHEMES, loadScreenStates } from '../screenshots/screenStates';
import { setColorScheme } from './support/pageActions';
import { startPreviewHarness } from './support/startPreviewHarness';

// setUpPreview closes every page after each test, which concurrent tests cannot allow.
const harnessPromise = startPreviewHarness();
afterAll(async () => (await harnessPromise).stop());

/** One line for each element with a serious or critical finding. */
async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    // A phone scrolls by touch; this rule asks for keyboard focus on each scroll view.
    .disableRules(['scrollable-region-focusable'])
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

describe('accessibility', () => {
  it.concurrent.each(loadScreenStates())(
    '$name has no serious finding or console problem',
    async (state) => {
      const { page, problems, close } = await (await harnessPromise).openPreview(state);
      await state.prepare?.(page);

      const findings: Record<string, string[]> = {};
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        findings[colorScheme] = await findSeriousViolations(page);
      }
      await close();

      expect({ ...findings, problems }).toEqual({ light: [], dark: [], problems: [] });
    },
  );
});
