import { screen } from '@testing-library/react-native';

import { getTexts, pressButton } from '../support/interactions';
import { createCategory, createReminder } from '../support/records';
import { renderApp } from '../support/renderApp';

describe('check 4: category deletion', () => {
  it('moves both reminders to Uncategorised', async () => {
    const reminders = [
      createReminder({ categoryId: 'home' }),
      createReminder({ id: 'alarms', title: 'Test smoke alarms', categoryId: 'home' }),
    ];
    await renderApp({ data: { categories: [createCategory()], reminders } });
    await pressButton('Settings');
    await pressButton(/^Categories/);
    await pressButton('Home, 2 reminders');

    await pressButton('Delete category');
    await pressButton('Delete');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.queryByText('Home')).not.toBeOnTheScreen();
    expect(getTexts(/^(Uncategorised|Clean gutters|Test smoke alarms)$/)).toEqual([
      'Uncategorised',
      'Clean gutters',
      'Test smoke alarms',
    ]);
  });
});
