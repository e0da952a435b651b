import { screen } from '@testing-library/react-native';

import { addToDate } from '@/domain/dates';

import { enterText, getTexts, pickChipDate, pressButton } from '../../support/interactions';
import { createCompletion, createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const reminders = [createReminder({ lastDoneAt: '2026-03-01', nextDue: '2027-03-01' })];
const completions = [
  createCompletion({ id: 'older', doneOn: '2025-01-01' }),
  createCompletion({ id: 'latest', doneOn: '2026-03-01' }),
];

async function openDetail(data = { reminders, completions }) {
  const app = await renderApp({ data });
  await pressButton('Clean gutters');
  return app;
}

describe('history', () => {
  it('lists the latest entry first', async () => {
    await openDetail();

    expect(getTexts(/^1 \w+ 202\d$/)).toEqual(['1\u00a0Mar\u00a02026', '1\u00a0Jan\u00a02025']);
  });

  it('shows the usual gap', async () => {
    await openDetail();

    expect(screen.getByText('Done 2 times, about every 14 months')).toBeOnTheScreen();
  });

  it('shows the gap before an entry', async () => {
    await openDetail();

    expect(screen.getByRole('button', { name: '1 Mar 2026' })).toHaveTextContent(/after 14 months/);
  });

  it('mounts at most 60 of 1,000 entries', async () => {
    const dailyCompletions = Array.from({ length: 1000 }, (_, index) =>
      createCompletion({ id: String(index), doneOn: addToDate('2026-03-01', -index, 'day') }),
    );

    await openDetail({ reminders, completions: dailyCompletions });

    expect(screen.getAllByText('after 1 day').length).toBeLessThanOrEqual(60);
  });

  it('shows an edited note', async () => {
    await openDetail();
    await pressButton('1 Jan 2025');
    await enterText('Note', 'Two bags of leaves');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: '1 Jan 2025' })).toHaveTextContent(
      /Two bags of leaves/,
    );
  });

  it('moves the due date when the latest date is edited', async () => {
    await openDetail();
    await pressButton('1 Mar 2026');
    await pickChipDate('Done on', '2026-03-15');

    await pressButton('Save');

    expect(screen.getByText('Due in 5 days')).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    const app = await openDetail();
    await pressButton('1 Mar 2026');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(app.getStoredData().completions).toEqual([completions[0]]);
  });
});

describe('postpone', () => {
  let app;

  beforeEach(async () => {
    app = await openDetail();
    await pressButton('Postpone');
  });

  it.each([
    ['A day', '2027-03-11'],
    ['A week', '2027-03-17'],
    ['A month', '2027-04-10'],
  ])('by %j changes only nextDue, to %s', async (chipLabel, nextDue) => {
    await pressButton(chipLabel);

    await pressButton('Postpone');

    expect(app.getStoredData()).toMatchObject({
      reminders: [{ ...reminders[0], nextDue }],
      completions,
    });
  });

  it('accepts a picked date', async () => {
    await pickChipDate('Put it off by', '2027-06-01');

    await pressButton('Postpone');

    expect(app.getStoredData().reminders[0].nextDue).toBe('2027-06-01');
  });

  it('rejects a past date', async () => {
    await pickChipDate('Put it off by', '2027-03-05');

    await pressButton('Postpone');

    expect(screen.getByText('Choose 11 Mar 2027 or later')).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    await pressButton('Postpone');

    await pressButton('Undo');

    expect(app.getStoredData().reminders).toEqual(reminders);
  });
});

it('returns to the list after the reminder is deleted', async () => {
  await openDetail();
  await pressButton('Delete Clean gutters');

  await pressButton('Delete');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});
