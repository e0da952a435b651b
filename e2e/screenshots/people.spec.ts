import { enterText, getControl, openPreview, openTab, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

async function openPeople(page, options) {
  await openPreview(page, options);
  await pressButton(page, 'Settings');
  await pressButton(page, /^People/);
}

async function openMemberPicker(page, options) {
  await openTab(page, 'Shouts', options);
  await pressButton(page, 'Add group');
  await pressButton(page, 'Add people');
}

test('first person', async ({ page }) => {
  await openPeople(page);
  await captureScreen(page, 'people/empty');
  await pressButton(page, 'Add person');
  await captureScreen(page, 'people/new');
  await enterText(page, 'Name', 'You');
  await pressButton(page, 'Save');
  await captureScreen(page, 'people/field-error');
  await enterText(page, 'Name', 'Sam');
  await pressButton(page, 'Save');
  await captureScreen(page, 'people/one-record');
  await pressButton(page, 'Sam');
  await captureScreen(page, 'people/detail-empty');
  await pressButton(page, 'Delete Sam');
  await captureScreen(page, 'people/delete-dialog');
});

for (const fixture of ['sample', 'longText']) {
  test(`people screens with the ${fixture} fixture`, async ({ page }) => {
    await openPeople(page, { fixture });
    await captureScreen(page, `people/list-${fixture}`);
    if (fixture === 'longText') await enterText(page, 'Search people', 'Sam');
    await pressButton(page, /^Sam/);
    await captureScreen(page, `people/detail-${fixture}`);
    await pressButton(page, /^Delete Sam/);
    await captureScreen(page, `people/blocked-dialog-${fixture}`);
  });

  test(`member picker with the ${fixture} fixture`, async ({ page }) => {
    await openMemberPicker(page, { fixture });
    await getControl(page, 'checkbox', 'You').click();
    await captureScreen(page, `people/picker-${fixture}`);
  });
}

test('member picker states', async ({ page }) => {
  await openMemberPicker(page);
  await captureScreen(page, 'people/picker-empty');
  await enterText(page, 'Search or add a name', 'Mei Lin');
  await pressButton(page, 'Add person “Mei Lin”');
  await enterText(page, 'Search or add a name', 'Mei L');
  await captureScreen(page, 'people/picker-filtered');
  await enterText(page, 'Search or add a name', 'Mei Lin from the Thursday evening pottery class');
  await captureScreen(page, 'people/picker-field-error');
});

test('single person picker', async ({ page }) => {
  await openPeople(page, { fixture: 'sample' });
  await pressButton(page, /^Noor/);
  await pressButton(page, 'Add IOU');
  await pressButton(page, 'Person: Noor');
  await captureScreen(page, 'people/picker-single');
});

test('hundreds of people', async ({ page }) => {
  await openPeople(page, { fixture: 'large' });
  await captureScreen(page, 'people/list-large');
  await enterText(page, 'Search people', 'Zebedee');
  await captureScreen(page, 'people/no-match');
  await pressButton(page, 'Clear search');
  await getControl(page, 'button', /open IOUs/)
    .first()
    .click();
  await captureScreen(page, 'people/detail-large');
});

test('failed rename', async ({ page }) => {
  await openPeople(page, { fixture: 'sample', storage: 'failing' });
  await pressButton(page, /^Theo/);
  await pressButton(page, 'Edit Theo');
  await pressButton(page, 'Save');
  await captureScreen(page, 'people/rename-failed-save');
});
