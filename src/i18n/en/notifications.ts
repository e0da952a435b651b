export const notifications = {
  channelName: 'Due dates',
  channelDescription: 'Reminders and IOUs that are coming up, due or overdue',
  due: 'Due today',
  dueWithLastDone: 'Due today. Last done {{date}}',
  advanceNotice_one: 'Due tomorrow, {{date}}',
  advanceNotice_other: 'Due in {{count}} days, on {{date}}',
  followUp: {
    title: 'Still to do',
    single: '{{title}} is overdue',
    multiple: '{{title}} and {{count}} more are overdue',
  },
  iou: {
    money: { owedToMe: '{{name}} owes you {{amount}}', iOwe: 'You owe {{name}} {{amount}}' },
    item: { owedToMe: 'Due back from {{name}} today', iOwe: 'Due back to {{name}} today' },
  },
} as const;
