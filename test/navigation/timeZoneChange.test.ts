import { advanceTime, enterForeground, pressButton, pressControl } from '../support/interactions';
import { createReminder } from '../support/records';
import { renderApp } from '../support/renderApp';

const UNDO_DURATION_MS = 6000;
const TAB_PRELOAD_DURATION_MS = 3000;

let app;

beforeEach(async () => {
  app = await renderApp({ data: { reminders: [createReminder()] } });
  // Each preloaded tab changes the navigation state, which restarts the delay of the check.
  await advanceTime(TAB_PRELOAD_DURATION_MS);
  await advanceTime();
  app.applyTimeZoneChange.mockClear();
});

it('is applied on foreground with the stack at its root', async () => {
  await enterForeground();

  expect(app.applyTimeZoneChange).toHaveBeenCalledTimes(1);
});

it('is not applied on foreground while an editor is open', async () => {
  await pressButton('Add reminder');

  await enterForeground();

  expect(app.applyTimeZoneChange).not.toHaveBeenCalled();
});

it('is applied on return to the root', async () => {
  await pressButton('Add reminder');

  await pressButton('Cancel');

  expect(app.applyTimeZoneChange).toHaveBeenCalledTimes(1);
});

it('is not applied if a notification tap arrives just after the foreground event', async () => {
  const response = { notificationId: 'due:gutters', action: 'open' };
  setTimeout(() => app.notifier.emitResponse(response), 200);

  await enterForeground();

  expect(app.applyTimeZoneChange).not.toHaveBeenCalled();
});

describe('after a completion', () => {
  beforeEach(async () => {
    await pressControl('checkbox', 'Mark Clean gutters done');
    await pressButton('Mark done');
  });

  it('is not applied while Undo is offered', () => {
    expect(app.applyTimeZoneChange).not.toHaveBeenCalled();
  });

  it('is applied when the Undo offer ends', async () => {
    await advanceTime(UNDO_DURATION_MS);

    expect(app.applyTimeZoneChange).toHaveBeenCalledTimes(1);
  });
});
