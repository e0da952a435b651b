import { expect } from '@playwright/test';

import { SWIPE_DISTANCE, swipeRow } from '../support/gestures';
import { getControl, openPreview, pressButton, pressTab, test } from '../support/preview';

function getPriyaRow(page) {
  return getControl(page, 'button', /^Priya/);
}

test.describe('swiping an IOU', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, { fixture: 'sample' });
    await pressTab(page, 'IOUs');
  });

  test('settles an open IOU on a swipe to the right', async ({ page }) => {
    await swipeRow(getPriyaRow(page), SWIPE_DISTANCE);

    await expect(getPriyaRow(page)).toBeHidden();
    await pressButton(page, 'Settled');
    await expect(getPriyaRow(page)).toContainText('Settled 9 Jan');
  });

  test('reopens a settled IOU on a swipe to the right', async ({ page }) => {
    const row = getControl(page, 'button', /^Step ladder/);
    await pressButton(page, 'Settled');

    await swipeRow(row, SWIPE_DISTANCE);

    await expect(row).toBeHidden();
    await pressButton(page, 'Settled');
    await expect(row).toBeVisible();
  });

  test('deletes after a swipe to the left and a confirmation', async ({ page }) => {
    await swipeRow(getPriyaRow(page), -SWIPE_DISTANCE);
    await pressButton(page, 'Delete');

    await expect(page.getByText('1 overdue · 5 open')).toBeVisible();
    await expect(getPriyaRow(page)).toBeHidden();
  });
});

/** Runs in the page. Returns each visible amount of a million or more, with its layout. */
function measureLargeAmounts() {
  const measurements = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement.checkVisibility()) continue;
    const parentBox = node.parentElement.getBoundingClientRect();
    for (const match of node.data.matchAll(/(\$|[A-Z]{3}\s)\d+(,\d{3}){2,}\.\d\d/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineCount = new Set(Array.from(range.getClientRects(), (box) => box.top)).size;
      const overflow = range.getBoundingClientRect().right - Math.min(parentBox.right, innerWidth);
      measurements.push({ text: match[0], isIntact: lineCount === 1 && overflow < 1 });
    }
  }
  return measurements;
}

async function expectIntactAmounts(page) {
  await expect(async () => {
    const measurements = await page.evaluate(measureLargeAmounts);
    expect(measurements).not.toEqual([]);
    expect(measurements.filter(({ isIntact }) => !isIntact)).toEqual([]);
  }).toPass({ timeout: 15_000 });
}

test.describe('the largest amount at 320 pt', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test.beforeEach(async ({ page }) => {
    await openPreview(page, { fixture: 'longText' });
    await pressTab(page, 'IOUs');
  });

  test('is neither wrapped nor truncated in the list', async ({ page }) => {
    await getPriyaRow(page).waitFor();

    await expectIntactAmounts(page);
  });

  test('is neither wrapped nor truncated on the detail screen', async ({ page }) => {
    await getPriyaRow(page).click();
    await getControl(page, 'button', /^You lent/).waitFor();

    await expectIntactAmounts(page);
  });

  test('is neither wrapped nor truncated when settling up', async ({ page }) => {
    await getPriyaRow(page).click();
    await pressButton(page, /owes you$/);
    await pressButton(page, /^Settle up in/);
    await getControl(page, 'button', 'Cancel').waitFor();

    await expectIntactAmounts(page);
  });
});
