import { startDrag } from '../support/gestures';
import { enterText, getControl, openTab, pressButton, pressTab, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('first must', async ({ page }) => {
  await openTab(page, 'Musts');
  await captureScreen(page, 'musts/empty');
  await pressButton(page, 'Add must');
  await captureScreen(page, 'musts/new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'musts/edit-field-error');
  await enterText(page, 'Title', 'Perfect Days');
  await pressButton(page, 'Save');
  await captureScreen(page, 'musts/one-record');
  await pressButton(page, /^Perfect Days/);
  await captureScreen(page, 'musts/detail-title-only');
  await pressButton(page, 'Back');
  await pressButton(page, 'Show');
  await captureScreen(page, 'musts/no-match');
  await pressTab(page, 'Done');
  await captureScreen(page, 'musts/no-match-done');
});

for (const fixture of ['sample', 'longText']) {
  test(`must screens with the ${fixture} fixture`, async ({ page }) => {
    await openTab(page, 'Musts', { fixture });
    await captureScreen(page, `musts/list-${fixture}`);
    await pressButton(page, /^Piranesi/);
    await captureScreen(page, `musts/detail-${fixture}`);
    await pressButton(page, /^Edit Piranesi/);
    await captureScreen(page, `musts/edit-${fixture}`);
    await pressButton(page, 'Cancel');
    await pressButton(page, /^Delete Piranesi/);
    await captureScreen(page, `musts/delete-dialog-${fixture}`);
  });

  test(`rating with the ${fixture} fixture`, async ({ page }) => {
    await openTab(page, 'Musts', { fixture });
    await getControl(page, 'checkbox', /^Mark Piranesi/).click();
    await captureScreen(page, `musts/rating-empty-${fixture}`);
    await getControl(page, 'radio', '4 stars').click();
    await captureScreen(page, `musts/rating-${fixture}`);
    await pressButton(page, 'Mark done');
    await captureScreen(page, `musts/undo-${fixture}`);
    await pressTab(page, 'Done');
    await captureScreen(page, `musts/list-done-${fixture}`);
    await pressButton(page, /^Piranesi/);
    await captureScreen(page, `musts/detail-done-${fixture}`);
  });
}

test('must list states', async ({ page }) => {
  await openTab(page, 'Musts', { fixture: 'sample' });
  await getControl(page, 'combobox', /^Sort by/).selectOption('Recommender');
  await captureScreen(page, 'musts/list-by-recommender');
  await startDrag(getControl(page, 'button', /^Piranesi/), 110, 0);
  await captureScreen(page, 'musts/swipe');
});

test('recommender picker', async ({ page }) => {
  await openTab(page, 'Musts', { fixture: 'sample' });
  await pressButton(page, 'Add must');
  await pressButton(page, /^Recommended by: /);
  await captureScreen(page, 'musts/recommender-picker');
});

test('hundreds of musts', async ({ page }) => {
  await openTab(page, 'Musts', { fixture: 'large' });
  await captureScreen(page, 'musts/list-large');
});

test('failed must saves', async ({ page }) => {
  await openTab(page, 'Musts', { fixture: 'sample', storage: 'failing' });
  await getControl(page, 'checkbox', 'Mark Piranesi done').click();
  await pressButton(page, 'Mark done');
  await captureScreen(page, 'musts/rating-failed-save');
  await pressButton(page, 'Close');
  await pressButton(page, /^Piranesi/);
  await pressButton(page, 'Edit Piranesi');
  await pressButton(page, 'Save');
  await captureScreen(page, 'musts/edit-failed-save');
});
