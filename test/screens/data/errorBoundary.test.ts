import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const reminders = [createReminder()];

function renderCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Menu = jest.fn(() => {
    throw new Error('Render failed: component=Menu');
  });
  return renderApp({ data: { reminders }, Menu });
}

it('shows the crash screen after a render error', async () => {
  await renderCrashingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('shows the records again after a successful retry', async () => {
  const { Menu } = await renderCrashingApp();
  Menu.mockImplementation(() => null);

  await pressButton('Try again');

  expect(screen.getByText('Clean gutters')).toBeOnTheScreen();
});

it('exports the data when the error recurs', async () => {
  const { files } = await renderCrashingApp();
  await pressButton('Try again');

  await pressButton('Export data');

  expect(JSON.parse(files.cachedFiles.get(files.sharedUris[0])).reminders).toEqual(reminders);
});
