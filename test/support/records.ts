import { createEmptyData } from '@/domain/appData';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

/** The fields of a settled IOU. */
export const SETTLED = { status: 'settled', settledAt: '2027-03-08' };

export function createData(overrides = {}) {
  return { ...createEmptyData(), ...overrides };
}

export function createSettings(overrides = {}) {
  return { ...createEmptyData().settings, ...overrides };
}

/** Creates one person per name. Each id is the name in lower case. */
export function createPeople(...names) {
  return names.map((name) => ({ id: name.toLowerCase(), name, createdAt: CREATED_AT }));
}

export function createCategory(overrides = {}) {
  return { id: 'home', name: 'Home', icon: 'home', color: 'amber', sortOrder: 0, ...overrides };
}

export function createReminder(overrides = {}) {
  return {
    id: 'gutters',
    title: 'Clean gutters',
    categoryId: null,
    intervalCount: 1,
    intervalUnit: 'year',
    nextDue: '2027-03-10',
    notify: false,
    notifyTime: '09:00',
    notificationId: null,
    advanceNoticeDays: null,
    notes: '',
    createdAt: CREATED_AT,
    lastDoneAt: null,
    ...overrides,
  };
}

export function createCompletion(overrides = {}) {
  return {
    id: 'completion',
    reminderId: 'gutters',
    doneOn: '2026-03-10',
    note: '',
    previousDueDate: null,
    ...overrides,
  };
}

export function createShoutGroup(overrides = {}) {
  return {
    id: 'coffee',
    name: 'Friday coffee',
    kind: 'coffee',
    memberIds: ['a', 'b', 'c'],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createShout(overrides = {}) {
  return {
    id: 'shout',
    groupId: 'coffee',
    payerId: 'a',
    date: '2027-03-01',
    amount: null,
    currency: null,
    note: '',
    ...overrides,
  };
}

export function createRotation(overrides = {}) {
  return {
    id: 'bins',
    name: 'Bins out',
    memberIds: ['a', 'b', 'c'],
    currentIndex: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createTurnEvent(overrides = {}) {
  return {
    id: 'turn',
    rotationId: 'bins',
    personId: 'a',
    action: 'done',
    date: new Date('2027-03-01T12:00').toISOString(),
    ...overrides,
  };
}

export function createMoneyIou(overrides = {}) {
  return {
    id: 'loan',
    direction: 'owedToMe',
    personId: 'a',
    kind: 'money',
    item: null,
    amount: 20,
    currency: 'AUD',
    date: '2027-03-01',
    dueDate: null,
    notificationEnabled: false,
    note: '',
    status: 'open',
    settledAt: null,
    ...overrides,
  };
}

export function createItemIou(overrides = {}) {
  return createMoneyIou({
    id: 'drill',
    kind: 'item',
    item: 'Cordless drill',
    amount: null,
    currency: null,
    ...overrides,
  });
}

export function createIouInput(overrides = {}) {
  const { id, status, settledAt, ...input } = createMoneyIou(overrides);
  return input;
}

export function createRepayment(overrides = {}) {
  return { id: 'repayment', iouId: 'loan', amount: 5, date: '2027-03-05', note: '', ...overrides };
}

export function createMust(overrides = {}) {
  return {
    id: 'piranesi',
    title: 'Piranesi',
    type: 'book',
    recommenderId: null,
    note: '',
    link: '',
    status: 'todo',
    rating: null,
    addedAt: CREATED_AT,
    doneAt: null,
    ...overrides,
  };
}
