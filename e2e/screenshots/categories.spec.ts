import { enterText, openPreview, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('no categories', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Categories/);
  await captureScreen(page, 'categories/empty');
});

for (const fixture of ['sample', 'longText']) {
  test(`category screens with the ${fixture} fixture`, async ({ page }) => {
    await openPreview(page, { fixture });
    await pressButton(page, 'Add reminder');
    await pressButton(page, 'Category: Uncategorised');
    await captureScreen(page, `categories/picker-${fixture}`);
    await pressButton(page, 'Manage categories');
    await captureScreen(page, `categories/list-${fixture}`);
    await pressButton(page, /^Pets/);
    await captureScreen(page, `categories/edit-${fixture}`);
    await pressButton(page, 'Delete category');
    await captureScreen(page, `categories/delete-dialog-${fixture}`);
  });
}

test('duplicate category name', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressButton(page, 'Add reminder');
  await pressButton(page, 'Category: Uncategorised');
  await pressButton(page, 'Add category');
  await enterText(page, 'Name', 'home');
  await pressButton(page, 'Save');
  await captureScreen(page, 'categories/edit-field-error');
});
