import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { lightColors } from '@/theme/colors';

import { createSamIou, renderIous } from './renderIous';
import {
  getTexts,
  pressButton,
  pressTab,
  runAccessibilityAction,
  selectMenuItem,
} from '../../support/interactions';
import { createItemIou, createRepayment, SETTLED } from '../../support/records';

describe('empty states', () => {
  it('prompts for the first IOU', async () => {
    await renderIous();

    expect(screen.getByText('No IOUs yet')).toBeOnTheScreen();
  });

  it('has its own text for the I owe segment', async () => {
    await renderIous({ ious: [createSamIou()] });

    await pressTab('I owe');

    expect(screen.getByText('You don’t owe anything')).toBeOnTheScreen();
  });

  it('applies the Settled filter only to the selected segment', async () => {
    await renderIous({ ious: [createSamIou({ ...SETTLED, direction: 'iOwe' })] });

    await pressButton('Settled');

    expect(screen.getByText('Nothing settled yet')).toBeOnTheScreen();
  });
});

describe('totals', () => {
  it('shows each currency and the item count', async () => {
    const ious = [
      createSamIou({ id: 'ramen', amount: 3000, currency: 'JPY' }),
      createSamIou({ id: 'museum', amount: 14, currency: 'EUR' }),
      createSamIou({ id: 'loan', amount: 200 }),
      createSamIou({ id: 'taxi', amount: 20 }),
      createItemIou({ personId: 'sam' }),
    ];

    await renderIous({ ious, repayments: [createRepayment({ amount: 75 })] });

    expect(screen.getByText('$145.00')).toBeOnTheScreen();
    expect(screen.getByText('plus EUR 14.00, JPY 3,000 and 1 item')).toBeOnTheScreen();
  });

  it('counts the overdue and open IOUs of both segments in the header', async () => {
    const overdueIou = createSamIou({ id: 'parking', direction: 'iOwe', dueDate: '2027-03-09' });

    await renderIous({ ious: [createSamIou(), overdueIou] });

    expect(screen.getByText('1 overdue · 2 open')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('shows the remainder and the original amount after a repayment', async () => {
    await renderIous({ ious: [createSamIou()], repayments: [createRepayment({ amount: 5 })] });

    expect(screen.getByRole('button', { name: 'Sam' })).toHaveTextContent(/\$15\.00of \$20\.00/);
  });

  it('shows the person, date and due text of an item', async () => {
    await renderIous({ ious: [createItemIou({ personId: 'sam', dueDate: '2027-03-24' })] });

    expect(screen.getByText('Sam · 1 Mar · due in 14 days')).toBeOnTheScreen();
  });

  it('shows overdue text in red', async () => {
    await renderIous({ ious: [createSamIou({ dueDate: '2027-03-07' })] });

    expect(screen.getByText('3 days overdue')).toHaveStyle({ color: lightColors.danger });
  });

  it('shows no due text on a settled row', async () => {
    await renderIous({ ious: [createSamIou({ ...SETTLED, dueDate: '2027-03-07', note: 'Taxi' })] });

    await pressButton('Settled');

    expect(screen.getByText('Settled 8 Mar · Taxi')).toBeOnTheScreen();
  });

  it('writes "settled" in lower case after the name in an item row', async () => {
    await renderIous({ ious: [createItemIou({ ...SETTLED, personId: 'sam' })] });

    await pressButton('Settled');

    expect(screen.getByText('Sam · settled 8 Mar')).toBeOnTheScreen();
  });

  it('mounts at most 60 of 500 rows', async () => {
    const ious = Array.from({ length: 500 }, (_, index) => createSamIou({ id: `iou-${index}` }));

    await renderIous({ ious });

    expect(screen.getAllByText('Sam').length).toBeLessThanOrEqual(60);
  });
});

it('keeps the selected sort order after a restart', async () => {
  const priyaIou = createSamIou({ id: 'taxi', personId: 'priya', date: '2027-02-01' });
  const app = await renderIous({ ious: [priyaIou, createSamIou()] });
  await selectMenuItem('Sort by', 'Person');

  await app.restartApp();
  await pressTab('IOUs');

  expect(getTexts(/^(Sam|Priya)$/)).toEqual(['Priya', 'Sam']);
});

it('scrolls to the top when the sort order changes', async () => {
  await renderIous({ ious: [createSamIou()] });
  ScrollView.prototype.scrollTo.mockClear();

  await selectMenuItem('Sort by', 'Person');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

describe('accessibility actions', () => {
  it('settles an open IOU', async () => {
    const app = await renderIous({ ious: [createSamIou()] });

    await runAccessibilityAction('Sam', 'Settle');

    expect(app.getStoredData().ious).toMatchObject([
      { status: 'settled', settledAt: '2027-03-10' },
    ]);
  });

  it('reopens a settled IOU', async () => {
    const app = await renderIous({ ious: [createSamIou(SETTLED)] });
    await pressButton('Settled');

    await runAccessibilityAction('Sam', 'Reopen');

    expect(app.getStoredData().ious).toEqual([createSamIou()]);
  });

  it('deletes an IOU after a confirmation', async () => {
    const app = await renderIous({ ious: [createSamIou()] });
    await runAccessibilityAction('Sam', 'Delete');

    await pressButton('Delete');

    expect(app.getStoredData().ious).toEqual([]);
  });
});
