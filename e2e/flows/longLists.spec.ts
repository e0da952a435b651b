import { expect } from '@playwright/test';

import { reorderRow } from '../support/gestures';
import { getControl, openPreview, pressButton, test } from '../support/preview';

const ROW_HEIGHT = 53;

test.beforeEach(({ page }) => openPreview(page, { fixture: 'longLists' }));

test('a drag on a later page moves the category by its index in the whole list', async ({
  page,
}) => {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Categories/);
  await pressButton(page, 'Next page');
  await expect(getControl(page, 'heading', 'Categories')).toBeInViewport({ ratio: 1 });
  // This row is far from the edges, where a drag scrolls the list.
  const handle = getControl(page, 'button', /^Reorder .* 40$/);
  await expect(handle).toHaveAttribute('aria-valuetext', /^44 of/);
  // The row is on both pages, and moves into view once the new page is measured.
  await expect(handle).toBeInViewport({ ratio: 1 });

  await reorderRow(handle, 2 * ROW_HEIGHT);

  await expect(handle).toHaveAttribute('aria-valuetext', /^46 of/);
});

test('the filter chips scroll to the last category', async ({ page }) => {
  await getControl(page, 'button', 'All').hover();

  await expect(async () => {
    await page.mouse.wheel(2000, 0);
    await expect(getControl(page, 'button', / 120$/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('the next page opens at its first row', async ({ page }) => {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Categories/);

  await pressButton(page, 'Next page');

  await expect(getControl(page, 'button', 'Previous page')).toBeInViewport({ ratio: 1 });
});

test('the category picker opens at the selected category', async ({ page }) => {
  await pressButton(page, / 10$/);
  await pressButton(page, 'Add reminder');

  await pressButton(page, /^Category: /);

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});
