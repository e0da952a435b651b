import { screen } from '@testing-library/react-native';

import { OWNER_ID } from '@/domain/schemas/person';

import { renderShouts } from './renderShouts';
import { getTexts, pressTab, selectMenuItem } from '../../support/interactions';
import { createPeople, createShout, createShoutGroup } from '../../support/records';

it('shows an add prompt when there are no groups', async () => {
  await renderShouts({ shoutGroups: [] });

  expect(screen.getByText('No shout groups yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add group' })).toBeOnTheScreen();
});

it.each([
  ['It’s your shout in 1 group', [OWNER_ID, 'a']],
  ['It’s not your shout', ['a', OWNER_ID]],
])('shows the summary "%s" for the queue %j', async (expectedSummary, memberIds) => {
  await renderShouts({ shoutGroups: [createShoutGroup({ memberIds })] });

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

describe('a group card', () => {
  it.each([
    ['2027-03-10', 'A shouted today'],
    ['2027-03-09', 'A shouted yesterday'],
    ['2026-12-22', 'A shouted on 22 Dec 2026'],
  ])('describes a latest shout on %s as "%s"', async (date, expectedText) => {
    await renderShouts({ shouts: [createShout({ payerId: 'a', date })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the queue after the next payer', async () => {
    await renderShouts({ shouts: [createShout({ payerId: 'a' })] });

    expect(screen.getByLabelText('Then C, A')).toBeOnTheScreen();
  });

  it('shows a count in place of the avatars after the fourth', async () => {
    const people = createPeople(...'ABCDEFG');
    const memberIds = people.map((person) => person.id);

    await renderShouts({ people, shoutGroups: [createShoutGroup({ memberIds })] });

    expect(screen.getByText('+2')).toBeOnTheScreen();
  });
});

describe('sorting', () => {
  const GROUP_NAME_PATTERN = /^(Brunch|Friday coffee)$/;
  const data = {
    shoutGroups: [createShoutGroup({ id: 'brunch', name: 'Brunch' }), createShoutGroup()],
    shouts: [createShout()],
  };

  it('defaults to the latest shout', async () => {
    await renderShouts(data);

    expect(getTexts(GROUP_NAME_PATTERN)).toEqual(['Friday coffee', 'Brunch']);
  });

  it('keeps the order by name after a restart', async () => {
    const app = await renderShouts(data);
    await selectMenuItem('Sort by', 'Name');

    await app.restartApp();
    await pressTab('Shouts');

    expect(getTexts(GROUP_NAME_PATTERN)).toEqual(['Brunch', 'Friday coffee']);
  });
});
