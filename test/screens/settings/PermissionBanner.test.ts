import { screen } from '@testing-library/react-native';

import { FakeNotifier } from '../../fakes/notifier';
import { enterForeground, enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const BANNER_TITLE = 'Notifications are off';

it.each(['granted', 'undetermined'])('is hidden while permission is %s', async (status) => {
  await renderApp({ notifier: new FakeNotifier(status) });

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

it('appears when the prompt at the first save is denied', async () => {
  const { notifier } = await renderApp({ notifier: new FakeNotifier('undetermined') });
  notifier.promptResult = 'denied';
  await pressButton('Add reminder');
  await enterText('Title', 'Clean gutters');

  await pressButton('Save');

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('appears on foreground after permission is revoked', async () => {
  const { notifier } = await renderApp();
  notifier.permissionStatus = 'denied';

  await enterForeground();

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('disappears on foreground after permission is granted', async () => {
  const { notifier } = await renderApp({ notifier: new FakeNotifier('denied') });
  notifier.permissionStatus = 'granted';

  await enterForeground();

  expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

it('opens the system settings', async () => {
  const { notifier } = await renderApp({ notifier: new FakeNotifier('denied') });

  await pressButton('Open settings');

  expect(notifier.wereSystemSettingsOpened).toBe(true);
});

it('shows an error if the system settings do not open', async () => {
  const { notifier } = await renderApp({ notifier: new FakeNotifier('denied') });
  jest.spyOn(notifier, 'openSystemSettings').mockRejectedValue(new Error('No activity found'));

  await pressButton('Open settings');

  expect(screen.getByText(/^Couldn’t open settings/)).toBeOnTheScreen();
});
