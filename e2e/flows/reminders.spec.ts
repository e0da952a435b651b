import { expect } from '@playwright/test';

import { SWIPE_DISTANCE, swipeRow } from '../support/gestures';
import { enterText, getControl, openPreview, pressButton, test } from '../support/preview';

test('a completed reminder and its note persist across a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Add reminder');
  await enterText(page, 'Title', 'Clean gutters');
  await pressButton(page, 'Save');
  await getControl(page, 'checkbox', 'Mark Clean gutters done').click();
  await enterText(page, 'Note', 'front only');
  await pressButton(page, 'Mark done');
  await getControl(page, 'button', 'Undo').waitFor();

  await page.reload();
  await pressButton(page, /^Clean gutters in 365 days/);

  await expect(page.getByText('front only')).toBeVisible();
});

test.describe('swiping a row', () => {
  test.beforeEach(({ page }) => openPreview(page, { fixture: 'sample' }));

  test('right completes it through the Completion sheet', async ({ page }) => {
    await swipeRow(getControl(page, 'button', /^Clean gutters/), SWIPE_DISTANCE);
    await pressButton(page, 'Mark done');

    await expect(getControl(page, 'button', /^Clean gutters in 365 days/)).toBeVisible();
  });

  test('left deletes it after confirmation', async ({ page }) => {
    await swipeRow(getControl(page, 'checkbox', 'Mark Clean gutters done'), -SWIPE_DISTANCE);
    await pressButton(page, 'Delete');

    await expect(getControl(page, 'heading', 'Reminders')).toBeVisible();
    await expect(getControl(page, 'button', /^Clean gutters/)).toBeHidden();
  });

  test('less than the commit distance opens nothing', async ({ page }) => {
    await swipeRow(getControl(page, 'button', /^Clean gutters/), 40);
    await pressButton(page, 'Settings');

    await expect(getControl(page, 'heading', 'Settings')).toBeVisible();
  });

  test('leaves it pressable after the sheet is closed', async ({ page }) => {
    await swipeRow(getControl(page, 'button', /^Clean gutters/), SWIPE_DISTANCE);
    await pressButton(page, 'Close');
    await pressButton(page, /^Clean gutters 3 days overdue/);

    await expect(getControl(page, 'heading', 'History')).toBeVisible();
  });
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`a completion has ${expectedCount} check animations with reducedMotion=${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openPreview(page, { fixture: 'sample' });
    const checkbox = getControl(page, 'checkbox', 'Mark Clean gutters done');
    await checkbox.click();

    await pressButton(page, 'Mark done');

    await expect(checkbox).toBeChecked();
    const animationNames = await checkbox
      .locator('*')
      .evaluateAll((elements) =>
        elements.map((element) => getComputedStyle(element).animationName),
      );
    expect(animationNames.filter((name) => name !== 'none')).toHaveLength(expectedCount);
  });
}
