import { useEntryPresentation } from '@/screens/search/useEntryPresentation';

import { enterText, pressButton } from '../../support/interactions';
import { createReminder } from '../../support/records';
import { renderApp } from '../../support/renderApp';

jest.mock('@/screens/search/useEntryPresentation', () => ({
  useEntryPresentation: jest.fn(
    jest.requireActual('@/screens/search/useEntryPresentation').useEntryPresentation,
  ),
}));

it('renders only the result whose record was saved', async () => {
  await renderApp({
    data: { reminders: [createReminder(), createReminder({ id: 'oven', title: 'Clean oven' })] },
  });
  await pressButton('Search');
  await enterText('Search', 'clean');
  await pressButton(/oven/);
  await pressButton('Edit Clean oven');
  await enterText('Title', 'Clean the oven');
  jest.clearAllMocks();

  await pressButton('Save');
  await pressButton('Back');

  expect(useEntryPresentation.mock.calls.map(([entry]) => entry.record.id)).toEqual(['oven']);
});
