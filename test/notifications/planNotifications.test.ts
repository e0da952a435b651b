import {
  createNotifyingIou,
  createNotifyingReminder,
  createPlan,
  createRemindersDueOn,
  filterByKind,
  getDateRange,
  getFireTimes,
  toDefaultFireTimes,
  TODAY,
} from './support';

function planReminder(kind, overrides) {
  return filterByKind(createPlan({ reminders: [createNotifyingReminder(overrides)] }), kind);
}

describe('due notifications', () => {
  it('fires on nextDue at notifyTime', () => {
    expect(planReminder('due', { nextDue: '2027-03-25', notifyTime: '18:30' })).toEqual([
      {
        id: 'due:gutters',
        title: 'Clean gutters',
        body: 'Due today',
        fireAt: new Date('2027-03-25T18:30'),
      },
    ]);
  });

  it('states the date of the latest completion', () => {
    const [notification] = planReminder('due', { lastDoneAt: '2026-03-25' });

    expect(notification.body).toBe('Due today. Last done 25\u00a0Mar\u00a02026');
  });

  it('keeps a time later today', () => {
    expect(planReminder('due', { nextDue: TODAY, notifyTime: '15:01' })).toHaveLength(1);
  });

  it.each([
    ['2027-03-09', '23:59'],
    [TODAY, '14:59'],
    [TODAY, '15:00'],
  ])('drops the past time %s %s', (nextDue, notifyTime) => {
    expect(planReminder('due', { nextDue, notifyTime })).toEqual([]);
  });

  it('plans nothing for a reminder with notify off', () => {
    const reminder = createNotifyingReminder({ notify: false, advanceNoticeDays: 7 });

    expect(createPlan({ reminders: [reminder] })).toEqual([]);
  });
});

describe('advance notices', () => {
  it('fires advanceNoticeDays before nextDue, at notifyTime', () => {
    expect(planReminder('advanceNotice', { advanceNoticeDays: 7, notifyTime: '18:30' })).toEqual([
      {
        id: 'advanceNotice:gutters',
        title: 'Clean gutters',
        body: 'Due in 7 days, on Thursday 25 March',
        fireAt: new Date('2027-03-18T18:30'),
      },
    ]);
  });

  it('says "tomorrow" for a notice of one day', () => {
    const [notice] = planReminder('advanceNotice', { advanceNoticeDays: 1 });

    expect(notice.body).toBe('Due tomorrow, Thursday 25 March');
  });

  it('states the year if it differs from the year of the notice', () => {
    const [notice] = planReminder('advanceNotice', {
      nextDue: '2028-01-20',
      advanceNoticeDays: 90,
    });

    expect(notice.body).toContain('20 January 2028');
  });

  it('keeps a notice later today', () => {
    const overrides = { nextDue: '2027-03-13', advanceNoticeDays: 3, notifyTime: '15:01' };

    expect(planReminder('advanceNotice', overrides)).toHaveLength(1);
  });

  it.each([
    ['2027-03-12', '23:59'],
    ['2027-03-13', '15:00'],
  ])('drops a past notice of 3 days before %s %s', (nextDue, notifyTime) => {
    expect(planReminder('advanceNotice', { nextDue, notifyTime, advanceNoticeDays: 3 })).toEqual(
      [],
    );
  });
});

describe('limits', () => {
  it('keeps the soonest 60 due notifications in any record order', () => {
    const reminders = createRemindersDueOn(getDateRange(1, 70).reverse());

    const dueNotifications = filterByKind(createPlan({ reminders }), 'due');

    expect(getFireTimes(dueNotifications)).toEqual(toDefaultFireTimes(getDateRange(1, 60)));
  });

  it('does not count overdue reminders towards the 60', () => {
    const reminders = createRemindersDueOn(getDateRange(-10, 70));

    expect(filterByKind(createPlan({ reminders }), 'due')).toHaveLength(60);
  });

  it('prefers the earlier notifyTime on the same date', () => {
    const reminders = [
      ...createRemindersDueOn(getDateRange(1, 60)),
      ...createRemindersDueOn(getDateRange(60, 60), { id: 'earlier', notifyTime: '08:00' }),
    ];

    expect(filterByKind(createPlan({ reminders }), 'due').at(-1).id).toBe('due:earlier');
  });

  it('never drops a due notification for a sooner advance notice', () => {
    const reminders = createRemindersDueOn(getDateRange(100, 169), { advanceNoticeDays: 90 });

    expect(filterByKind(createPlan({ reminders }), 'due')).toHaveLength(60);
  });

  it('fills the remainder of 64 with the soonest of the other kinds', () => {
    const reminders = [
      ...createRemindersDueOn(getDateRange(1, 60)),
      createNotifyingReminder({ id: 'passport', nextDue: '2027-06-10', advanceNoticeDays: 90 }),
      createNotifyingReminder({ id: 'tyres', nextDue: '2027-06-01', advanceNoticeDays: 1 }),
    ];

    const plan = createPlan({ reminders, ious: [createNotifyingIou({ dueDate: '2027-03-20' })] });

    expect(plan.slice(60).map(({ id }) => id)).toEqual([
      'advanceNotice:passport',
      'followUp:2027-03-18',
      'iou:loan',
      'followUp:2027-03-25',
    ]);
  });

  it('uses all 64 when there are fewer than 60 due notifications', () => {
    const reminders = createRemindersDueOn(getDateRange(10, 49), { advanceNoticeDays: 3 });

    expect(createPlan({ reminders })).toHaveLength(64);
  });
});
