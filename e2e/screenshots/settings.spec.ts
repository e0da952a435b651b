import { getControl, openPreview, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

test('settings', async ({ page }) => {
  await openPreview(page, { fixture: 'sample' });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings/sample');
  await pressButton(page, /^Default time/);
  await captureScreen(page, 'settings/time-picker');
  await pressButton(page, /^Default time/);
  // The end of the page is furthest from the top on the small phone.
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByText(/^Tallymate [\d.]+$/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'settings/footer');
});

test('settings with the Android hibernation row', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', hibernation: 'on' });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings/hibernation');
});

test('permission not requested', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings/empty');
});

test('permission denied', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', permission: 'denied' });
  await captureScreen(page, 'settings/permission-banner');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings/permission-denied');
});

test('permission denied without reminders', async ({ page }) => {
  await openPreview(page, { permission: 'denied' });
  await captureScreen(page, 'settings/permission-banner-empty');
});

test('failed save of a setting', async ({ page }) => {
  await openPreview(page, { fixture: 'sample', storage: 'failing' });
  await pressButton(page, 'Settings');
  await getControl(page, 'switch', /^Follow up when overdue/).click();
  await captureScreen(page, 'settings/failed-save');
});
