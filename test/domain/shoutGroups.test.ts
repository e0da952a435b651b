import { deleteShoutGroup, shoutGroupInputSchema, updateShoutGroup } from '@/domain/shoutGroups';

import { createData, createShout, createShoutGroup } from '../support/records';

describe('shoutGroupInputSchema', () => {
  it.each([
    ['a blank name', { name: '  ' }, 'nameRequired'],
    ['a name of 41 characters', { name: 'x'.repeat(41) }, 'tooLong'],
    ['one member', { memberIds: ['a'] }, 'tooFewMembers'],
  ])('rejects %s', (_description, overrides, expectedCode) => {
    const result = shoutGroupInputSchema.safeParse(createShoutGroup(overrides));

    expect(result.error.issues).toMatchObject([{ message: expectedCode }]);
  });
});

describe('updateShoutGroup', () => {
  it('changes no shout when a payer leaves the group', () => {
    const data = createData({
      shoutGroups: [createShoutGroup()],
      shouts: [createShout({ payerId: 'a' })],
    });
    const input = { name: 'Lunch', kind: 'meal', memberIds: ['c', 'b'] };

    expect(updateShoutGroup(data, 'coffee', input)).toEqual({
      shoutGroups: [createShoutGroup(input)],
    });
  });
});

describe('deleteShoutGroup', () => {
  it('deletes only the group and its own shouts', () => {
    const otherGroup = createShoutGroup({ id: 'quiz' });
    const otherShout = createShout({ id: 'other', groupId: 'quiz' });
    const data = createData({
      shoutGroups: [createShoutGroup(), otherGroup],
      shouts: [createShout(), otherShout],
    });

    expect(deleteShoutGroup(data, 'coffee')).toEqual({
      shoutGroups: [otherGroup],
      shouts: [otherShout],
    });
  });
});
