import { expect } from '@playwright/test';

import { reorderRow } from '../support/gestures';
import { getControl, openPreview, pressButton, test } from '../support/preview';

test('a dragged category order persists across a reload', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Categories/);

  await reorderRow(getControl(page, 'button', 'Reorder Home'), 110);
  await pressButton(page, 'Back');
  await page.reload();

  await expect(getControl(page, 'button', /^(Home|Car|Pets|Health)$/)).toContainText([
    'Car',
    'Pets',
    'Home',
    'Health',
  ]);
});
