import * as fc from 'fast-check';

import {
  addRotation,
  deleteRotation,
  getCurrentMemberId,
  getNextMemberId,
  getPrecedingMemberId,
  getWaitingMemberIds,
  rotationInputSchema,
  updateRotation,
  updateRotationMembers,
} from '@/domain/rotations';
import { rotationSchema } from '@/domain/schemas/rotation';

import { createData, createRotation, createTurnEvent } from '../support/records';

const MEMBER_IDS = ['a', 'b', 'c', 'd'];

function createRotationAt(currentId) {
  return createRotation({ memberIds: MEMBER_IDS, currentIndex: MEMBER_IDS.indexOf(currentId) });
}

describe('updateRotationMembers', () => {
  it.each([
    ['an earlier member is removed', ['b', 'c', 'd']],
    ['a later member is removed', ['a', 'b', 'c']],
    ['a member is added before it', ['e', 'a', 'b', 'c', 'd']],
    ['the members are reordered', ['c', 'd', 'b', 'a']],
  ])('keeps the current member when %s', (_, memberIds) => {
    const rotation = updateRotationMembers(createRotationAt('c'), memberIds);

    expect(getCurrentMemberId(rotation)).toBe('c');
  });

  it('keeps the index when only the current member is removed', () => {
    const rotation = updateRotationMembers(createRotationAt('b'), ['a', 'c', 'd']);

    expect(rotation.currentIndex).toBe(1);
  });

  it('wraps to the first member when the last member is current and is removed', () => {
    const rotation = updateRotationMembers(createRotationAt('d'), ['a', 'b', 'c']);

    expect(getCurrentMemberId(rotation)).toBe('a');
  });

  it('selects the next member when the current member and an earlier one are removed', () => {
    const rotation = updateRotationMembers(createRotationAt('c'), ['b', 'd']);

    expect(getCurrentMemberId(rotation)).toBe('d');
  });

  it('selects the next member by the previous order when the members are also reordered', () => {
    const rotation = updateRotationMembers(createRotationAt('b'), ['d', 'a', 'c']);

    expect(getCurrentMemberId(rotation)).toBe('c');
  });

  it('selects the first member when every member is replaced', () => {
    const rotation = updateRotationMembers(createRotationAt('d'), ['x', 'y']);

    expect(getCurrentMemberId(rotation)).toBe('x');
  });

  it('returns a valid rotation for any member list', () => {
    const memberLists = fc.shuffledSubarray([...MEMBER_IDS, 'e', 'f'], { minLength: 2 });

    fc.assert(
      fc.property(fc.constantFrom(...MEMBER_IDS), memberLists, (currentId, memberIds) => {
        const rotation = updateRotationMembers(createRotationAt(currentId), memberIds);

        expect(rotationSchema.parse(rotation).memberIds).toEqual(memberIds);
      }),
      { seed: 1 },
    );
  });
});

describe('turn order', () => {
  it('lists the waiting members from the one after the current member', () => {
    expect(getWaitingMemberIds(createRotationAt('c'))).toEqual(['d', 'a', 'b']);
  });

  it('returns the first member as the one after the last', () => {
    expect(getNextMemberId(createRotationAt('d'))).toBe('a');
  });

  it('returns the last member as the one before the first', () => {
    expect(getPrecedingMemberId(createRotationAt('b'), 'a')).toBe('d');
  });
});

describe('rotationInputSchema', () => {
  it.each([
    ['a name of only whitespace', { name: '  ' }, 'nameRequired'],
    ['a name of 41 characters', { name: 'x'.repeat(41) }, 'tooLong'],
    ['a single member', { memberIds: ['a'] }, 'tooFewMembers'],
  ])('rejects %s', (_, overrides, expectedCode) => {
    const { error } = rotationInputSchema.safeParse(createRotation(overrides));

    expect(error.issues.map((issue) => issue.message)).toEqual([expectedCode]);
  });
});

describe('addRotation', () => {
  it('makes the first member current', () => {
    const input = { name: 'Dishes', memberIds: ['b', 'a'] };

    const { rotations } = addRotation(createData(), input, 'dishes', new Date(0));

    expect(getCurrentMemberId(rotations[0])).toBe('b');
  });
});

describe('updateRotation', () => {
  it('applies the name and the member order', () => {
    const data = createData({ rotations: [createRotation()] });
    const input = { name: 'Recycling', memberIds: ['c', 'a'] };

    const { rotations } = updateRotation(data, 'bins', input);

    expect(rotations).toEqual([createRotation({ ...input, currentIndex: 1 })]);
  });
});

describe('deleteRotation', () => {
  it('deletes the rotation with its own events only', () => {
    const otherRotation = createRotation({ id: 'dishes' });
    const otherEvent = createTurnEvent({ id: 'other', rotationId: 'dishes' });
    const data = createData({
      rotations: [createRotation(), otherRotation],
      turnEvents: [createTurnEvent(), otherEvent],
    });

    expect(deleteRotation(data, 'bins')).toEqual({
      rotations: [otherRotation],
      turnEvents: [otherEvent],
    });
  });
});
