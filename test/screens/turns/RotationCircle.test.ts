import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderRotationDetail } from './renderTurns';
import { getTexts, pressButton } from '../../support/interactions';
import { createPeople, createRotation, createTurnEvent } from '../../support/records';

/** Renders a rotation with one member per item of `names`, an array or a string of initials. */
function renderMembers(names, currentIndex = 0, turnEvents = []) {
  const people = createPeople(...names);
  const rotation = createRotation({ memberIds: people.map(({ id }) => id), currentIndex });
  return renderRotationDetail({ people, rotations: [rotation], turnEvents });
}

/** Returns the degrees of each `rotate` in the member's transform. */
function getRotateDegrees(personId) {
  const { style } = screen.getByTestId(`circle-member-${personId}`).props;
  return StyleSheet.flatten(style)
    .transform.filter(({ rotate }) => rotate)
    .map(({ rotate }) => parseFloat(rotate));
}

/** Returns the member's position in degrees clockwise from the top. */
function getAngle(personId) {
  return getRotateDegrees(personId)[0];
}

describe('the circle', () => {
  it('spaces the members evenly, with the current member at the top', async () => {
    await renderMembers('ABCD', 1);

    expect(['a', 'b', 'c', 'd'].map(getAngle)).toEqual([-90, 0, 90, 180]);
  });

  it('keeps an avatar upright', async () => {
    await renderMembers('ABCD');

    expect(getRotateDegrees('b')).toEqual([90, -90]);
  });

  it('turns one step forward from the last member to the first', async () => {
    await renderMembers('ABCD', 3);

    await pressButton('Done');

    expect(getAngle('d')).toBe(-90);
  });

  it('keeps turning forward with two members', async () => {
    await renderMembers('AB');

    await pressButton('Done');
    await pressButton('Skip');

    expect(getAngle('a')).toBe(-360);
  });

  it.each(['AB', 'ABCD'])('turns backward on Undo with members %s', async (initials) => {
    await renderMembers(initials);
    await pressButton('Done');

    await pressButton('Undo');

    expect(getAngle('a')).toBe(0);
  });

  it('turns forward after a history entry is deleted', async () => {
    await renderMembers('ABCD', 1, [createTurnEvent()]);
    await pressButton('A done');
    await pressButton('Delete');

    await pressButton('Done');

    expect(getAngle('b')).toBe(-90);
  });

  it('keeps the current member at the top after another member is removed', async () => {
    await renderMembers('ABCD', 1);
    await pressButton('Done');
    await pressButton('Edit Bins out');
    await pressButton('Remove A');

    await pressButton('Save');

    expect(getAngle('c')).toBe(0);
  });

  it('holds eight members', async () => {
    await renderMembers('ABCDEFGH');

    expect(screen.getAllByTestId(/^circle-member-/)).toHaveLength(8);
  });

  it('holds a name of 20 characters', async () => {
    await renderMembers(['A', 'B'.repeat(20)]);

    expect(screen.getAllByTestId(/^circle-member-/)).toHaveLength(2);
  });

  it('is replaced by a list if a name has 21 characters', async () => {
    await renderMembers(['A', 'B'.repeat(21)]);

    expect(screen.getByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
  });
});

describe('a rotation of nine members', () => {
  beforeEach(() => renderMembers('ABCDEFGHI', 7));

  it('names the current member in a card', () => {
    expect(screen.getByText('Up now: H')).toBeOnTheScreen();
  });

  it('lists the other members in turn order', () => {
    expect(getTexts(/^[A-I]$/).join('')).toBe('IABCDEFG');
  });
});
