import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { createData, createReminder, createSettings } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const reminders = [createReminder()];

async function openSettings(data = { reminders }) {
  const app = await renderApp({ data });
  await pressButton('Settings');
  return app;
}

describe('Export data', () => {
  it('opens the share sheet with a dated file', async () => {
    const app = await openSettings();

    await pressButton('Export data');

    expect(app.files.sharedUris).toEqual(['tallymate-2027-03-10.json']);
  });

  it('shows the local date of the last export', async () => {
    const lastExportedAt = new Date('2026-11-02T23:30').toISOString();

    await openSettings({ settings: createSettings({ lastExportedAt }) });

    expect(screen.getByText('Last file made on 2 Nov 2026')).toBeOnTheScreen();
  });

  it('updates the status after the first export', async () => {
    await openSettings();

    await pressButton('No file made yet');

    expect(screen.getByText('Last file made today')).toBeOnTheScreen();
  });

  it('shows an error when sharing is unavailable', async () => {
    const app = await openSettings();
    app.files.isSharingAvailable = false;

    await pressButton('Export data');

    expect(screen.getByRole('alert')).toHaveTextContent(/sharing isn’t available/);
  });

  it('removes the error after a successful retry', async () => {
    const app = await openSettings();
    app.files.shouldFailWrite = true;
    await pressButton('Export data');
    app.files.shouldFailWrite = false;

    await pressButton('Export data');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Delete all data', () => {
  it('deletes everything after confirmation', async () => {
    const app = await openSettings();
    await pressButton('Delete all data');

    await pressButton('Delete all');

    expect(app.getStoredData()).toEqual(createData());
  });

  it('reports the deletion', async () => {
    await openSettings();
    await pressButton('Delete all data');

    await pressButton('Delete all');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });

  it('deletes nothing when cancelled', async () => {
    const app = await openSettings();
    await pressButton('Delete all data');

    await pressButton('Cancel');

    expect(app.getStoredData().reminders).toEqual(reminders);
  });

  it('exports from the confirmation without closing it', async () => {
    const app = await openSettings();
    await pressButton('Delete all data');

    await pressButton('Export a copy first');

    expect(app.files.sharedUris).toHaveLength(1);
    expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
  });

  it('shows the save error when storage fails', async () => {
    const app = await openSettings();
    app.storage.remainingWriteCount = 0;
    await pressButton('Delete all data');

    await pressButton('Delete all');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});
