import { expect } from '@playwright/test';

import { SWIPE_DISTANCE, swipeRow } from '../support/gestures';
import { getControl, openPreview, pressButton, pressTab, test } from '../support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressTab(page, 'Musts');
});

test('swiping a must right marks it done', async ({ page }) => {
  await swipeRow(getControl(page, 'button', /^Piranesi/), SWIPE_DISTANCE);
  await pressButton(page, 'Mark done');

  await expect(getControl(page, 'checkbox', 'Mark Piranesi done')).toBeChecked();
});

test('swiping a done must right moves it back to To do', async ({ page }) => {
  await pressTab(page, 'Done');

  await swipeRow(getControl(page, 'button', /^Café Léon/), SWIPE_DISTANCE);

  await expect(getControl(page, 'checkbox', 'Mark Café Léon done')).not.toBeChecked();
});

test('swiping a must left deletes it after confirmation', async ({ page }) => {
  await swipeRow(getControl(page, 'button', /^Piranesi/), -SWIPE_DISTANCE);
  await pressButton(page, 'Delete');

  await expect(page.getByText('5 to try')).toBeVisible();
  await expect(getControl(page, 'button', /^Piranesi/)).toBeHidden();
});

test('Copy link writes the link text to the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, /^The laksa place/);

  await pressButton(page, 'Copy link');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('14 Station Street');
});
