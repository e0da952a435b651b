import { screen } from '@testing-library/react-native';

import { renderPeople } from './renderPeople';
import { enterText, getTexts, pressButton } from '../../support/interactions';
import {
  createItemIou,
  createMoneyIou,
  createPeople,
  createShoutGroup,
} from '../../support/records';

describe('the list', () => {
  it('shows an add prompt when there are no people', async () => {
    await renderPeople();

    expect(screen.getByText('No people yet')).toBeOnTheScreen();
  });

  it('sorts by name, ignoring case', async () => {
    await renderPeople({ people: createPeople('Theo', 'mei', 'Noor') });

    expect(getTexts(/^(Theo|mei|Noor)$/)).toEqual(['mei', 'Noor', 'Theo']);
  });

  it('summarises where a person is used', async () => {
    await renderPeople({
      people: createPeople('A', 'B', 'C'),
      shoutGroups: [createShoutGroup()],
      ious: [createMoneyIou(), createItemIou()],
    });

    expect(screen.getByRole('button', { name: 'A' })).toHaveTextContent(
      /1 shout group · 2 open IOUs/,
    );
  });
});

describe('a list of 200 people', () => {
  beforeEach(async () => {
    const names = Array.from({ length: 200 }, (_, index) => `Guest ${index}`);
    await renderPeople({ people: createPeople(...names) });
  });

  it('mounts at most 60 rows', () => {
    expect(screen.getAllByText(/^Guest/).length).toBeLessThanOrEqual(60);
  });

  it('filters by the query', async () => {
    await enterText('Search people', '150');

    expect(getTexts(/^Guest/)).toEqual(['Guest 150']);
  });

  it('shows a message when no name matches', async () => {
    await enterText('Search people', 'Zoe');

    expect(screen.getByText('No one by that name')).toBeOnTheScreen();
  });
});

describe('adding a person', () => {
  let app;

  beforeEach(async () => {
    app = await renderPeople({ people: createPeople('Sam') });
    await pressButton('Add person');
  });

  it('shows the person in the list', async () => {
    await enterText('Name', 'Mei');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Mei' })).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Enter a name'],
    ['SAM', 'That name is already in use. Try another'],
    ['you', 'Tallymate uses that name itself. Try another'],
    ['Removed person', 'Tallymate uses that name itself. Try another'],
  ])('rejects the name "%s"', async (name, expectedError) => {
    await enterText('Name', name);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.getStoredData().people).toEqual(createPeople('Sam'));
  });

  it('keeps the name after a failed write', async () => {
    await enterText('Name', 'Mei');
    app.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mei');
  });
});

it('prefills Add person with a query that has no match', async () => {
  await renderPeople({ people: createPeople(...'ABCDEFGHIJ') });
  await enterText('Search people', 'Sam');

  await pressButton('Add person');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});
