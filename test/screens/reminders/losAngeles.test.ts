/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @timezone America/Los_Angeles
 */
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const data = { reminders: [createReminder({ nextDue: '2027-05-01' })] };

it('lists 2027-05-01 as today when it is already 2 May in UTC', async () => {
  await renderApp({ now: '2027-05-02T03:00Z', data });

  expect(screen.getByText('today · every year')).toBeOnTheScreen();
});

it('shows 2027-05-01 as 1 May in the editor', async () => {
  await renderApp({ data });
  await pressButton('Clean gutters');

  await pressButton('Edit Clean gutters');

  expect(screen.getByRole('button', { name: /^Next due: Sat,? 1 May$/ })).toBeOnTheScreen();
});

it('exports 2027-05-01 unchanged', async () => {
  const { files } = await renderApp({ data });
  await pressButton('Settings');

  await pressButton(/^Export data/);

  const [exportText] = files.cachedFiles.values();
  expect(JSON.parse(exportText).reminders[0].nextDue).toBe('2027-05-01');
});
