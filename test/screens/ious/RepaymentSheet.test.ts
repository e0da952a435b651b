import { screen } from '@testing-library/react-native';

import { createSamIou, renderIouDetail } from './renderIous';
import { enterText, pressButton } from '../../support/interactions';
import { createRepayment, SETTLED } from '../../support/records';

async function enterNewRepayment(amountText, iou = createSamIou()) {
  const app = await renderIouDetail(iou);
  await pressButton('Part payment');
  await enterText('Amount', amountText);
  return app;
}

async function openSavedRepayment(iou = createSamIou()) {
  const app = await renderIouDetail(iou, [createRepayment({ amount: 5, date: '2027-03-05' })]);
  await pressButton('Paid back $5.00');
  return app;
}

describe('a new repayment of an IOU of 20', () => {
  it('previews the remainder', async () => {
    await enterNewRepayment('7,50');

    expect(screen.getByText('Leaves $12.50 to pay')).toBeOnTheScreen();
  });

  it('states the maximum until an amount is entered', async () => {
    await enterNewRepayment('');

    expect(screen.getByText('Any amount up to $20.00')).toBeOnTheScreen();
  });

  it('is saved with its date and note', async () => {
    const app = await enterNewRepayment('7.50');
    await pressButton('Yesterday');
    await enterText('Note (optional)', 'Cash');

    await pressButton('Save payment');

    expect(app.getStoredData().repayments).toMatchObject([
      { iouId: 'loan', amount: 7.5, date: '2027-03-09', note: 'Cash' },
    ]);
  });

  it('is removed by Undo', async () => {
    const app = await enterNewRepayment('5');
    await pressButton('Save payment');

    await pressButton('Undo');

    expect(app.getStoredData().repayments).toEqual([]);
  });

  it('is not saved when the sheet is closed', async () => {
    const app = await enterNewRepayment('5');

    await pressButton('Close');

    expect(app.getStoredData().repayments).toEqual([]);
  });

  it('is rejected above the remainder', async () => {
    await enterNewRepayment('20.01');

    await pressButton('Save payment');

    expect(screen.getByRole('alert')).toHaveTextContent(/Only \$20\.00 is left to pay/);
  });

  it('settles the IOU at exactly the remainder', async () => {
    const app = await enterNewRepayment('20', createSamIou({ note: 'Taxi' }));
    await pressButton('Yesterday');
    await enterText('Note (optional)', 'Cash');

    await pressButton('Settle');

    expect(app.getStoredData().ious).toMatchObject([
      { status: 'settled', settledAt: '2027-03-09', note: 'Taxi\nCash' },
    ]);
  });

  it('keeps its note in the form when the combined notes exceed the limit', async () => {
    await enterNewRepayment('20', createSamIou({ note: 'x'.repeat(2000) }));
    await enterText('Note (optional)', 'Cash');

    await pressButton('Settle');

    expect(screen.getByRole('alert')).toHaveTextContent(/IOU’s note.*2,000 characters/);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Cash');
  });

  it('defaults to the date of an IOU that is after today following a time zone change', async () => {
    const app = await enterNewRepayment('5', createSamIou({ date: '2027-03-11' }));

    await pressButton('Save payment');

    expect(app.getStoredData().repayments).toMatchObject([{ date: '2027-03-11' }]);
  });
});

describe('a saved repayment of 5', () => {
  it('updates the remainder after an edit', async () => {
    await openSavedRepayment();
    await enterText('Amount', '19');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: '$1.00' })).toBeOnTheScreen();
  });

  it('becomes the settlement when it is raised to the whole remainder', async () => {
    const app = await openSavedRepayment();
    await enterText('Amount', '20');

    await pressButton('Settle');

    expect(app.getStoredData()).toMatchObject({
      ious: [{ status: 'settled', settledAt: '2027-03-05' }],
      repayments: [],
    });
  });

  it('is deleted after a confirmation', async () => {
    const app = await openSavedRepayment();
    await pressButton('Delete');

    await pressButton('Delete');

    expect(app.getStoredData().repayments).toEqual([]);
  });

  it('leaves a settled IOU settled after an edit', async () => {
    const app = await openSavedRepayment(createSamIou(SETTLED));
    await enterText('Amount', '6');

    await pressButton('Save');

    expect(app.getStoredData()).toMatchObject({ ious: [SETTLED], repayments: [{ amount: 6 }] });
  });

  it('offers no preset date after the settled date', async () => {
    await openSavedRepayment(createSamIou(SETTLED));

    expect(screen.queryByRole('button', { name: /^(Today|Yesterday)$/ })).not.toBeOnTheScreen();
  });
});
