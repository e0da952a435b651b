import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/interactions';
import { createPeople } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const SEARCH_LABEL = 'Search or add a name';

const people = createPeople('Zoë', 'Mei Lin');
let app;

function getOptionNames(role, state) {
  return screen.queryAllByRole(role, state).map((option) => option.props.accessibilityLabel);
}

async function submitQuery(query) {
  await enterText(SEARCH_LABEL, query);
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
  await advanceTime();
}

beforeEach(async () => {
  app = await renderApp({ data: { people } });
});

describe('the member picker', () => {
  beforeEach(async () => {
    await pressTab('Shouts');
    await pressButton('Add group');
    await pressButton('Add people');
  });

  it('offers the owner, then people by name, all unselected', () => {
    expect(getOptionNames('checkbox', { checked: false })).toEqual(['You', 'Mei Lin', 'Zoë']);
  });

  it('filters by the query, ignoring case and accents', async () => {
    await enterText(SEARCH_LABEL, 'zoe');

    expect(getOptionNames('checkbox')).toEqual(['Zoë']);
  });

  it('deselects a person on a second press', async () => {
    await pressControl('checkbox', 'Zoë');

    await pressControl('checkbox', 'Zoë');

    expect(screen.getByText('0 chosen')).toBeOnTheScreen();
  });

  it('keeps the selection when it is closed without Done', async () => {
    await pressControl('checkbox', 'Zoë');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Remove Zoë' })).toBeOnTheScreen();
  });

  it('adds and selects a name that is a prefix of an existing name', async () => {
    await enterText(SEARCH_LABEL, 'Mei ');

    await pressButton('Add person “Mei”');

    expect(getOptionNames('checkbox', { checked: true })).toEqual(['Mei']);
  });

  it('adds a new name on submit', async () => {
    await submitQuery(' Sam ');

    expect(app.getStoredData().people.at(-1).name).toBe('Sam');
  });

  it('selects an existing name on submit instead of adding it', async () => {
    await submitQuery('mei  lin');

    expect(getOptionNames('checkbox', { checked: true })).toEqual(['Mei Lin']);
    expect(app.getStoredData().people).toEqual(people);
  });

  it('keeps a person selected once when their name is submitted again', async () => {
    await submitQuery('Zoë');

    await submitQuery('Zoë');

    expect(screen.getByText('1 chosen')).toBeOnTheScreen();
  });

  it('does not add a partly typed existing name on submit', async () => {
    await submitQuery('Mei');

    expect(app.getStoredData().people).toEqual(people);
  });

  it('selects the only partial match on submit', async () => {
    await submitQuery('Mei');

    expect(getOptionNames('checkbox', { checked: true })).toEqual(['Mei Lin']);
  });

  it.each(['Sam', 'Zoë'])('makes the typed name %p a member on Done', async (name) => {
    await enterText(SEARCH_LABEL, name);

    await pressButton('Done');

    expect(screen.getByRole('button', { name: `Remove ${name}` })).toBeOnTheScreen();
  });

  it('adds a typed name on Done if its only partial match is already selected', async () => {
    await pressControl('checkbox', 'Mei Lin');
    await enterText(SEARCH_LABEL, 'Mei');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Remove Mei' })).toBeOnTheScreen();
  });

  it('stays open on Done if the typed name is invalid', async () => {
    await enterText(SEARCH_LABEL, 'x'.repeat(41));

    await pressButton('Done');

    expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
  });

  it('stays open on Done if the typed name cannot be saved', async () => {
    app.storage.remainingWriteCount = 0;
    await enterText(SEARCH_LABEL, 'Sam');

    await pressButton('Done');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('Sam');
  });

  it('ignores a blank name on submit', async () => {
    await submitQuery('  ');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(app.getStoredData().people).toEqual(people);
  });

  it('rejects a name of 41 characters', async () => {
    await submitQuery('x'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
    expect(app.getStoredData().people).toEqual(people);
  });

  it('keeps the typed name after a failed write', async () => {
    app.storage.remainingWriteCount = 0;

    await submitQuery('Sam');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('Sam');
  });
});

describe('the picker for a required person', () => {
  beforeEach(async () => {
    await pressTab('IOUs');
    await pressButton('Add IOU');
    await pressButton(/^Person: /);
  });

  it('offers neither the owner nor "No one"', () => {
    expect(getOptionNames('radio')).toEqual(['Mei Lin', 'Zoë']);
  });

  it('returns the pressed person to the field', async () => {
    await pressControl('radio', 'Zoë');

    expect(screen.getByRole('button', { name: 'Person: Zoë' })).toBeOnTheScreen();
  });

  it('returns an added person to the field', async () => {
    await submitQuery('Sam');

    expect(screen.getByRole('button', { name: 'Person: Sam' })).toBeOnTheScreen();
  });

  it('rejects the label of the owner as a name', async () => {
    await submitQuery('You');

    expect(screen.getByText('Tallymate uses that name itself. Try another')).toBeOnTheScreen();
    expect(app.getStoredData().people).toEqual(people);
  });
});

describe('the picker for an optional person', () => {
  it('clears the field on "No one"', async () => {
    await pressTab('Musts');
    await pressButton('Add must');
    await pressButton('Recommended by: No one');
    await pressControl('radio', 'Zoë');
    await pressButton('Recommended by: Zoë');

    await pressControl('radio', 'No one');

    expect(screen.getByRole('button', { name: 'Recommended by: No one' })).toBeOnTheScreen();
  });
});
