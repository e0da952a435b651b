export const people = {
  title: 'People',
  add: 'Add person',
  rename: 'Rename person',
  namePlaceholder: 'First name or nickname',
  search: 'Search people',
  empty: {
    title: 'No people yet',
    message: 'Add the people you share shouts, turns and IOUs with. Only their names are kept.',
  },
  noMatch: {
    title: 'No one by that name',
    message: 'Check the spelling, or add them as a new person.',
  },
  usage: {
    shoutGroups_one: '{{count}}\u00a0shout group',
    shoutGroups_other: '{{count}}\u00a0shout groups',
    rotations_one: '{{count}}\u00a0rotation',
    rotations_other: '{{count}}\u00a0rotations',
    openIous_one: '{{count}}\u00a0open IOU',
    openIous_other: '{{count, number}}\u00a0open IOUs',
  },
  deleteMessage:
    'Any past shouts, turns, settled IOUs and recommendations stay, and show “Removed person”.',
  blocked: {
    title: 'Can’t delete “{{name}}” yet',
    memberMessage: 'Remove them from these first.',
    iouMessage: 'Settle these first.',
    memberAndIouMessage: 'Remove them as a member and settle their IOUs first.',
  },
  detail: {
    memberships: 'Shouts and turns',
    recommendations: 'Recommended',
    emptyTitle: 'All square',
    emptyMessage: 'Their open IOUs, shout groups, rotations and recommendations will show here.',
  },
  picker: {
    singleTitle: 'Choose a person',
    multipleTitle: 'Add people',
    chosenCount: '{{count}} chosen',
    search: 'Search or add a name',
    addNamed: 'Add person “{{name}}”',
    noPerson: 'No one',
    manage: 'Manage people',
  },
} as const;
