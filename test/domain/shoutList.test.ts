import { OWNER_ID } from '@/domain/schemas/person';
import { countGroupsWithOwnerNext, listShoutGroups } from '@/domain/shoutList';
import { createTextComparator } from '@/domain/sorting';

import { createShout, createShoutGroup } from '../support/records';

function createGroups(...names) {
  return names.map((name) => createShoutGroup({ id: name, name }));
}

function listGroups(shoutGroups, shouts = [], sortOrder = 'latestShout') {
  return listShoutGroups({ shoutGroups, shouts }, sortOrder, createTextComparator('en-AU'));
}

function getNames(summaries) {
  return summaries.map((summary) => summary.group.name);
}

describe('listShoutGroups', () => {
  it('sorts names ignoring case, with numbers in numeric order', () => {
    const summaries = listGroups(createGroups('Table 10', 'brunch', 'Table 9'), [], 'name');

    expect(getNames(summaries)).toEqual(['brunch', 'Table 9', 'Table 10']);
  });

  it('sorts by latest shout, with groups that have none last', () => {
    const shouts = [
      createShout({ groupId: 'Newer', date: '2027-03-08' }),
      createShout({ groupId: 'Earlier', date: '2027-03-01' }),
    ];

    const summaries = listGroups(createGroups('Empty', 'Earlier', 'Newer'), shouts);

    expect(getNames(summaries)).toEqual(['Newer', 'Earlier', 'Empty']);
  });

  it('breaks a tie on the latest shout by name', () => {
    expect(getNames(listGroups(createGroups('Quiz', 'Brunch')))).toEqual(['Brunch', 'Quiz']);
  });

  it('takes the last inserted shout of the latest date as the latest shout', () => {
    const shouts = [
      createShout({ payerId: 'a', date: '2027-03-08' }),
      createShout({ payerId: 'b', date: '2027-03-08' }),
      createShout({ payerId: 'c', date: '2027-03-01' }),
    ];

    expect(listGroups([createShoutGroup()], shouts)[0].latestShout.payerId).toBe('b');
  });

  it('derives each queue from the shouts of its own group', () => {
    const summaries = listGroups(createGroups('Brunch', 'Quiz'), [
      createShout({ groupId: 'Brunch', payerId: 'a' }),
    ]);

    expect(summaries.map((summary) => summary.queue[0])).toEqual(['b', 'a']);
  });
});

describe('countGroupsWithOwnerNext', () => {
  it('omits a group in which the owner is a member but not next', () => {
    const groups = [
      createShoutGroup({ id: 'coffee', memberIds: [OWNER_ID, 'a'] }),
      createShoutGroup({ id: 'quiz', memberIds: ['a', OWNER_ID] }),
    ];

    expect(countGroupsWithOwnerNext(listGroups(groups))).toBe(1);
  });
});
