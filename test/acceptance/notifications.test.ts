import { screen } from '@testing-library/react-native';

import { FakeNotifier } from '../fakes/notifier';
import { enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('check 10: permission denied', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ notifier: new FakeNotifier('denied') });
    await pressButton('Add reminder');
    await enterText('Title', 'Clean gutters');
    await pressButton('Save');
  });

  it('saves the reminder with notify on', () => {
    expect(app.getStoredData().reminders).toMatchObject([{ title: 'Clean gutters', notify: true }]);
  });

  it('shows the permission banner', () => {
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
