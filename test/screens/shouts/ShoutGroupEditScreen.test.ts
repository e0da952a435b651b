import { screen } from '@testing-library/react-native';

import { OWNER_ID } from '@/domain/schemas/person';

import { renderGroupDetail, renderShouts } from './renderShouts';
import {
  enterText,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '../../support/interactions';
import { createShoutGroup } from '../../support/records';

it('saves a new group with its members in selection order', async () => {
  const app = await renderShouts({ shoutGroups: [] });
  await pressButton('Add group');
  await enterText('Name', ' Quiz night ');
  await pressControl('radio', 'Drinks');
  await pressButton('Add people');
  await pressControl('checkbox', 'C');
  await pressControl('checkbox', 'You');
  await pressButton('Done');

  await pressButton('Save');

  expect(app.getStoredData().shoutGroups).toMatchObject([
    { name: 'Quiz night', kind: 'drinks', memberIds: ['c', OWNER_ID] },
  ]);
});

describe('editing a group', () => {
  let app;

  beforeEach(async () => {
    app = await renderGroupDetail();
    await pressButton('Edit Friday coffee');
  });

  it('rejects a blank name', async () => {
    await enterText('Name', ' ');

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('rejects fewer than two members', async () => {
    await pressButton('Remove A');
    await pressButton('Remove B');

    await pressButton('Save');

    expect(screen.getByText('Add at least two people')).toBeOnTheScreen();
    expect(app.getStoredData().shoutGroups).toEqual([createShoutGroup()]);
  });

  it('saves a new member order', async () => {
    await runAccessibilityAction('Reorder B', 'Move up');

    await pressButton('Save');

    expect(app.getStoredData().shoutGroups).toEqual([
      createShoutGroup({ memberIds: ['b', 'a', 'c'] }),
    ]);
  });

  it('updates the next payer after a member is removed', async () => {
    await pressButton('Remove A');

    await pressButton('Save');

    expect(screen.getByText('Next: B')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await pressButton('Remove A');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without asking after the picker changes nothing', async () => {
    await pressButton('Add people');
    await pressButton('Done');

    await pressButton('Cancel');

    expect(screen.getByText('Next: A')).toBeOnTheScreen();
  });

  it('keeps the draft after a failed write', async () => {
    await enterText('Name', 'Monday coffee');
    app.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Monday coffee');
  });
});
