import { enterText, getControl, openTab, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('first shout group', async ({ page }) => {
  await openTab(page, 'Shouts');
  await captureScreen(page, 'shouts/empty');
  await pressButton(page, 'Add group');
  await captureScreen(page, 'shouts/new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'shouts/edit-field-error');
  await enterText(page, 'Name', 'Friday coffee');
  await pressButton(page, 'Add people');
  await getControl(page, 'checkbox', 'You').click();
  await enterText(page, 'Search or add a name', 'Mohammed');
  await pressButton(page, 'Add person “Mohammed”');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await captureScreen(page, 'shouts/one-record');
  await pressButton(page, /^Friday coffee/);
  await captureScreen(page, 'shouts/detail-no-history');
  await pressButton(page, 'Record shout');
  await captureScreen(page, 'shouts/record-two-members');
});

for (const fixture of ['sample', 'longText']) {
  test(`shout screens with the ${fixture} fixture`, async ({ page }) => {
    await openTab(page, 'Shouts', { fixture });
    await captureScreen(page, `shouts/list-${fixture}`);
    await pressButton(page, /^Record shout for Friday coffee/);
    await enterText(page, 'Amount (optional)', '18.50');
    await page.getByRole('radio').first().click();
    await captureScreen(page, `shouts/record-${fixture}`);
    await pressButton(page, 'Close');
    await pressButton(page, /^Friday coffee/);
    await captureScreen(page, `shouts/detail-${fixture}`);
    await pressButton(page, /^Edit Friday coffee/);
    await captureScreen(page, `shouts/edit-${fixture}`);
    await pressButton(page, 'Cancel');
    await pressButton(page, /^Delete Friday coffee/);
    await captureScreen(page, `shouts/delete-dialog-${fixture}`);
  });
}

test('recording a shout', async ({ page }) => {
  await openTab(page, 'Shouts', { fixture: 'sample' });
  await pressButton(page, 'Record shout for Friday coffee');
  await enterText(page, 'Amount (optional)', '1.250');
  await pressButton(page, 'Save shout');
  await captureScreen(page, 'shouts/record-field-error');
  await enterText(page, 'Amount (optional)', '12.50');
  await pressButton(page, 'Currency: AUD');
  await captureScreen(page, 'shouts/currency-picker');
  await enterText(page, 'Currency or country', 'doubloon');
  await captureScreen(page, 'shouts/currency-no-match');
  await pressButton(page, 'Save shout');
  await captureScreen(page, 'shouts/undo');
});

test('shout history', async ({ page }) => {
  await openTab(page, 'Shouts', { fixture: 'sample' });
  await pressButton(page, /^Friday coffee/);
  await pressButton(page, /almond croissants/);
  await captureScreen(page, 'shouts/edit-entry');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'shouts/delete-entry-dialog');
});

test('a group of 20 with the longest text', async ({ page }) => {
  await openTab(page, 'Shouts', { fixture: 'longText' });
  await pressButton(page, /^Friday coffee/);
  await page.mouse.wheel(0, 1500);
  await captureScreen(page, 'shouts/tally-longText');
  await pressButton(page, 'Record shout');
  await pressButton(page, 'Show all 20 people');
  await captureScreen(page, 'shouts/record-all-members-longText');
});

test('a group of two with the longest text', async ({ page }) => {
  await openTab(page, 'Shouts', { fixture: 'longText' });
  await pressButton(page, /^Dumpling club/);
  await pressButton(page, 'Record shout');
  await enterText(page, 'Amount (optional)', '999,999,999.99');
  await captureScreen(page, 'shouts/record-two-members-longText');
  await pressButton(page, 'Save shout');
  await getControl(page, 'button', 'Undo').waitFor();
  await getControl(page, 'button', 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'shouts/detail-two-members-longText');
});

test('hundreds of shout groups', async ({ page }) => {
  await openTab(page, 'Shouts', { fixture: 'large' });
  await captureScreen(page, 'shouts/list-large');
  await getControl(page, 'button', /Next: /)
    .first()
    .click();
  await captureScreen(page, 'shouts/detail-large');
});

test('failed shout saves', async ({ page }) => {
  await openTab(page, 'Shouts', { fixture: 'sample', storage: 'failing' });
  await pressButton(page, /^Quiz night/);
  await pressButton(page, 'Record shout');
  await pressButton(page, 'Save shout');
  await captureScreen(page, 'shouts/record-failed-save');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit Quiz night');
  await pressButton(page, 'Save');
  await captureScreen(page, 'shouts/edit-failed-save');
});
