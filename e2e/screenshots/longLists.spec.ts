import { getControl, openPreview, pressButton, pressTab, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test.beforeEach(({ page }) => openPreview(page, { fixture: 'longLists' }));

test('over 100 categories', async ({ page }) => {
  await pressButton(page, 'Add reminder');
  await pressButton(page, 'Category: Uncategorised');
  await captureScreen(page, 'categories/picker-longLists');
  await pressButton(page, 'Manage categories');
  await pressButton(page, 'Next page');
  await getControl(page, 'heading', 'Categories').scrollIntoViewIfNeeded();
  await captureScreen(page, 'categories/list-second-page');
});

test('over 100 payers', async ({ page }) => {
  await pressTab(page, 'Shouts');
  await pressButton(page, 'Record shout for Friday coffee');
  await pressButton(page, /^Show all/);
  await getControl(page, 'button', 'Next page').scrollIntoViewIfNeeded();
  await captureScreen(page, 'shouts/sheet-payer-pages');
});

test('over 100 members', async ({ page }) => {
  await pressTab(page, 'Turns');
  await captureScreen(page, 'turns/list-longLists');
  await pressButton(page, /^Book club host/);
  await pressButton(page, 'Edit Book club host');
  await pressButton(page, 'Next page');
  await captureScreen(page, 'turns/edit-second-page');
});
