import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButton, pressControl, selectMenuItem } from '../support/interactions';
import { createReminder } from '../support/records';
import { renderApp } from '../support/renderApp';

let app;

function queryUndoButton() {
  return screen.queryByRole('button', { name: 'Undo' });
}

beforeEach(async () => {
  app = await renderApp({ data: { reminders: [createReminder()] } });
  await pressControl('checkbox', 'Mark Clean gutters done');
  await pressButton('Mark done');
});

it('restores the previous records on Undo', async () => {
  await pressButton('Undo');

  expect(app.getStoredData()).toMatchObject({ reminders: [createReminder()], completions: [] });
});

it('announces the Undo offer', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Done. Next due 10\u00a0Mar\u00a02028. Undo is available.',
  );
});

it('still offers Undo after 5 seconds', async () => {
  await advanceTime(5000);

  expect(queryUndoButton()).toBeOnTheScreen();
});

it('ends the offer after 6 seconds', async () => {
  await advanceTime(6000);

  expect(queryUndoButton()).not.toBeOnTheScreen();
});

it('ends the offer at the next change', async () => {
  await selectMenuItem('Sort by', 'Title');

  expect(queryUndoButton()).not.toBeOnTheScreen();
});

it('keeps the offer if Undo fails to save', async () => {
  app.storage.remainingWriteCount = 0;

  await pressButton('Undo');

  expect(queryUndoButton()).toBeOnTheScreen();
});

describe('a save error', () => {
  const SAVE_ERROR = "Couldn't save, try again";

  beforeEach(async () => {
    await pressButton('Undo');
    app.storage.remainingWriteCount = 0;
  });

  it('disappears from a tab after 6 seconds', async () => {
    await selectMenuItem('Sort by', 'Title');
    const errorText = screen.getByText(SAVE_ERROR);

    await advanceTime(6000);

    expect(errorText).not.toBeOnTheScreen();
  });

  it('stays in an open form', async () => {
    await pressControl('checkbox', 'Mark Clean gutters done');
    await pressButton('Mark done');

    await advanceTime(60_000);

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  });
});
