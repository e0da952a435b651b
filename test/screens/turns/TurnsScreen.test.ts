import { fireEvent, screen } from '@testing-library/react-native';

import { OWNER_ID } from '@/domain/schemas/person';

import { renderTurnsTab } from './renderTurns';
import {
  advanceTime,
  getTexts,
  pressButton,
  pressTab,
  selectMenuItem,
} from '../../support/interactions';
import { createRotation, createTurnEvent } from '../../support/records';

const TWO_ROTATIONS = [createRotation(), createRotation({ id: 'dishes', name: 'Dishes' })];

describe('the list', () => {
  it('shows the empty state with no rotations', async () => {
    await renderTurnsTab({ rotations: [] });

    expect(screen.getByText('No rotations yet')).toBeOnTheScreen();
  });

  it('counts the rotations in which the owner is up', async () => {
    await renderTurnsTab({ rotations: [createRotation({ memberIds: [OWNER_ID, 'a'] })] });

    expect(screen.getByText('You’re up in 1 rotation')).toBeOnTheScreen();
  });

  it('sorts by latest activity', async () => {
    const turnEvents = [createTurnEvent({ rotationId: 'dishes' })];
    await renderTurnsTab({ rotations: TWO_ROTATIONS, turnEvents });

    await selectMenuItem('Sort by', 'Latest activity');

    expect(getTexts(/^(Bins out|Dishes)$/)).toEqual(['Dishes', 'Bins out']);
  });
});

it('keeps the sort order after a restart', async () => {
  const turnEvents = [createTurnEvent({ rotationId: 'dishes' })];
  const app = await renderTurnsTab({ rotations: TWO_ROTATIONS, turnEvents });
  await selectMenuItem('Sort by', 'Latest activity');

  await app.restartApp();
  await pressTab('Turns');

  expect(getTexts(/^(Bins out|Dishes)$/)).toEqual(['Dishes', 'Bins out']);
});

describe('a card', () => {
  it('names the waiting members in turn order', async () => {
    await renderTurnsTab({ rotations: [createRotation({ currentIndex: 1 })] });

    expect(screen.getByLabelText('Then C, A')).toBeOnTheScreen();
  });

  it('states that a new rotation has no turns', async () => {
    await renderTurnsTab();

    expect(screen.getByText('No turns yet')).toBeOnTheScreen();
  });

  it.each([
    ['A did it today', 'done', 'a', '2027-03-10T00:01'],
    ['A skipped yesterday', 'skipped', 'a', '2027-03-09T23:59'],
    ['Set to you on 12 Dec 2026', 'set', OWNER_ID, '2026-12-12T12:00'],
  ])('shows the latest event as "%s"', async (expectedText, action, personId, localTime) => {
    const date = new Date(localTime).toISOString();
    await renderTurnsTab({ turnEvents: [createTurnEvent({ action, personId, date })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Done on a card', () => {
  it('states the completed turn and the next member', async () => {
    await renderTurnsTab({ rotations: [createRotation({ memberIds: ['a', OWNER_ID] })] });

    await pressButton('Mark Bins out done');

    expect(screen.getByText('A did it. You’re up')).toBeOnTheScreen();
  });

  it('saves once when the second tap of a double tap reaches another card', async () => {
    const app = await renderTurnsTab({ rotations: TWO_ROTATIONS });

    fireEvent.press(screen.getByRole('button', { name: 'Mark Dishes done' }));
    fireEvent.press(screen.getByRole('button', { name: 'Mark Bins out done' }));
    await advanceTime();

    expect(app.getStoredData().turnEvents).toMatchObject([{ rotationId: 'dishes' }]);
  });

  it('shows the error when the save fails', async () => {
    const app = await renderTurnsTab();
    app.storage.remainingWriteCount = 0;

    await pressButton('Mark Bins out done');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('keeps the current member when the save fails', async () => {
    const app = await renderTurnsTab();
    app.storage.remainingWriteCount = 0;

    await pressButton('Mark Bins out done');

    expect(screen.getByText('Up now: A')).toBeOnTheScreen();
  });
});
