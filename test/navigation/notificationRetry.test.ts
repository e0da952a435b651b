import { enterForeground, enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('a reminder whose scheduling fails', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ createId: () => 'gutters' });
    app.notifier.shouldFail = true;
    await pressButton('Add reminder');
    await enterText('Title', 'Clean gutters');
    await pressButton('Save');
    app.notifier.shouldFail = false;
  });

  it('is saved with notificationId null', () => {
    expect(app.getStoredData().reminders).toMatchObject([{ notificationId: null }]);
  });

  it('is scheduled at the next launch', async () => {
    await app.restartApp();

    expect(app.getStoredData().reminders).toMatchObject([{ notificationId: 'due:gutters' }]);
  });

  it('is scheduled at the next foreground', async () => {
    await enterForeground();

    expect(app.getStoredData().reminders).toMatchObject([{ notificationId: 'due:gutters' }]);
  });
});
