import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function addGroup(groupName, memberNames) {
  await pressButton('Add group');
  await enterText('Name', groupName);
  await pressButton('Add people');
  for (const memberName of memberNames) {
    await enterText('Search or add a name', memberName);
    await pressButton(`Add person “${memberName}”`);
  }
  await pressButton('Done');
  await pressButton('Save');
}

async function recordShout(groupName, payerName) {
  await pressButton(`Record shout for ${groupName}`);
  await pressControl('radio', payerName);
  await pressButton('Save shout');
}

describe('check 5: next to shout', () => {
  it('shows C as next after shouts by A and B', async () => {
    await renderApp();
    await pressTab('Shouts');
    await addGroup('Friday coffee', ['A', 'B', 'C']);

    await recordShout('Friday coffee', 'A');
    await recordShout('Friday coffee', 'B');

    expect(screen.getByText('Next: C')).toBeOnTheScreen();
  });
});
