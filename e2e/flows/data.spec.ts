import { expect } from '@playwright/test';

import { FORMAT_1_PATH } from '../../test/fixtures/exportFixture';
import { chooseFile, exportFile } from '../support/files';
import { enterText, getControl, openPreview, pressButton, test } from '../support/preview';

test('restores an export after all data is deleted', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all data');
  const download = await exportFile(page, /^Export a copy first/);
  await pressButton(page, 'Delete all');
  await expect(page.getByText('No file made yet').first()).toBeVisible();

  await pressButton(page, 'Restore from a file');
  await chooseFile(page, await download.path());
  await pressButton(page, 'Restore');

  await expect(getControl(page, 'button', /^Clean gutters/)).toBeVisible();
});

test('keeps data restored from the recovery screen after a reload', async ({ page }) => {
  await openPreview(page);
  await page.evaluate(() => localStorage.setItem('reminders', '[{"title":"Clean gutt'));
  await page.reload();
  await pressButton(page, /^Restore from a file/);
  await chooseFile(page, FORMAT_1_PATH);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Replace');

  await page.reload();

  await expect(getControl(page, 'button', /^Dentist check-up/)).toBeVisible();
});

test.describe('a keystroke in a scrolled search', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { fixture: 'sample' });
    await pressButton(page, 'Search');
    await enterText(page, 'Search', 'a');
    await getControl(page, 'button', /^Clean gutters/).hover();
    await page.mouse.wheel(0, 2000);
    await expect(getControl(page, 'heading', 'Musts')).toBeInViewport();

    await enterText(page, 'Search', 'e');
  });

  test('resets the scroll position', async ({ page }) => {
    await expect(getControl(page, 'heading', 'People')).toBeInViewport();
  });

  test('keeps the search field focused', async ({ page }) => {
    await expect(getControl(page, 'textbox', 'Search')).toBeFocused();
  });
});

test('shows the results of the whole query after fast typing', async ({ page }) => {
  await openPreview(page, { fixture: 'large' });
  await pressButton(page, 'Search');

  await getControl(page, 'textbox', 'Search').pressSequentially('water the ferns');

  await expect(page.getByRole('button', { name: / · / })).toHaveText([/Water the ferns/]);
});
