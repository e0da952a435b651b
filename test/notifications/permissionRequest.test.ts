import {
  createNotifyingIou,
  createNotifyingReminder,
  createReminderInput,
  flushPromises,
  launchSync,
} from './support';
import { createIouInput, createPeople } from '../support/records';

const notifyingData = { reminders: [createNotifyingReminder()], ious: [createNotifyingIou()] };

function launchBeforePrompt(data) {
  return launchSync({ data, permissionStatus: 'undetermined' });
}

describe('on a store change', () => {
  it('does not prompt at launch', async () => {
    const { notifier } = await launchBeforePrompt(notifyingData);

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  it('prompts when a notifying reminder is added', async () => {
    const { actions, notifier } = await launchBeforePrompt();

    actions.addReminder(createReminderInput());
    await flushPromises();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prompts when an existing notifying reminder is saved', async () => {
    const { actions, notifier } = await launchBeforePrompt(notifyingData);

    actions.updateReminder('gutters', createReminderInput());
    await flushPromises();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prompts when a notifying IOU is saved', async () => {
    const { actions, notifier } = await launchBeforePrompt({ people: createPeople('A') });

    actions.addIou(createIouInput(createNotifyingIou()));
    await flushPromises();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not prompt when a reminder with notify off is saved', async () => {
    const { actions, notifier } = await launchBeforePrompt(notifyingData);

    actions.addReminder(createReminderInput({ notify: false }));
    await flushPromises();

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  it('prompts once for two saves that precede the answer', async () => {
    const { actions, notifier } = await launchBeforePrompt();

    actions.addReminder(createReminderInput());
    actions.addReminder(createReminderInput());
    await flushPromises();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prompts again at the next save if the request fails', async () => {
    const { actions, notifier } = await launchBeforePrompt();
    notifier.requestPermission.mockRejectedValueOnce(new Error('Request failed'));
    actions.addReminder(createReminderInput());
    await flushPromises();

    actions.addReminder(createReminderInput());
    await flushPromises();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(2);
  });
});

describe('requestPermissionIfNeeded', () => {
  it.each(['reminders', 'ious'])('prompts if %s has a notifying record', async (key) => {
    const { actions, notifier } = await launchBeforePrompt({ [key]: notifyingData[key] });

    actions.requestPermissionIfNeeded();
    await flushPromises();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not prompt without a notifying record', async () => {
    const reminders = [createNotifyingReminder({ notify: false })];
    const { actions, notifier } = await launchBeforePrompt({ reminders });

    actions.requestPermissionIfNeeded();
    await flushPromises();

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  it.each(['granted', 'denied'])(
    'does not prompt if the status is %s',
    async (permissionStatus) => {
      const { actions, notifier } = await launchSync({ data: notifyingData, permissionStatus });

      actions.requestPermissionIfNeeded();
      await flushPromises();

      expect(notifier.requestPermission).not.toHaveBeenCalled();
    },
  );
});
