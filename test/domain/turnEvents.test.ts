import {
  advanceRotation,
  deleteTurnEvent,
  getTurnHistory,
  setCurrentMember,
} from '@/domain/turnEvents';

import { createData, createRotation, createTurnEvent } from '../support/records';

const NOW = new Date('2027-03-10T04:00:00.000Z');

function createRotationData(currentIndex) {
  return createData({ rotations: [createRotation({ memberIds: ['a', 'b', 'c'], currentIndex })] });
}

describe.each(['done', 'skipped'])('advanceRotation with the %s action', (action) => {
  it('logs the action for the current member', () => {
    const { turnEvents } = advanceRotation(createRotationData(1), 'bins', action, 'turn', NOW);

    expect(turnEvents).toEqual([
      createTurnEvent({ personId: 'b', action, date: NOW.toISOString() }),
    ]);
  });

  it('increments currentIndex', () => {
    const { rotations } = advanceRotation(createRotationData(1), 'bins', action, 'turn', NOW);

    expect(rotations[0].currentIndex).toBe(2);
  });

  it('wraps currentIndex to 0 after the last member', () => {
    const { rotations } = advanceRotation(createRotationData(2), 'bins', action, 'turn', NOW);

    expect(rotations[0].currentIndex).toBe(0);
  });
});

describe('setCurrentMember', () => {
  it('makes the chosen member current', () => {
    const { rotations } = setCurrentMember(createRotationData(0), 'bins', 'c', 'turn', NOW);

    expect(rotations[0].currentIndex).toBe(2);
  });

  it('logs a set event for the chosen member', () => {
    const { turnEvents } = setCurrentMember(createRotationData(0), 'bins', 'c', 'turn', NOW);

    expect(turnEvents).toEqual([
      createTurnEvent({ personId: 'c', action: 'set', date: NOW.toISOString() }),
    ]);
  });

  it('throws for a person who is not a member', () => {
    expect(() => setCurrentMember(createRotationData(0), 'bins', 'x', 'turn', NOW)).toThrow(
      'Member not found: rotationId=bins, personId=x',
    );
  });
});

describe('deleteTurnEvent', () => {
  it('changes only the events', () => {
    const data = { ...createRotationData(1), turnEvents: [createTurnEvent()] };

    expect(deleteTurnEvent(data, 'turn')).toEqual({ turnEvents: [] });
  });
});

describe('getTurnHistory', () => {
  const getHistoryIds = (...events) =>
    getTurnHistory(events.map(createTurnEvent), 'bins').map((event) => event.id);

  it('omits the events of other rotations', () => {
    expect(getHistoryIds({ id: 'own' }, { id: 'other', rotationId: 'dishes' })).toEqual(['own']);
  });

  it('sorts the newest event first', () => {
    const historyIds = getHistoryIds(
      { id: 'newer', date: '2027-03-02T00:00:00.000Z' },
      { id: 'older', date: '2027-03-01T00:00:00.000Z' },
    );

    expect(historyIds).toEqual(['newer', 'older']);
  });

  it('sorts the event recorded last first among equal instants', () => {
    expect(getHistoryIds({ id: 'first' }, { id: 'second' })).toEqual(['second', 'first']);
  });

  it('compares instants that have different offsets', () => {
    const historyIds = getHistoryIds(
      { id: 'newer', date: '2027-03-01T23:00:00Z' },
      { id: 'older', date: '2027-03-02T08:00:00+11:00' },
    );

    expect(historyIds).toEqual(['newer', 'older']);
  });
});
