import { startDrag } from '../support/gestures';
import { enterText, getControl, openPreview, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('first reminder', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'reminders/empty');
  await pressButton(page, 'Add reminder');
  await captureScreen(page, 'reminders/new');
  await enterText(page, 'Every', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reminders/edit-field-error');
  await enterText(page, 'Title', 'Clean gutters');
  await enterText(page, 'Every', '1');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'reminders/discard-dialog');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reminders/one-record');
  await pressButton(page, /^Clean gutters/);
  await captureScreen(page, 'reminders/detail-no-history');
});

for (const fixture of ['sample', 'longText']) {
  test(`reminder screens with the ${fixture} fixture`, async ({ page }) => {
    await openPreview(page, { fixture });
    await captureScreen(page, `reminders/list-${fixture}`);
    await pressButton(page, /^Clean gutters/);
    await captureScreen(page, `reminders/detail-${fixture}`);
    await pressButton(page, 'Mark done');
    await enterText(page, 'Note', 'Both sides. Bracket replaced.');
    await captureScreen(page, `reminders/completion-${fixture}`);
    await pressButton(page, 'Close');
    await pressButton(page, /^Edit Clean gutters/);
    await captureScreen(page, `reminders/edit-${fixture}`);
    await pressButton(page, 'Cancel');
    await pressButton(page, /^Delete Clean gutters/);
    await captureScreen(page, `reminders/delete-dialog-${fixture}`);
  });
}

test('history sheets', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressButton(page, /^Clean gutters/);
  await pressButton(page, 'Postpone');
  await captureScreen(page, 'reminders/postpone');
  await pressButton(page, 'Close');
  await pressButton(page, /^6 Jan 2026/);
  await captureScreen(page, 'reminders/edit-entry');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'reminders/delete-entry-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark done');
  await pressButton(page, 'Pick a date');
  await enterText(page, 'Done on picker', '2025-08-01');
  await captureScreen(page, 'reminders/completion-backdated');
});

test('list states', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressButton(page, 'Health');
  await captureScreen(page, 'reminders/no-match');
  await pressButton(page, 'All');
  await startDrag(getControl(page, 'button', /^Clean gutters/), 106, 0);
  await captureScreen(page, 'reminders/swipe');
  await page.mouse.up();
  await pressButton(page, 'Mark done');
  await captureScreen(page, 'reminders/undo');
});

test('swipe to delete', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await startDrag(getControl(page, 'button', /^Clean gutters/), -118, 0);
  await captureScreen(page, 'reminders/swipe-delete');
});

test('hundreds of reminders', async ({ page }) => {
  await openPreview(page, { fixture: 'large' });
  await captureScreen(page, 'reminders/list-large');
  await pressButton(page, /^Water the ferns/);
  await captureScreen(page, 'reminders/detail-large');
});

test('failed saves', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', storage: 'failing' });
  await pressButton(page, /^Rotate tyres/);
  await pressButton(page, 'Mark done');
  await getControl(page.getByRole('dialog'), 'button', 'Mark done').click();
  await captureScreen(page, 'reminders/completion-failed-save');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit Rotate tyres');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reminders/edit-failed-save');
});
