export const form = {
  title: 'Title',
  name: 'Name',
  note: 'Note',
  optionalNote: 'Note (optional)',
  labelWithValue: '{{label}}: {{value}}',
  choose: 'Choose',
  clear: 'Clear {{label}}',
  pickDate: 'Pick a date',
  picker: '{{label}} picker',
  discard: {
    title: 'Discard your changes?',
    message: 'What you’ve entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  members: {
    heading: 'Members',
    add: 'Add people',
    remove: 'Remove {{name}}',
    empty: 'Add at least two people. You can be one of them.',
  },
  currency: {
    label: 'Currency',
    search: 'Currency or country',
    noMatch: 'No currency matches. Try a code such as NZD.',
    more: 'Type to search {{count}} more.',
  },
} as const;
