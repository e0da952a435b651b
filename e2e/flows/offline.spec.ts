import { expect } from '@playwright/test';

import {
  createRecord,
  deleteRecord,
  renameRecord,
  SECTION_SCENARIOS,
} from '../../test/support/sectionScenarios';
import { enterText, getControl, openPreview, pressTab, test } from '../support/preview';

function createDriver(page) {
  return {
    enterText: (label, text) => enterText(page, label, text),
    pressControl: (role, name) => getControl(page, role, name).click(),
    pressText: (text) => page.getByText(text, { exact: true }).click(),
  };
}

for (const scenario of SECTION_SCENARIOS) {
  test.describe(`${scenario.tab} while offline`, () => {
    async function reloadOnTab(page) {
      // The browser needs the connection to load the preview's own bundle again.
      await page.context().setOffline(false);
      await page.reload();
      await pressTab(page, scenario.tab);
    }

    test.beforeEach(async ({ page }) => {
      await openPreview(page);
      await page.context().setOffline(true);
      await pressTab(page, scenario.tab);
      await createRecord(createDriver(page), scenario, 'Original');
    });

    test('a created and edited record persists across a reload', async ({ page }) => {
      await renameRecord(createDriver(page), scenario, 'Original', 'Renamed');

      await reloadOnTab(page);

      await expect(page.getByText('Renamed', { exact: true })).toBeVisible();
    });

    test('a deletion persists across a reload', async ({ page }) => {
      await deleteRecord(createDriver(page), 'Original');

      await reloadOnTab(page);

      await expect(page.getByText(scenario.emptyTitle)).toBeVisible();
    });
  });
}
