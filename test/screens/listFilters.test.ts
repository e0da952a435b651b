import { screen } from '@testing-library/react-native';

import { createExportFile } from '@/domain/exportSerialization';

import { createSamIou, renderIous } from './ious/renderIous';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  runAccessibilityAction,
} from '../support/interactions';
import {
  createCategory,
  createData,
  createPeople,
  createReminder,
  SETTLED,
} from '../support/records';
import { renderApp } from '../support/renderApp';

describe('the category filter', () => {
  beforeEach(async () => {
    const reminders = [createReminder({ categoryId: 'home' })];
    await renderApp({ data: { categories: [createCategory()], reminders } });
    await pressButton('Home');
  });

  it('resets if it would hide a new reminder', async () => {
    await pressButton('Add reminder');
    await enterText('Title', 'Rotate tyres');
    await pressButton('Category: Home');
    await pressControl('radio', 'Uncategorised');

    await pressButton('Save');

    expect(screen.getByText('Rotate tyres')).toBeOnTheScreen();
  });

  it('resets when the last reminder is deleted', async () => {
    await runAccessibilityAction('Clean gutters', 'Delete');
    await pressButton('Delete');

    await pressButton('Add reminder');

    expect(screen.getByRole('button', { name: 'Category: Uncategorised' })).toBeOnTheScreen();
  });
});

describe('the IOU filter', () => {
  beforeEach(() =>
    renderIous({ ious: [createSamIou(), createSamIou({ id: 'taxi', personId: 'priya' })] }),
  );

  it('follows a listed IOU whose direction is edited', async () => {
    await pressButton('Sam');
    await pressButton('Edit');
    await pressButton('I owe');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByText('Sam')).toBeOnTheScreen();
  });

  it('stays on the open IOUs when one is settled', async () => {
    await runAccessibilityAction('Sam', 'Settle');

    expect(screen.getByText('Priya')).toBeOnTheScreen();
  });
});

describe('with open IOUs only under I owe', () => {
  const ious = [createSamIou({ direction: 'iOwe' }), createSamIou({ ...SETTLED, id: 'taxi' })];

  it('lists them at launch', async () => {
    await renderIous({ ious });

    expect(screen.getByText('Sam')).toBeOnTheScreen();
  });

  it('lists them after a restore', async () => {
    const app = await renderIous({ people: [] });
    const fileData = createData({ people: createPeople('Sam'), ious });
    app.files.setPickedText(createExportFile(fileData, new Date()).text);
    await pressButton('Settings');
    await pressButton('Restore from a file');
    await pressButton('Choose a file');

    await pressButton('Restore');
    await pressTab('IOUs');

    expect(screen.getByText('Sam')).toBeOnTheScreen();
  });
});
