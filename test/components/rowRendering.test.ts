import { QueueCard } from '@/components/list/QueueCard';
import { SwipeRow } from '@/components/list/SwipeRow';

import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../support/interactions';
import {
  createMoneyIou,
  createMust,
  createPeople,
  createReminder,
  createRotation,
  createShoutGroup,
} from '../support/records';
import { renderApp } from '../support/renderApp';

jest.mock('@/components/list/SwipeRow', () => ({
  SwipeRow: jest.fn(jest.requireActual('@/components/list/SwipeRow').SwipeRow),
}));
jest.mock('@/components/list/QueueCard', () => ({
  QueueCard: jest.fn(jest.requireActual('@/components/list/QueueCard').QueueCard),
}));

const TAB_PRELOAD_DURATION_MS = 5000;

/** Presses the button and returns the ids of the records whose rows rendered, in any tab. */
async function getIdsRenderedByPress(buttonName) {
  jest.clearAllMocks();
  await pressButton(buttonName);
  const renderCalls = [...SwipeRow.mock.calls, ...QueueCard.mock.calls];
  return [...new Set(renderCalls.map(([props]) => props.recordId))];
}

beforeEach(async () => {
  await renderApp({
    data: {
      people: createPeople('A', 'B', 'C'),
      reminders: [createReminder(), createReminder({ id: 'tyres', title: 'Rotate tyres' })],
      shoutGroups: [createShoutGroup(), createShoutGroup({ id: 'quiz', name: 'Quiz night' })],
      rotations: [createRotation(), createRotation({ id: 'dishes', name: 'Dishes' })],
      ious: [createMoneyIou(), createMoneyIou({ id: 'taxi', amount: 35 })],
      musts: [createMust(), createMust({ id: 'overstory', title: 'The Overstory' })],
    },
  });
  await advanceTime(TAB_PRELOAD_DURATION_MS);
});

it('renders only the completed reminder', async () => {
  await pressControl('checkbox', 'Mark Clean gutters done');

  expect(await getIdsRenderedByPress('Mark done')).toEqual(['gutters']);
});

it('renders only the group of a recorded shout', async () => {
  await pressTab('Shouts');
  await pressButton('Record shout for Quiz night');

  expect(await getIdsRenderedByPress('Save shout')).toEqual(['quiz']);
});

it('renders only the advanced rotation', async () => {
  await pressTab('Turns');

  expect(await getIdsRenderedByPress('Mark Bins out done')).toEqual(['bins']);
});

it('renders only the IOU of a repayment', async () => {
  await pressTab('IOUs');
  await pressButton(/\$35\.00/);
  await pressButton('Part payment');
  await enterText('Amount', '5');

  expect(await getIdsRenderedByPress('Save payment')).toEqual(['taxi']);
});

it('renders only the completed must', async () => {
  await pressTab('Musts');
  await pressControl('checkbox', 'Mark Piranesi done');

  expect(await getIdsRenderedByPress('Mark done')).toEqual(['piranesi']);
});

it('renders no row after a person is added', async () => {
  await pressButton('Settings');
  await pressButton(/^People/);
  await pressButton('Add person');
  await enterText('Name', 'D');

  expect(await getIdsRenderedByPress('Save')).toEqual([]);
});

it('renders no row that omits a renamed person', async () => {
  await pressButton('Settings');
  await pressButton(/^People/);
  await pressButton(/^C\b/);
  await pressButton('Edit C');
  await enterText('Name', 'Cleo');

  expect(await getIdsRenderedByPress('Save')).toEqual([]);
});
