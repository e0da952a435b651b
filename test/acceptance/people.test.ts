import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { createPeople, createRotation } from '../support/records';
import { renderApp } from '../support/renderApp';

describe('check 11: protected person', () => {
  const people = createPeople('A', 'B', 'C');
  let app;

  beforeEach(async () => {
    app = await renderApp({ data: { people, rotations: [createRotation({ name: 'Bins out' })] } });
    await pressButton('Settings');
    await pressButton(/^People/);
    await pressButton('B');
    await pressButton('Delete B');
  });

  it('blocks the deletion of a rotation member', async () => {
    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();

    await pressButton('OK');

    expect(app.getStoredData().people).toEqual(people);
  });

  it('names the rotation in the message', () => {
    expect(screen.getByText('Can’t delete “B” yet')).toBeOnTheScreen();
    expect(screen.getByText('Bins out')).toBeOnTheScreen();
  });
});
