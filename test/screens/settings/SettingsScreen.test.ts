import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeNotifier } from '../../fakes/notifier';
import { pickRowValue, pressButton, pressControl } from '../../support/interactions';
import { createCategory, createPeople, createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const FOLLOW_UP_LABEL = /Follow up when overdue/;
const HIBERNATION_LABEL = /Pause app activity if unused/;
const overdueData = { reminders: [createReminder({ notify: true, nextDue: '2027-03-09' })] };

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('Your lists', () => {
  it.each([
    ['Categories: 1', 'Categories'],
    ['People: 2', 'People'],
  ])('opens the row "%s"', async (rowName, expectedHeading) => {
    await openSettings({
      data: { categories: [createCategory()], people: createPeople('A', 'B') },
    });

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Not allowed'],
    ['undetermined', 'Not asked yet'],
  ])('shows the status %s as "%s"', async (status, expectedText) => {
    await openSettings({ notifier: new FakeNotifier(status) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is requested by Allow', async () => {
    await openSettings({ notifier: new FakeNotifier('undetermined') });

    await pressButton('Allow notifications');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it.each(['granted', 'denied'])('links to the system settings while %s', async (status) => {
    const { notifier } = await openSettings({ notifier: new FakeNotifier(status) });

    await pressButton('Open settings');

    expect(notifier.wereSystemSettingsOpened).toBe(true);
  });
});

describe('default time', () => {
  it('is the initial time of a new reminder', async () => {
    await openSettings();
    await pickRowValue('Default time', '18:30');
    await pressButton('Back');

    await pressButton('Add reminder');

    expect(screen.getByRole('button', { name: /^Time: 6:30\spm$/ })).toBeOnTheScreen();
  });

  it('moves the pending follow-ups', async () => {
    const { notifier } = await openSettings({ data: overdueData });

    await pickRowValue('Default time', '18:30');

    const followUp = notifier.pending.get('followUp:2027-03-16');
    expect(followUp.fireAt).toEqual(new Date('2027-03-16T18:30'));
  });
});

describe('follow-up switch', () => {
  it('cancels the pending follow-ups when turned off', async () => {
    const { notifier } = await openSettings({ data: overdueData });

    await pressControl('switch', FOLLOW_UP_LABEL);

    expect(await notifier.listPending()).toEqual([]);
  });

  it('keeps its value after a restart', async () => {
    const app = await openSettings();
    await pressControl('switch', FOLLOW_UP_LABEL);

    await app.restartApp();
    await pressButton('Settings');

    expect(screen.getByRole('switch', { name: FOLLOW_UP_LABEL })).not.toBeChecked();
  });

  it('shows the save error if storage fails', async () => {
    const { storage } = await openSettings();
    storage.remainingWriteCount = 0;

    await pressControl('switch', FOLLOW_UP_LABEL);

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});

describe('hibernation row', () => {
  if (Platform.OS === 'android') {
    it('opens the system settings', async () => {
      const { notifier } = await openSettings();

      await pressButton(HIBERNATION_LABEL);

      expect(notifier.wereSystemSettingsOpened).toBe(true);
    });
  } else {
    it('is absent on iOS', async () => {
      await openSettings();

      expect(screen.queryByText(HIBERNATION_LABEL)).not.toBeOnTheScreen();
    });
  }
});

it('shows the version from the app configuration', async () => {
  await openSettings();

  expect(screen.getByText('Tallymate 1.2.3')).toBeOnTheScreen();
});
