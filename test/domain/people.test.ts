import {
  createPersonNameSchema,
  deletePerson,
  getRecommendations,
  isRemovedPerson,
} from '@/domain/people';
import { getPersonUsage } from '@/domain/personUsage';
import { OWNER_ID } from '@/domain/schemas/person';

import {
  createData,
  createItemIou,
  createMoneyIou,
  createMust,
  createPeople,
  createRotation,
  createShout,
  createShoutGroup,
  createTurnEvent,
} from '../support/records';

const people = createPeople('A', 'B', 'C');

describe('createPersonNameSchema', () => {
  const parseName = (name, editedId) =>
    createPersonNameSchema(createPeople('Sam'), ['You'], editedId).safeParse(name);

  it('trims a name', () => {
    expect(parseName('  Mei ').data).toBe('Mei');
  });

  it('accepts a name of 40 characters', () => {
    expect(parseName('x'.repeat(40)).success).toBe(true);
  });

  it('accepts a change of case in the name of the edited person', () => {
    expect(parseName('SAM', 'sam').data).toBe('SAM');
  });

  it.each([
    ['a blank name', '  ', 'nameRequired'],
    ['a name of 41 characters', 'x'.repeat(41), 'tooLong'],
    ['an existing name in another case', 'sam', 'duplicateName'],
    ['a reserved name in another case', ' YOU ', 'reservedName'],
  ])('rejects %s', (_description, name, expectedCode) => {
    expect(parseName(name).error.issues).toMatchObject([{ message: expectedCode }]);
  });
});

describe('isRemovedPerson', () => {
  it.each([
    [false, 'a'],
    [false, OWNER_ID],
    [true, 'deleted'],
  ])('returns %s for the id "%s"', (expectedResult, personId) => {
    expect(isRemovedPerson(people, personId)).toBe(expectedResult);
  });
});

describe('getPersonUsage', () => {
  it('omits the records of other people', () => {
    const data = createData({
      shoutGroups: [createShoutGroup({ memberIds: ['a', 'b'] })],
      rotations: [createRotation({ memberIds: ['a', 'b'] })],
      ious: [createMoneyIou({ personId: 'a' })],
    });

    expect(getPersonUsage(data, 'c')).toEqual({ shoutGroups: [], rotations: [], openIous: [] });
  });

  it('orders open IOUs newest first', () => {
    const olderIou = createMoneyIou({ date: '2027-03-01' });
    const newerIou = createItemIou({ date: '2027-03-02' });

    const usage = getPersonUsage(createData({ ious: [olderIou, newerIou] }), 'a');

    expect(usage.openIous).toEqual([newerIou, olderIou]);
  });
});

describe('getRecommendations', () => {
  it('orders to do before done, then newest first', () => {
    const musts = [
      createMust({ id: 'older', addedAt: '2027-01-01T00:00:00.000Z' }),
      createMust({ id: 'newer', addedAt: '2027-02-01T00:00:00.000Z' }),
      createMust({ id: 'done', addedAt: '2027-03-01T00:00:00.000Z', status: 'done' }),
    ].map((must) => ({ ...must, recommenderId: 'a' }));

    expect(getRecommendations(musts, 'a').map((must) => must.id)).toEqual([
      'newer',
      'older',
      'done',
    ]);
  });

  it('omits the recommendations of other people', () => {
    expect(getRecommendations([createMust({ recommenderId: 'b' })], 'a')).toEqual([]);
  });
});

describe('deletePerson', () => {
  it.each([
    ['a shout group', { shoutGroups: [createShoutGroup()] }],
    ['a rotation', { rotations: [createRotation()] }],
    ['an open IOU', { ious: [createItemIou()] }],
  ])('throws for a person in %s', (_description, records) => {
    expect(() => deletePerson(createData({ people, ...records }), 'a')).toThrow('personId=a');
  });

  it('changes no past record of the deleted person', () => {
    const data = createData({
      people,
      shouts: [createShout({ payerId: 'a' })],
      turnEvents: [createTurnEvent({ personId: 'a' })],
      ious: [createMoneyIou({ personId: 'a', status: 'settled', settledAt: '2027-03-02' })],
      musts: [createMust({ recommenderId: 'a' })],
    });

    expect(deletePerson(data, 'a')).toEqual({ people: createPeople('B', 'C') });
  });
});
