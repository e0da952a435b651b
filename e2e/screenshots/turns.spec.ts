import { enterText, getControl, openTab, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('first rotation', async ({ page }) => {
  await openTab(page, 'Turns');
  await captureScreen(page, 'turns/empty');
  await pressButton(page, 'Add rotation');
  await pressButton(page, 'Save');
  await captureScreen(page, 'turns/edit-field-error');
  await enterText(page, 'Name', 'Bins out');
  await pressButton(page, 'Add people');
  await getControl(page, 'checkbox', 'You').click();
  await enterText(page, 'Search or add a name', 'Mohammed');
  await pressButton(page, 'Add person “Mohammed”');
  await pressButton(page, 'Done');
  await captureScreen(page, 'turns/new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'turns/one-record');
  await pressButton(page, /^Bins out/);
  await captureScreen(page, 'turns/detail-no-history');
  await pressButton(page, 'Done');
  await captureScreen(page, 'turns/undo');
});

for (const fixture of ['sample', 'longText']) {
  test(`rotation screens with the ${fixture} fixture`, async ({ page }) => {
    await openTab(page, 'Turns', { fixture });
    await captureScreen(page, `turns/list-${fixture}`);
    await pressButton(page, /^Book club host/);
    await captureScreen(page, `turns/detail-${fixture}`);
    await pressButton(page, 'Set current');
    await captureScreen(page, `turns/set-current-${fixture}`);
    await pressButton(page, 'Close');
    await pressButton(page, /^Edit Book club host/);
    await captureScreen(page, `turns/edit-${fixture}`);
    await pressButton(page, 'Cancel');
    await pressButton(page, /^Delete Book club host/);
    await captureScreen(page, `turns/delete-dialog-${fixture}`);
  });
}

test('circle of eight members, with the longest name that it holds', async ({ page }) => {
  const names = [
    'Alexandra Montgomery',
    'Mohammed',
    'Christopher',
    'Wei',
    'Anastasia',
    'Jo',
    'Sam',
    'Bartholomew Ng',
  ];
  await openTab(page, 'Turns');
  await pressButton(page, 'Add rotation');
  await enterText(page, 'Name', 'Bins out');
  await pressButton(page, 'Add people');
  for (const name of names) {
    await enterText(page, 'Search or add a name', name);
    await pressButton(page, `Add person “${name}”`);
  }
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await pressButton(page, /^Bins out/);
  await captureScreen(page, 'turns/detail-full-circle');
});

test('history entry dialog', async ({ page }) => {
  await openTab(page, 'Turns', { fixture: 'sample' });
  await pressButton(page, /^Book club host/);
  await pressButton(page, /^Mei skipped/);
  await captureScreen(page, 'turns/delete-entry-dialog');
});

test('hundreds of rotations', async ({ page }) => {
  await openTab(page, 'Turns', { fixture: 'large' });
  await captureScreen(page, 'turns/list-large');
  await getControl(page, 'button', /Up now/)
    .first()
    .click();
  await captureScreen(page, 'turns/detail-large');
});

test('failed rotation saves', async ({ page }) => {
  await openTab(page, 'Turns', { fixture: 'sample', storage: 'failing' });
  await pressButton(page, 'Mark Bins out done');
  await captureScreen(page, 'turns/done-failed-save');
  await pressButton(page, /^Drive to netball/);
  await pressButton(page, 'Set current');
  await getControl(page, 'radio', 'Mei').click();
  await captureScreen(page, 'turns/set-current-failed-save');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit Drive to netball');
  await pressButton(page, 'Save');
  await captureScreen(page, 'turns/edit-failed-save');
});
