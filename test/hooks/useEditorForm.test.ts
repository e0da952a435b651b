import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, enterText, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressButton('Add reminder');
  await enterText('Title', 'Oil the deck');
});

it('saves once on a double tap', async () => {
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(app.getStoredData().reminders).toHaveLength(1);
});

it('announces a field error', async () => {
  await enterText('Title', '');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title');
});

describe('after a failed write', () => {
  beforeEach(async () => {
    app.storage.remainingWriteCount = 0;
    await pressButton('Save');
  });

  it('shows the save error', () => {
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('announces the save error', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Couldn't save, try again",
    );
  });

  it('keeps the input', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil the deck');
  });

  it('saves on a retry', async () => {
    app.storage.remainingWriteCount = Infinity;

    await pressButton('Save');

    expect(app.getStoredData().reminders).toHaveLength(1);
  });
});

describe('Cancel', () => {
  it('keeps the draft on Keep editing', async () => {
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Oil the deck');
  });

  it('closes without saving on Discard', async () => {
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  it('closes without a dialog if the values are the defaults', async () => {
    await enterText('Title', '');

    await pressButton('Cancel');

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });
});
