import { screen } from '@testing-library/react-native';

import { OWNER_ID } from '@/domain/schemas/person';

import { pressButton } from '../../support/interactions';
import { createPeople, createRotation } from '../../support/records';
import { renderPeople } from '../people/renderPeople';

async function renderMemberDetail(memberIds) {
  await renderPeople({
    people: createPeople('Mei', 'Sam'),
    rotations: [createRotation({ memberIds })],
  });
  await pressButton('Sam');
}

describe('a rotation on the detail screen of a member', () => {
  it.each([
    ['Up now', ['sam', 'mei']],
    ['Up after Mei', [OWNER_ID, 'mei', 'sam']],
    ['Up after you', [OWNER_ID, 'sam']],
  ])('shows "%s" for the members %j', async (expectedText, memberIds) => {
    await renderMemberDetail(memberIds);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the rotation', async () => {
    await renderMemberDetail(['sam', 'mei']);

    await pressButton('Bins out');

    expect(screen.getByRole('heading', { name: 'Bins out' })).toBeOnTheScreen();
  });
});
