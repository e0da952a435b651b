import { startDrag } from '../support/gestures';
import { enterText, getControl, openTab, pressButton, pressTab, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('first IOU', async ({ page }) => {
  await openTab(page, 'IOUs');
  await captureScreen(page, 'ious/empty');
  await pressButton(page, 'Add IOU');
  await captureScreen(page, 'ious/new');
  await enterText(page, 'Amount', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ious/edit-field-error');
  await pressButton(page, 'Item');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ious/edit-item-field-error');
  await enterText(page, 'Item description', 'Cordless drill');
  await pressButton(page, /^Person: /);
  await enterText(page, 'Search or add a name', 'Theo');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'ious/new-item');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ious/one-record');
  await pressTab(page, 'I owe');
  await captureScreen(page, 'ious/empty-segment');
  await pressButton(page, 'Settled');
  await captureScreen(page, 'ious/empty-settled');
});

for (const fixture of ['sample', 'longText']) {
  test(`IOU screens with the ${fixture} fixture`, async ({ page }) => {
    await openTab(page, 'IOUs', { fixture });
    await captureScreen(page, `ious/list-${fixture}`);
    await pressButton(page, /^Sam/);
    await captureScreen(page, `ious/detail-${fixture}`);
    await pressButton(page, 'Part payment');
    await enterText(page, 'Amount', '40');
    await captureScreen(page, `ious/repayment-${fixture}`);
    await pressButton(page, 'Close');
    await pressButton(page, /^Edit .* lent to/);
    await captureScreen(page, `ious/edit-${fixture}`);
    await pressButton(page, 'Cancel');
    await pressButton(page, /^Delete .* lent to/);
    await captureScreen(page, `ious/delete-dialog-${fixture}`);
    await pressButton(page, 'Cancel');
    await pressButton(page, /owes you$/);
    await captureScreen(page, `ious/person-${fixture}`);
    await pressButton(page, /^Settle up in AUD/);
    await captureScreen(page, `ious/settle-up-${fixture}`);
  });

  test(`item IOU with the ${fixture} fixture`, async ({ page }) => {
    await openTab(page, 'IOUs', { fixture });
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 1000);
    await captureScreen(page, `ious/list-items-${fixture}`);
    await pressButton(page, /^Cordless drill/);
    await captureScreen(page, `ious/detail-item-${fixture}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Settled');
    await captureScreen(page, `ious/list-settled-${fixture}`);
  });
}

test('history sheets', async ({ page }) => {
  await openTab(page, 'IOUs', { fixture: 'sample' });
  await pressButton(page, /^Sam/);
  await pressButton(page, /^Paid back \$50/);
  await captureScreen(page, 'ious/edit-repayment');
  await enterText(page, 'Amount', '180');
  await pressButton(page, 'Save');
  await captureScreen(page, 'ious/repayment-field-error');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'ious/delete-repayment-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Part payment');
  await enterText(page, 'Amount', '125');
  await captureScreen(page, 'ious/repayment-final');
  await getControl(page.getByRole('dialog'), 'button', 'Settle').click();
  await captureScreen(page, 'ious/detail-settled');
  await pressButton(page, /^Settled: /);
  await captureScreen(page, 'ious/settled-date');
});

test('list states', async ({ page }) => {
  await openTab(page, 'IOUs', { fixture: 'sample' });
  await startDrag(getControl(page, 'button', /^Priya/), 110, 0);
  await captureScreen(page, 'ious/swipe');
  await page.mouse.up();
  await captureScreen(page, 'ious/undo');
});

test('reopening the IOU of a removed person', async ({ page }) => {
  await openTab(page, 'IOUs');
  await pressButton(page, 'Add IOU');
  await enterText(page, 'Amount', '20');
  for (const name of ['Noor', 'Theo']) {
    await pressButton(page, /^Person: /);
    await enterText(page, 'Search or add a name', name);
    await page.keyboard.press('Enter');
  }
  await pressButton(page, 'Save');
  await pressButton(page, /^Theo/);
  await pressButton(page, 'Settle');
  await pressButton(page, /^Theo/);
  await pressButton(page, 'Delete Theo');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Reopen');
  await captureScreen(page, 'ious/reopen-picker');
});

test('hundreds of IOUs', async ({ page }) => {
  await openTab(page, 'IOUs', { fixture: 'large' });
  await captureScreen(page, 'ious/list-large');
  await getControl(page, 'button', /\$\d/).first().click();
  await pressButton(page, /owes you$/);
  await captureScreen(page, 'ious/person-large');
});

test('failed saves', async ({ page }) => {
  await openTab(page, 'IOUs', { fixture: 'sample', storage: 'failing' });
  await pressButton(page, /^Priya/);
  await pressButton(page, 'Settle');
  await captureScreen(page, 'ious/settle-failed-save');
  await pressButton(page, 'Part payment');
  await enterText(page, 'Amount', '5');
  await pressButton(page, 'Save payment');
  await captureScreen(page, 'ious/repayment-failed-save');
  await pressButton(page, 'Close');
  await pressButton(page, /^Edit .* lent to/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'ious/edit-failed-save');
});
