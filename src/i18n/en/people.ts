export const people = {
  picker: {
    singleTitle: 'Choose a person',
    multipleTitle: 'Add people',
    chosenCount: '{{count}} chosen',
    search: 'Search or add a name',
    add: 'Add person',
    addNamed: 'Add person “{{name}}”',
    noPerson: 'No one',
    manage: 'Manage people',
  },
} as const;
