import { act, screen } from '@testing-library/react-native';

import { FakeNotifier } from '../fakes/notifier';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../support/interactions';
import { createCategory, createItemIou, createPeople, createReminder } from '../support/records';
import { renderApp } from '../support/renderApp';

const data = {
  categories: [createCategory()],
  reminders: [createReminder(), createReminder({ id: 'tyres', title: 'Rotate tyres' })],
  people: createPeople('A'),
  ious: [createItemIou()],
};

async function tapNotification(notifier, notificationId, action = 'open') {
  act(() => notifier.emitResponse({ notificationId, action }));
  await advanceTime();
}

function launchFromNotification(notificationId, action = 'open') {
  const notifier = new FakeNotifier();
  notifier.emitResponse({ notificationId, action });
  return renderApp({ data, notifier });
}

async function launchThenTapNotification(notificationId, action) {
  const app = await renderApp({ data });
  await pressTab('Musts');
  await pressButton('Settings');
  await tapNotification(app.notifier, notificationId, action);
  return app;
}

/** Only a detail screen has this button. */
function getEditButton(recordName) {
  return screen.getByRole('button', { name: new RegExp(`^Edit .*${recordName}`) });
}

describe.each([
  ['at a cold start', launchFromNotification],
  ['while another screen is open', launchThenTapNotification],
])('a tap %s', (_, openNotification) => {
  it.each([
    ['due:gutters', 'Clean gutters'],
    ['advanceNotice:tyres', 'Rotate tyres'],
    ['iou:drill', 'Cordless drill'],
  ])('on %s opens the detail screen of "%s"', async (notificationId, recordName) => {
    await openNotification(notificationId);

    expect(getEditButton(recordName)).toBeOnTheScreen();
  });

  it('on "Mark done" opens the Completion sheet of its reminder', async () => {
    const app = await openNotification('due:tyres', 'markDone');
    await enterText('Note', 'All four');

    await pressButton('Mark done');

    expect(app.getStoredData().completions).toMatchObject([
      { reminderId: 'tyres', note: 'All four' },
    ]);
  });

  it.each([
    ['followUp:2027-03-08', 'open', 'Reminders'],
    ['due:deleted', 'open', 'Reminders'],
    ['due:deleted', 'markDone', 'Reminders'],
    ['iou:deleted', 'open', 'IOUs'],
  ])('on %s with action=%s opens the %s list', async (notificationId, action, listName) => {
    await openNotification(notificationId, action);

    expect(screen.getByRole('heading', { name: listName })).toBeOnTheScreen();
  });

  it('puts the list of the record below its detail screen', async () => {
    await openNotification('iou:drill');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'IOUs' })).toBeOnTheScreen();
  });
});

it('opens the list again on a second tap after a change of tab', async () => {
  const { notifier } = await launchThenTapNotification('followUp:2027-03-08');
  await pressTab('Turns');

  await tapNotification(notifier, 'followUp:2027-03-15');

  expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

describe('a tap while an editor is open', () => {
  beforeEach(async () => {
    const { notifier } = await renderApp({ data });
    await pressButton('Add reminder');
    await enterText('Title', 'Service the car');
    await tapNotification(notifier, 'due:gutters');
  });

  it('keeps the draft', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Service the car');
  });

  it('opens the reminder after the draft is saved', async () => {
    await pressButton('Save');

    expect(getEditButton('Clean gutters')).toBeOnTheScreen();
  });

  it('opens the reminder after the draft is discarded', async () => {
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getEditButton('Clean gutters')).toBeOnTheScreen();
  });

  it('opens the reminder only once', async () => {
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });
});

it('defers a tap while an editor is below another screen', async () => {
  const { notifier } = await renderApp({ data });
  await pressButton('Add reminder');
  await pressButton(/^Category: /);
  await pressButton(/^Manage/);

  await tapNotification(notifier, 'due:gutters');

  expect(screen.getByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
});

describe('a tap while the Completion sheet is open', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ data });
    await pressControl('checkbox', 'Mark Clean gutters done');
    await enterText('Note', 'Front only');
  });

  it('keeps the draft', async () => {
    await tapNotification(app.notifier, 'due:tyres', 'markDone');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Front only');
  });

  it('opens the sheet of another reminder after the save', async () => {
    await tapNotification(app.notifier, 'due:tyres', 'markDone');

    await pressButton('Mark done');

    expect(screen.getByRole('heading', { name: 'Rotate tyres' })).toBeOnTheScreen();
  });

  it('does not open the sheet of the same reminder again after the save', async () => {
    await tapNotification(app.notifier, 'due:gutters', 'markDone');

    await pressButton('Mark done');

    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
  });
});
