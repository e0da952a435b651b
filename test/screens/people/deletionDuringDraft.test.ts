import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, pressTab } from '../../support/interactions';
import { createMust, createPeople } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const people = createPeople('A', 'B', 'C');

/** Deletes a person from the open picker, and stays on the People screen. */
async function deletePersonFromPicker(name) {
  await pressButton('Manage people');
  await pressButton(name);
  await pressButton(`Delete ${name}`);
  await pressButton('Delete');
}

describe.each([
  ['shoutGroups', 'Shouts', 'Add group'],
  ['rotations', 'Turns', 'Add rotation'],
])('a draft of a record in %s', (collectionName, tabName, addLabel) => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ data: { people } });
    await pressTab(tabName);
    await pressButton(addLabel);
    await enterText('Name', 'Flatmates');
    await pressButton('Add people');
    for (const { name } of people) await pressControl('checkbox', name);
    await deletePersonFromPicker('B');
  });

  it('is saved without the deleted member', async () => {
    await pressButton('Back');

    await pressButton('Save');

    expect(app.getStoredData()[collectionName]).toMatchObject([{ memberIds: ['a', 'c'] }]);
  });

  it('keeps the member if the deletion is undone', async () => {
    await pressButton('Undo');
    await pressButton('Back');

    await pressButton('Save');

    expect(app.getStoredData()[collectionName]).toMatchObject([{ memberIds: ['a', 'b', 'c'] }]);
  });
});

it('rejects a new IOU whose person was deleted', async () => {
  const app = await renderApp({ data: { people } });
  await pressTab('IOUs');
  await pressButton('Add IOU');
  await enterText('Amount', '20');
  await pressButton(/^Person: /);
  await pressControl('radio', 'B');
  await pressButton('Person: B');
  await deletePersonFromPicker('B');
  await pressButton('Back');

  await pressButton('Save');

  expect(screen.getByText('Choose a person')).toBeOnTheScreen();
  expect(app.getStoredData().ious).toEqual([]);
});

it('keeps a person who was removed before the editor opened', async () => {
  const app = await renderApp({
    data: { people, musts: [createMust({ recommenderId: 'deleted' })] },
  });
  await pressTab('Musts');
  await pressButton(/^Piranesi/);
  await pressButton('Edit Piranesi');
  await enterText('Title', 'Middlemarch');
  await pressButton('Recommended by: Removed person');
  await deletePersonFromPicker('B');
  await pressButton('Back');

  await pressButton('Save');

  expect(app.getStoredData().musts).toMatchObject([
    { title: 'Middlemarch', recommenderId: 'deleted' },
  ]);
});
