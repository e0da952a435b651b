/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @timezone Australia/Sydney
 */
import { pressButton, pressControl } from '../../support/interactions';
import { createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

it('defaults to 5 March at 08:00, when it is still 4 March in UTC', async () => {
  const app = await renderApp({
    now: '2027-03-04T21:00Z',
    data: { reminders: [createReminder()] },
  });
  await pressControl('checkbox', 'Mark Clean gutters done');

  await pressButton('Mark done');

  expect(app.getStoredData().completions[0].doneOn).toBe('2027-03-05');
});
