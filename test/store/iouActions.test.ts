import { loadData } from '@/storage/loadData';

import { createMoneyIou, createPeople, createRepayment } from '../support/records';
import { createTestStore } from '../support/testStore';

function createIouStore() {
  return createTestStore({
    people: createPeople('A'),
    ious: [createMoneyIou(), createMoneyIou({ id: 'parking', direction: 'iOwe' })],
    repayments: [createRepayment()],
  });
}

it('settles several IOUs in one state update', () => {
  const { store, actions } = createIouStore();
  const statusUpdates = [];
  store.subscribe(({ data }) => statusUpdates.push(data.ious.map((iou) => iou.status)));

  actions.settleIous(['loan', 'parking']);

  expect(statusUpdates).toEqual([['settled', 'settled']]);
});

it('settles on the current value of today', () => {
  const { store, actions, storage } = createIouStore();
  store.setState({ today: '2027-04-02' });

  actions.settleIous(['loan']);

  expect(loadData(storage).data.ious[0].settledAt).toBe('2027-04-02');
});

describe('a settling repayment', () => {
  const input = { amount: 20, date: '2027-03-05', note: '' };
  // Two backups, the journal, two collections and the removal of the journal.
  const COMMIT_WRITE_COUNT = 6;

  it.each([...Array(COMMIT_WRITE_COUNT).keys()])(
    'keeps both collections when it fails after %i writes',
    (writeCount) => {
      const { actions, storage, getData } = createIouStore();
      const previousData = getData();
      storage.remainingWriteCount = writeCount;

      expect(() => actions.updateRepayment('repayment', input)).toThrow('Write failed');

      expect(loadData(storage).data).toEqual(previousData);
    },
  );

  it('is stored when only the removal of its backups fails', () => {
    const { actions, storage } = createIouStore();
    storage.remainingWriteCount = COMMIT_WRITE_COUNT;

    actions.updateRepayment('repayment', input);

    expect(loadData(storage).data).toMatchObject({
      ious: [{ status: 'settled' }, { status: 'open' }],
      repayments: [],
    });
  });
});
