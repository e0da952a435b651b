import { screen } from '@testing-library/react-native';

import { createSamIou, renderIouDetail, renderIous } from './renderIous';
import {
  enterText,
  pickRowValue,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/interactions';
import { createRepayment } from '../../support/records';

async function enterNewIou() {
  await pressButton('Add IOU');
  await enterText('Amount', '19.99');
  await pressButton('Person: Choose');
  await pressControl('radio', 'Sam');
}

async function renderEditor(iou, repayments) {
  const app = await renderIouDetail(iou, repayments);
  await pressButton('Edit');
  return app;
}

describe('a new IOU', () => {
  it('is saved in the device currency with the date of today', async () => {
    const app = await renderIous();
    await enterNewIou();

    await pressButton('Save');

    expect(app.getStoredData().ious).toEqual([
      createSamIou({ id: expect.any(String), amount: 19.99, currency: 'AUD', date: '2027-03-10' }),
    ]);
  });

  it('takes its direction from the selected segment', async () => {
    await renderIous({ ious: [createSamIou()] });
    await pressTab('I owe');

    await pressButton('Add IOU');

    expect(screen.getByRole('button', { name: 'I owe' })).toBeSelected();
  });

  it('is visible in the list when it belongs to the other segment', async () => {
    await renderIous();
    await enterNewIou();
    await pressButton('I owe');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Sam' })).toHaveTextContent(/\$19\.99/);
  });

  it('defaults to the last used currency if the device has none', async () => {
    const locale = { languageTag: 'en-AU', currencyCode: null, uses24HourClock: false };
    await renderIous({ ious: [createSamIou({ currency: 'NZD' })] }, { locale });

    await pressButton('Add IOU');

    expect(screen.getByRole('button', { name: 'Currency: NZD' })).toBeOnTheScreen();
  });

  it('defaults to USD without a device currency or a used one', async () => {
    const locale = { languageTag: 'en-AU', currencyCode: null, uses24HourClock: false };
    await renderIous({}, { locale });

    await pressButton('Add IOU');

    expect(screen.getByRole('button', { name: 'Currency: USD' })).toBeOnTheScreen();
  });

  it('is saved as an item after an error in the amount', async () => {
    const app = await renderIous();
    await enterNewIou();
    await enterText('Amount', '0');
    await pressButton('Save');
    await pressButton('Item');
    await enterText('Item description', 'Tent');

    await pressButton('Save');

    expect(app.getStoredData().ious).toMatchObject([
      { kind: 'item', item: 'Tent', amount: null, currency: null },
    ]);
  });

  it('is saved with a person who is added after an error at the person field', async () => {
    await renderIous();
    await pressButton('Add IOU');
    await enterText('Amount', '5');
    await pressButton('Save');
    await pressButton('Person: Choose');
    await enterText('Search or add a name', 'Theo');
    await pressButton('Add person “Theo”');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Theo' })).toHaveTextContent(/\$5\.00/);
  });

  it('keeps the entered amount when the kind changes and changes back', async () => {
    await renderIous();
    await enterNewIou();

    await pressButton('Item');
    await pressButton('Money');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('19.99');
  });

  it('shows the errors of all fields at once', async () => {
    await renderIous();
    await pressButton('Add IOU');
    await pickRowValue('Due date', '2027-03-09');

    await pressButton('Save');

    expect(screen.getByText('Enter an amount above 0')).toBeOnTheScreen();
    expect(screen.getByText('Choose a person')).toBeOnTheScreen();
    expect(screen.getByText(/^The IOU began on 10 Mar 2027/)).toBeOnTheScreen();
  });

  it('stays in the form when the save fails', async () => {
    const app = await renderIous();
    await enterNewIou();
    app.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('19.99');
  });
});

describe('the notification switch', () => {
  it('is hidden without a due date', async () => {
    await renderEditor(createSamIou({ dueDate: null }));

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('enables the notification once there is a due date', async () => {
    const app = await renderEditor();
    await pickRowValue('Due date', '2027-03-20');
    await pressControl('switch', 'Notify me');

    await pressButton('Save');

    expect(app.getStoredData().ious).toMatchObject([
      { dueDate: '2027-03-20', notificationEnabled: true },
    ]);
  });

  it('is saved as off when the due date is cleared', async () => {
    const app = await renderEditor(
      createSamIou({ dueDate: '2027-03-20', notificationEnabled: true }),
    );
    await pressButton('Clear Due date');

    await pressButton('Save');

    expect(app.getStoredData().ious).toMatchObject([{ dueDate: null, notificationEnabled: false }]);
  });
});

it.each([19.99, 8.2, 0.29, 999_999_999.99])('keeps %d after an edit and save', async (amount) => {
  const app = await renderEditor(createSamIou({ amount }));
  await enterText('Note', 'Taxi');

  await pressButton('Save');

  expect(app.getStoredData().ious).toEqual([createSamIou({ amount, note: 'Taxi' })]);
});

describe('an IOU of 500 with repayments of 200 and 150', () => {
  beforeEach(async () => {
    await renderEditor(createSamIou({ amount: 500 }), [
      createRepayment({ id: 'first', amount: 200 }),
      createRepayment({ id: 'second', amount: 150 }),
    ]);
  });

  it('rejects the amount 300', async () => {
    await enterText('Amount', '300');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/\$350\.00 is already paid back/);
  });

  it('locks the kind', () => {
    expect(screen.queryByRole('button', { name: 'Item' })).not.toBeOnTheScreen();
  });

  it('locks the currency', () => {
    expect(screen.getByRole('button', { name: 'Currency: AUD' })).toBeDisabled();
  });
});
