import { screen } from '@testing-library/react-native';

import { FakeNotifier } from '../../fakes/notifier';
import { FORMAT_1_DATA, FORMAT_1_TEXT, editExport } from '../../fixtures/exportFixture';
import { pressButton } from '../../support/interactions';
import { createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const reminders = [createReminder({ id: 'tyres', title: 'Rotate tyres', nextDue: '2027-06-01' })];

async function chooseFile(text, options = { data: { reminders } }) {
  const app = await renderApp(options);
  app.files.setPickedText(text);
  await pressButton('Settings');
  await pressButton('Restore from a file');
  await pressButton('Choose a file');
  return app;
}

async function confirmRestore() {
  await pressButton('Restore');
  await pressButton('Replace');
}

describe('preview', () => {
  it('shows the local date of the file', async () => {
    await chooseFile(editExport((file) => (file.exportedAt = new Date('2026-11-02T23:30'))));

    expect(screen.getByText('Made 2 November 2026')).toBeOnTheScreen();
  });

  it('compares the record counts of the phone and the file', async () => {
    await chooseFile(FORMAT_1_TEXT);

    expect(screen.getByLabelText('Reminders: 1 on this phone, 2 in the file')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('History entries: 0 on this phone, 8 in the file'),
    ).toBeOnTheScreen();
  });

  it('offers an export of the current data', async () => {
    const { files } = await chooseFile(FORMAT_1_TEXT);

    await pressButton('Export current data first');

    expect(JSON.parse(files.cachedFiles.get(files.sharedUris[0])).reminders).toEqual(reminders);
  });

  it('keeps the file when a second pick is cancelled', async () => {
    const app = await chooseFile(FORMAT_1_TEXT);
    app.files.pickedFile = null;

    await pressButton('Change file');

    expect(screen.getByText('backup.json')).toBeOnTheScreen();
  });

  it('shows progress while a file is read', async () => {
    const app = await chooseFile(FORMAT_1_TEXT);
    app.files.pickedFile.readBytes = () => new Promise(() => {});

    await pressButton('Change file');

    expect(screen.getByText('Checking the file…')).toBeOnTheScreen();
  });

  it('offers no action while a file is read', async () => {
    const app = await chooseFile(FORMAT_1_TEXT);
    app.files.pickedFile.readBytes = () => new Promise(() => {});

    await pressButton('Change file');

    expect(screen.queryByRole('button', { name: /Restore|Change file/ })).toBeNull();
  });
});

describe('restore', () => {
  it('returns to the list with only the records of the file', async () => {
    await chooseFile(FORMAT_1_TEXT);

    await confirmRestore();

    expect(screen.getByText('Clean gutters')).toBeOnTheScreen();
    expect(screen.queryByText('Rotate tyres')).toBeNull();
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const app = await chooseFile(FORMAT_1_TEXT);
    await pressButton('Restore');

    await pressButton('Cancel');

    expect(app.getStoredData().reminders).toEqual(reminders);
  });

  it('needs no second confirmation on a phone without records', async () => {
    await chooseFile(FORMAT_1_TEXT, {});

    await pressButton('Restore');

    expect(screen.getByText('Your data is restored')).toBeOnTheScreen();
  });

  it('replaces the pending notifications', async () => {
    const data = { reminders: [{ ...reminders[0], notify: true }] };
    const { notifier } = await chooseFile(FORMAT_1_TEXT, { data });

    await confirmRestore();

    const titles = (await notifier.listPending()).map(({ title }) => title);
    expect(titles).toContain('Clean gutters');
    expect(titles).not.toContain('Rotate tyres');
  });

  it('requests notification permission for a notifying record', async () => {
    const notifier = new FakeNotifier();
    notifier.permissionStatus = 'undetermined';
    await chooseFile(FORMAT_1_TEXT, { notifier });

    await pressButton('Restore');

    expect(notifier.permissionStatus).toBe('granted');
  });

  it('stays open with the save error when storage fails', async () => {
    const app = await chooseFile(FORMAT_1_TEXT);
    app.storage.remainingWriteCount = 0;

    await confirmRestore();

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });
});

describe('an invalid file', () => {
  it('shows the cause', async () => {
    await chooseFile(FORMAT_1_TEXT.slice(0, 500));

    expect(screen.getByRole('alert')).toHaveTextContent(/This file is cut short or damaged/);
  });

  it('offers no Restore button', async () => {
    await chooseFile(FORMAT_1_TEXT.slice(0, 500));

    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  it('allows another file to be restored', async () => {
    const app = await chooseFile('Milk, bread');
    app.files.setPickedText(FORMAT_1_TEXT);
    await pressButton('Choose another file');

    await confirmRestore();

    expect(app.getStoredData().musts).toEqual(FORMAT_1_DATA.musts);
  });
});
