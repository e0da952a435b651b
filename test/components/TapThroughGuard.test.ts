import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton, pressTab } from '../support/interactions';
import { createMoneyIou, createPeople } from '../support/records';
import { renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp({ data: { people: createPeople('A'), ious: [createMoneyIou()] } });
  await pressTab('IOUs');
  await pressButton(/\$20\.00/);
  await pressButton('Part payment');
  await enterText('Amount', '5');
  fireEvent.press(screen.getByRole('button', { name: 'Save payment' }));
  await advanceTime(0);
});

it('ignores a tap on the button below a sheet that has just closed', async () => {
  await advanceTime(150);

  await pressButton('Settle');

  expect(app.getStoredData().ious[0].status).toBe('open');
});

it('accepts a later tap', async () => {
  await advanceTime(500);

  await pressButton('Settle');

  expect(app.getStoredData().ious[0].status).toBe('settled');
});
