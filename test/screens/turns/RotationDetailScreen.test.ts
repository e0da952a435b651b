import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { OWNER_ID } from '@/domain/schemas/person';

import { renderRotationDetail } from './renderTurns';
import { getTexts, pressButton, pressControl } from '../../support/interactions';
import { createRotation, createTurnEvent } from '../../support/records';

async function setCurrentMember(name) {
  await pressButton('Set current');
  await pressControl('radio', name);
}

describe.each([
  {
    label: 'Done',
    runAction: () => pressButton('Done'),
    expectedName: 'B',
    expectedEntry: 'A done',
  },
  {
    label: 'Skip',
    runAction: () => pressButton('Skip'),
    expectedName: 'B',
    expectedEntry: 'A skipped',
  },
  {
    label: 'Set current',
    runAction: () => setCurrentMember('C'),
    expectedName: 'C',
    expectedEntry: 'Set to C',
  },
])('$label', ({ runAction, expectedName, expectedEntry }) => {
  let app;

  beforeEach(async () => {
    app = await renderRotationDetail();
    await runAction();
  });

  it(`makes ${expectedName} current`, () => {
    expect(screen.getByLabelText(new RegExp(`^Up now: ${expectedName}`))).toBeOnTheScreen();
  });

  it(`adds "${expectedEntry}" to the history`, () => {
    expect(screen.getByRole('button', { name: expectedEntry })).toHaveTextContent(/Today/);
  });

  it('plays one haptic', () => {
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('can be undone', async () => {
    await pressButton('Undo');

    expect(app.getStoredData()).toMatchObject({ rotations: [{ currentIndex: 0 }], turnEvents: [] });
  });
});

describe('the Set current sheet', () => {
  it('logs nothing when the current member is chosen', async () => {
    await renderRotationDetail();

    await setCurrentMember('A');

    expect(screen.getByText(/^No turns yet/)).toBeOnTheScreen();
  });

  it('stays open when the save fails', async () => {
    const app = await renderRotationDetail();
    app.storage.remainingWriteCount = 0;

    await setCurrentMember('C');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'A' })).toBeChecked();
  });
});

describe('the history', () => {
  it.each([
    ['the owner', OWNER_ID, 'You did it'],
    ['a removed person', 'removed', 'Removed person done'],
  ])('names %s in an entry', async (_, personId, expectedText) => {
    await renderRotationDetail({ turnEvents: [createTurnEvent({ personId })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the done and skipped turns', async () => {
    const turnEvents = ['done', 'skipped', 'set', 'done'].map((action, index) =>
      createTurnEvent({ id: `turn-${index}`, action }),
    );
    await renderRotationDetail({ turnEvents });

    expect(screen.getByText('2 done · 1 skipped')).toBeOnTheScreen();
  });

  it('mounts at most 60 of 500 entries', async () => {
    const turnEvents = Array.from({ length: 500 }, (_, index) =>
      createTurnEvent({ id: `turn-${index}` }),
    );
    await renderRotationDetail({ turnEvents });

    expect(screen.getAllByText('A done').length).toBeLessThanOrEqual(60);
  });

  it('deletes an entry without moving the rotation', async () => {
    await renderRotationDetail({
      rotations: [createRotation({ currentIndex: 1 })],
      turnEvents: [createTurnEvent()],
    });
    await pressButton('A done');

    await pressButton('Delete');

    expect(getTexts('A done')).toEqual([]);
    expect(screen.getByLabelText(/^Up now: B/)).toBeOnTheScreen();
  });
});

describe('deleting a rotation', () => {
  const DATA = { rotations: [createRotation()], turnEvents: [createTurnEvent()] };
  let app;

  beforeEach(async () => {
    app = await renderRotationDetail(DATA);
    await pressButton('Delete Bins out');
  });

  it('states that the history is also deleted', () => {
    expect(screen.getByText(/^Its history entry goes with it/)).toBeOnTheScreen();
  });

  it('deletes the rotation and its history', async () => {
    await pressButton('Delete');

    expect(app.getStoredData()).toMatchObject({ rotations: [], turnEvents: [] });
  });

  it('returns to the list', async () => {
    await pressButton('Delete');

    expect(screen.getByText('No rotations yet')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await pressButton('Delete');

    await pressButton('Undo');

    expect(app.getStoredData()).toMatchObject(DATA);
  });
});
