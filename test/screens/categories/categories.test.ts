import { screen } from '@testing-library/react-native';

import { sortCategories } from '@/domain/categories';

import {
  enterText,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '../../support/interactions';
import { createCategory } from '../../support/records';
import { renderApp } from '../../support/renderApp';

let app;

function getStoredCategories() {
  return sortCategories(app.getStoredData().categories);
}

beforeEach(async () => {
  app = await renderApp({
    data: {
      categories: [createCategory(), createCategory({ id: 'car', name: 'Car', sortOrder: 1 })],
    },
  });
  await pressButton('Settings');
  await pressButton(/^Categories/);
});

it('appends a category with its icon and colour', async () => {
  await pressButton('Add category');
  await enterText('Name', 'Pets');
  await pressControl('radio', 'Rose');
  await pressControl('radio', 'Paw');

  await pressButton('Save');

  expect(getStoredCategories()[2]).toMatchObject({ name: 'Pets', color: 'rose', icon: 'pet' });
});

it('rejects an existing name, ignoring case', async () => {
  await pressButton('Add category');
  await enterText('Name', ' HOME ');

  await pressButton('Save');

  expect(screen.getByText('That name is already in use. Try another')).toBeOnTheScreen();
});

it('renames a category to its own name in another case', async () => {
  await pressButton('Home, 0 reminders');
  await enterText('Name', 'HOME');

  await pressButton('Save');

  expect(getStoredCategories()[0].name).toBe('HOME');
});

it('reorders through the accessibility action', async () => {
  await runAccessibilityAction('Reorder Home', 'Move down');

  expect(getStoredCategories().map(({ name }) => name)).toEqual(['Car', 'Home']);
});

it('ignores a move before the first index', async () => {
  await runAccessibilityAction('Reorder Home', 'Move up');

  expect(getStoredCategories().map(({ name }) => name)).toEqual(['Home', 'Car']);
});

it('shows the save error if a reorder fails', async () => {
  app.storage.remainingWriteCount = 0;

  await runAccessibilityAction('Reorder Home', 'Move down');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});
