import { screen } from '@testing-library/react-native';

import { renderRotationDetail, renderTurnsTab } from './renderTurns';
import {
  enterText,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '../../support/interactions';

async function addMembers(...names) {
  await pressButton('Add people');
  for (const name of names) await pressControl('checkbox', name);
  await pressButton('Done');
}

describe('a new rotation', () => {
  let app;

  beforeEach(async () => {
    app = await renderTurnsTab({ rotations: [] });
    await pressButton('Add rotation');
  });

  it('starts with the first member that was chosen', async () => {
    await enterText('Name', 'Dishes');
    await addMembers('B', 'You');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Dishes' })).toHaveTextContent(/Up now: B/);
  });

  it('requires a name', async () => {
    await addMembers('A', 'B');

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('requires two members', async () => {
    await enterText('Name', 'Dishes');
    await addMembers('A');

    await pressButton('Save');

    expect(screen.getByText('Add at least two people')).toBeOnTheScreen();
  });

  it('keeps the draft when the save fails', async () => {
    await enterText('Name', 'Dishes');
    await addMembers('A', 'B');
    app.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dishes');
  });
});

describe('an existing rotation', () => {
  beforeEach(async () => {
    await renderRotationDetail();
    await pressButton('Edit Bins out');
  });

  it('can be renamed', async () => {
    await enterText('Name', 'Recycling');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Recycling' })).toBeOnTheScreen();
  });

  it('keeps the current member when the members are reordered', async () => {
    await runAccessibilityAction('Reorder A', 'Move down');

    await pressButton('Save');

    expect(screen.getByLabelText('Up now: A. Then C, B')).toBeOnTheScreen();
  });

  it('states who will be up when the current member is removed', async () => {
    await pressButton('Remove A');

    expect(screen.getByText(/B will be up when you save/)).toBeOnTheScreen();
  });

  it('asks before discarding a change to the members', async () => {
    await pressButton('Remove A');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
