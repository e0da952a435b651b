import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { createSamIou, renderIouDetail, renderIous } from './renderIous';
import {
  advanceTime,
  getTexts,
  pickChipDate,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { createItemIou, createRepayment, SETTLED } from '../../support/records';

describe('an IOU of 500 with repayments of 200 and 150', () => {
  beforeEach(async () => {
    await renderIouDetail(createSamIou({ amount: 500, dueDate: '2027-03-20' }), [
      createRepayment({ id: 'first', amount: 200, date: '2027-03-03' }),
      createRepayment({ id: 'second', amount: 150, date: '2027-03-05' }),
    ]);
  });

  it('shows the remainder', () => {
    expect(screen.getByRole('heading', { name: '$150.00' })).toBeOnTheScreen();
  });

  it('shows the progress', () => {
    const progressBar = screen.getByRole('progressbar', { name: '$350.00 paid back of $500.00' });

    expect(progressBar).toHaveAccessibilityValue({ now: 70 });
  });

  it('shows the due date', () => {
    expect(screen.getByText('20 Mar · in 10 days')).toBeOnTheScreen();
  });

  it('lists the history newest first', () => {
    expect(getTexts(/^(Paid back|You lent) /)).toEqual([
      'Paid back $150.00',
      'Paid back $200.00',
      'You lent $500.00',
    ]);
  });

  it('states that a deletion includes the repayments', async () => {
    await pressButton('Delete $500.00 lent to Sam');

    expect(screen.getByText(/Its part payments go with it, 2 in all/)).toBeOnTheScreen();
  });
});

it('offers no repayment for an item', async () => {
  await renderIous({ ious: [createItemIou({ personId: 'sam' })] });

  await pressButton('Cordless drill');

  expect(screen.getByRole('button', { name: 'Settle' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Part payment' })).not.toBeOnTheScreen();
});

it('restores a deleted IOU with its repayments on Undo', async () => {
  const app = await renderIouDetail(createSamIou(), [createRepayment()]);
  const previousData = app.getStoredData();
  await pressButton('Delete $20.00 lent to Sam');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(app.getStoredData()).toEqual(previousData);
});

describe('Settle', () => {
  it('plays one haptic', async () => {
    await renderIouDetail();

    await pressButton('Settle');

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('is reverted by Undo', async () => {
    const app = await renderIouDetail();
    await pressButton('Settle');

    await pressButton('Undo');

    expect(app.getStoredData().ious).toEqual([createSamIou()]);
  });

  it('does not reopen the IOU on a double tap', async () => {
    const app = await renderIouDetail();

    fireEvent.press(screen.getByRole('button', { name: 'Settle' }));
    await advanceTime(150);
    await pressButton('Reopen');

    expect(app.getStoredData().ious[0].status).toBe('settled');
  });

  it('shows an error when the save fails', async () => {
    const app = await renderIouDetail();
    app.storage.remainingWriteCount = 0;

    await pressButton('Settle');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});

describe('a settled IOU with a repayment on 5 March', () => {
  let app;

  beforeEach(async () => {
    app = await renderIouDetail(createSamIou(SETTLED), [createRepayment({ date: '2027-03-05' })]);
  });

  it('offers no new repayment', () => {
    expect(screen.queryByRole('button', { name: 'Part payment' })).not.toBeOnTheScreen();
  });

  it('saves a corrected settled date', async () => {
    await pressButton('Settled: 8 Mar');
    await pressButton('Yesterday');

    await pressButton('Save');

    expect(app.getStoredData().ious[0].settledAt).toBe('2027-03-09');
  });

  it('rejects a settled date before the repayment', async () => {
    await pressButton('Settled: 8 Mar');
    await pickChipDate('Settled on', '2027-03-04');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/5 Mar 2027\. Choose that date or later/);
  });

  it('keeps the repayment when it is reopened', async () => {
    await pressButton('Reopen');

    expect(screen.getByRole('heading', { name: '$15.00' })).toBeOnTheScreen();
  });
});

describe('reopening the IOU of a removed person', () => {
  const iou = createSamIou({ ...SETTLED, personId: 'removed' });
  let app;

  beforeEach(async () => {
    app = await renderIouDetail(iou);
    await pressButton('Reopen');
  });

  it('first asks who the IOU is with', () => {
    expect(screen.getByRole('heading', { name: 'Reopen with…' })).toBeOnTheScreen();
  });

  it('assigns the IOU to the selected person', async () => {
    await pressControl('radio', 'Priya');

    expect(app.getStoredData().ious).toEqual([createSamIou({ personId: 'priya' })]);
  });

  it('saves nothing when the picker is closed', async () => {
    await pressButton('Close');

    expect(app.getStoredData().ious).toEqual([iou]);
  });

  it('shows an error when the save fails', async () => {
    app.storage.remainingWriteCount = 0;

    await pressControl('radio', 'Priya');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });
});

it('shows no progress bar without a repayment', async () => {
  await renderIouDetail();

  expect(screen.queryByRole('progressbar')).toBeNull();
});
