import { countOwnerTurns, listRotations } from '@/domain/rotationList';
import { OWNER_ID } from '@/domain/schemas/person';
import { createTextComparator } from '@/domain/sorting';

import { createRotation, createTurnEvent } from '../support/records';

const compareText = createTextComparator('en-AU');

function listNames(rotations, turnEvents, sortOrder) {
  return listRotations({ rotations, turnEvents }, sortOrder, compareText).map(
    ({ rotation }) => rotation.name,
  );
}

function getLatestEventId(...events) {
  const data = { rotations: [createRotation()], turnEvents: events.map(createTurnEvent) };
  return listRotations(data, 'name', compareText)[0].latestEvent.id;
}

describe('listRotations', () => {
  it('sorts by name, ignoring case, with numbers in numeric order', () => {
    const rotations = ['Floor 10', 'floor 2', 'Bins'].map((name) =>
      createRotation({ id: name, name }),
    );

    expect(listNames(rotations, [], 'name')).toEqual(['Bins', 'floor 2', 'Floor 10']);
  });

  it('sorts the rotation with the latest event first', () => {
    const rotations = [createRotation(), createRotation({ id: 'dishes', name: 'Dishes' })];
    const turnEvents = [
      createTurnEvent({ id: 'newer', rotationId: 'dishes', date: '2027-03-02T00:00:00.000Z' }),
      createTurnEvent({ id: 'older', rotationId: 'bins', date: '2027-03-01T00:00:00.000Z' }),
    ];

    expect(listNames(rotations, turnEvents, 'latestActivity')).toEqual(['Dishes', 'Bins out']);
  });

  it('counts creation as the activity of a rotation with no events', () => {
    const rotations = [
      createRotation(),
      createRotation({ id: 'dishes', name: 'Dishes', createdAt: '2027-03-05T00:00:00.000Z' }),
    ];
    const turnEvents = [createTurnEvent({ date: '2027-03-01T00:00:00.000Z' })];

    expect(listNames(rotations, turnEvents, 'latestActivity')).toEqual(['Dishes', 'Bins out']);
  });

  it('selects the latest event by instant, whatever its offset', () => {
    const latestEventId = getLatestEventId(
      { id: 'newer', date: '2027-03-01T23:00:00Z' },
      { id: 'older', date: '2027-03-02T08:00:00+11:00' },
    );

    expect(latestEventId).toBe('newer');
  });

  it('selects the event recorded last among equal instants', () => {
    expect(getLatestEventId({ id: 'first' }, { id: 'second' })).toBe('second');
  });
});

describe('countOwnerTurns', () => {
  it('counts only the rotations in which the owner is current', () => {
    const rotations = [0, 1].map((currentIndex) =>
      createRotation({ memberIds: [OWNER_ID, 'a'], currentIndex }),
    );

    expect(countOwnerTurns(rotations)).toBe(1);
  });
});
