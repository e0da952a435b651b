import { test as baseTest } from '@playwright/test';

import { editExport, FORMAT_1_TEXT } from '../../test/fixtures/exportFixture';
import { chooseFile, exportFile } from '../support/files';
import { getControl, openPreview, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

function createFile(text, name = 'tallymate-2026-11-02.json') {
  return { name, mimeType: 'application/json', buffer: Buffer.from(text) };
}

async function openRestore(page, options) {
  await openPreview(page, options);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Restore from a file');
}

test('data settings', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'data/delete-dialog');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('Download is unavailable');
    };
  });
  await pressButton(page, /^Export data/);
  await getControl(page, 'button', 'Delete all data').evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'data/export-failed');
});

test('restore on a new phone', async ({ page }) => {
  await openRestore(page);
  await captureScreen(page, 'data/restore');
  await chooseFile(page, createFile('Milk, bread', 'Shopping list.txt'));
  await captureScreen(page, 'data/restore-wrong-file');
  await chooseFile(page, createFile(editExport((file) => delete file.reminders[1].nextDue)));
  await captureScreen(page, 'data/restore-invalid-record');
  await chooseFile(page, createFile(FORMAT_1_TEXT));
  await captureScreen(page, 'data/restore-preview-new-phone');
});

test('restore while the file is pending', async ({ page }) => {
  await openRestore(page);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await fileChooser;
  await captureScreen(page, 'data/restore-progress');
});

test('restore over existing data', async ({ page }) => {
  await openRestore(page, { fixture: 'sample', storage: 'failing' });
  await chooseFile(page, createFile(FORMAT_1_TEXT));
  await captureScreen(page, 'data/restore-preview');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'data/restore-dialog');
  await pressButton(page, 'Replace');
  await captureScreen(page, 'data/restore-failed-save');
});

test('restore of the large fixture', async ({ page }, testInfo) => {
  await openPreview(page, { fixture: 'large' });
  await pressButton(page, 'Settings');
  const download = await exportFile(page, /^Export data/);
  const path = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(path);
  await pressButton(page, 'Restore from a file');
  await chooseFile(page, path);
  await getControl(page, 'button', 'Restore').waitFor();
  await captureScreen(page, 'data/restore-preview-large');
});

test('recovery from damaged data', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', storage: 'corrupt' });
  await captureScreen(page, 'data/recovery');
  await pressButton(page, /^Restore from a file/);
  await chooseFile(page, createFile(FORMAT_1_TEXT));
  await captureScreen(page, 'data/recovery-restore-preview');
});

test('recovery from a newer format', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('formatVersion', '2'));
  await openPreview(page);
  await captureScreen(page, 'data/recovery-newer-format');
});

// React logs the render error, which the preview's own `test` would report as a failure.
baseTest('crash screen', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await page.evaluate(() => {
    Intl.DateTimeFormat = undefined;
  });
  await pressButton(page, /^Clean gutters/);
  await getControl(page, 'button', 'Try again').waitFor();
  await captureScreen(page, 'data/crash');
});
