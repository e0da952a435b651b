import { expect } from '@playwright/test';

import { reorderRow } from '../support/gestures';
import { getControl, openPreview, pressButton, pressTab, test } from '../support/preview';

const ROW_HEIGHT = 53;

async function openRotation(page, namePattern) {
  await openPreview(page, { fixture: 'sample' });
  await pressTab(page, 'Turns');
  await pressButton(page, namePattern);
}

test('dragging a member changes the turn order', async ({ page }) => {
  await openRotation(page, /^Book club host/);
  await pressButton(page, 'Edit Book club host');

  await reorderRow(getControl(page, 'button', 'Reorder Theo'), 2 * ROW_HEIGHT);
  await expect(getControl(page, 'button', 'Reorder Theo')).toHaveAttribute(
    'aria-valuetext',
    '3 of 5',
  );
  await pressButton(page, 'Save');

  await expect(getControl(page, 'img', 'Up now: Noor. Then You, Mei, Theo, Priya')).toBeVisible();
});

test('Done moves the next member to the top of the circle', async ({ page }) => {
  await openRotation(page, /^Book club host/);
  const getMemberBox = (name) =>
    page
      .getByTestId(/^circle-member-/)
      .filter({ hasText: name })
      .boundingBox();
  const topBox = await getMemberBox('Noor');

  await pressButton(page, 'Done');

  await expect.poll(() => getMemberBox('Theo')).toEqual(topBox);
});

for (const [reducedMotion, expectedDuration] of [
  ['no-preference', '0.25s'],
  ['reduce', '0s'],
]) {
  test(`the circle turns in ${expectedDuration} with reducedMotion=${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });

    await openRotation(page, /^Bins out/);

    await expect(page.getByTestId('circle-member-owner')).toHaveCSS(
      'transition-duration',
      expectedDuration,
    );
  });
}
