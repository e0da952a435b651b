import { screen } from '@testing-library/react-native';

import { FORMAT_1_TEXT } from '../../fixtures/exportFixture';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createFakeServices } from '../../support/testStore';

const DAMAGED_VALUE = '[{"title":"Clean gutt';

function createStorage(key = 'reminders', value = DAMAGED_VALUE) {
  const { storage } = createFakeServices({});
  storage.set(key, value);
  return storage;
}

it('replaces the app when the stored data is damaged', async () => {
  await renderApp({ storage: createStorage() });

  expect(screen.getByText('Your data can’t be opened')).toBeOnTheScreen();
});

it('asks for an update when the stored format is newer', async () => {
  await renderApp({ storage: createStorage('formatVersion', '2') });

  expect(screen.getByText('Tallymate needs an update')).toBeOnTheScreen();
});

it('overwrites nothing until the owner confirms', async () => {
  const app = await renderApp({ storage: createStorage() });

  await pressButton('Start again');
  await pressButton('Cancel');

  expect(app.storage.values).toEqual(createStorage().values);
});

it('exports the raw data', async () => {
  const { files } = await renderApp({ storage: createStorage() });

  await pressButton('Export the raw data');

  expect(JSON.parse(files.cachedFiles.get(files.sharedUris[0])).reminders).toBe(DAMAGED_VALUE);
});

it('opens the app after a restore', async () => {
  const app = await renderApp({ storage: createStorage() });
  app.files.setPickedText(FORMAT_1_TEXT);
  await pressButton('Restore from a file');
  await pressButton('Choose a file');
  await pressButton('Restore');

  await pressButton('Replace');

  expect(screen.getByText('Clean gutters')).toBeOnTheScreen();
});

it('opens an empty app after starting again', async () => {
  await renderApp({ storage: createStorage() });
  await pressButton('Start again');

  await pressButton('Delete all');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

it('shows the save error when starting again fails', async () => {
  const app = await renderApp({ storage: createStorage() });
  app.storage.remainingWriteCount = 0;
  await pressButton('Start again');

  await pressButton('Delete all');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});
