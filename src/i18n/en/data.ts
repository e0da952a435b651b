import { restoreErrors } from './restoreErrors';

export const data = {
  heading: 'Your data',
  privacy:
    'Tallymate sends your data nowhere. Export a copy to keep it safe or move to a new phone.',
  kinds: {
    reminders: 'Reminders',
    shoutGroups: 'Shout groups',
    rotations: 'Rotations',
    ious: 'IOUs',
    musts: 'Musts',
    historyEntries: 'History entries',
    categories: 'Categories',
    people: 'People',
  },
  export: {
    label: 'Export data',
    firstLabel: 'Export a copy first',
    currentLabel: 'Export current data first',
    rawLabel: 'Export the raw data',
    rawHint: 'Keep a copy of what’s stored',
    lastMade: 'Last file made {{date}}',
    neverMade: 'No file made yet',
    errors: {
      writeFailed: 'Couldn’t make the file. Free up some space on this phone, then try again.',
      shareFailed:
        'The file was made, but sharing isn’t available, so it hasn’t left Tallymate. Try again in a moment.',
      tooLarge:
        'This file is over {{megabytes}} MB, too large to restore. Keep it, delete some old records, then export again.',
    },
  },
  restore: {
    label: 'Restore from a file',
    title: 'Restore',
    intro: {
      title: 'Bring your records back',
      message:
        'Choose a file made with Export data. You’ll see what’s in it before anything changes.',
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    change: 'Change file',
    checking: 'Checking the file…',
    made: 'Made {{date}}',
    ready: 'Ready to restore',
    replacesAll: 'This file replaces everything in Tallymate.',
    replacesNothing: 'There are no records on this phone to replace.',
    currentColumn: 'On this phone',
    fileColumn: 'In the file',
    comparison: '{{kind}}: {{currentCount}} on this phone, {{fileCount}} in the file',
    fileOnly: '{{kind}}: {{fileCount}} in the file',
    submit: 'Restore',
    confirm: {
      title: 'Replace all your data?',
      message: 'Anything that isn’t in the file will be lost. This can’t be undone.',
      submit: 'Replace',
    },
    done: 'Your data is restored',
  },
  restoreErrors,
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This deletes all your reminders, shouts, turns, IOUs and musts, along with your people, categories, settings and notifications. This can’t be undone.',
    submit: 'Delete all',
    done: 'All data deleted',
  },
  recovery: {
    invalidData: {
      title: 'Your data can’t be opened',
      message:
        'Part of what’s stored on this phone is damaged. Nothing changes until you choose what to do.',
    },
    newerFormat: {
      title: 'Tallymate needs an update',
      message:
        'Your data was saved by a newer version. Update Tallymate to open it. Nothing has been changed.',
    },
    restoreHint: 'Go back to an earlier export',
    startAgain: 'Start again',
    startAgainHint: 'Delete everything in Tallymate',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Tallymate couldn’t show that screen. Everything you’ve saved is still here.',
    retry: 'Try again',
  },
} as const;
