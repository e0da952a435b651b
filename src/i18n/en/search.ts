export const search = {
  initial: {
    title: 'Search everything',
    message: 'Find titles, names and notes in your reminders, shouts, turns, IOUs and musts.',
  },
  noMatch: {
    title: 'No results',
    message: 'Nothing matches “{{query}}”. Check the spelling, or try fewer words.',
  },
  resultCount_zero: 'No results',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count, number}} results',
  prefixes: { date: '{{date}}: ', members: 'With ', recommender: 'From ' },
  iou: { owedToMe: 'owed to you', iOwe: 'you owe', settled: 'settled {{date}}' },
  must: { todo: 'to do', done: 'done' },
} as const;
