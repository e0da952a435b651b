import { parseExportFile } from '@/domain/exportFile';
import { i18n } from '@/i18n';
import { formatRestoreError } from '@/screens/data/restoreErrorText';

import { editExport } from '../../fixtures/exportFixture';

it.each([
  ['Its list of shout groups is missing or can’t be read.', (file) => delete file.shoutGroups],
  [
    'Tallymate can’t use the default notification time in this file.',
    (file) => (file.settings.defaultNotifyTime = '9 am'),
  ],
  ['Tallymate can’t use the settings in this file.', (file) => (file.settings = 'none')],
  [
    'The reminder “Dentist check-up” has no valid next due date. It’s number 2 in the file’s reminders.',
    (file) => (file.reminders[1].nextDue = '28/02/2027'),
  ],
  ['A reminder has no valid title.', (file) => (file.reminders[0].title = ' ')],
  ['A must has no valid ID.', (file) => (file.musts[0] = null)],
  [
    'A history entry of “Clean gutters” has more than 500 characters in its note.',
    (file) => (file.completions[0].note = 'x'.repeat(501)),
  ],
  ['A shout in “Friday coffee” has no valid amount.', (file) => (file.shouts[0].amount = 1.005)],
  ['A payment (Sam) has no valid date.', (file) => delete file.repayments[0].date],
  [
    'The person “Sam” has the same ID as an earlier one.',
    (file) => file.people.push(file.people[0]),
  ],
  ['A turn is in the file without its rotation.', (file) => (file.rotations = [])],
  [
    'The group “Friday coffee” is in the file without its full list of members.',
    (file) => file.people.pop(),
  ],
  [
    'An IOU (Step ladder) is for an item, but it has payments.',
    (file) => (file.repayments[0].iouId = file.ious[1].id),
  ],
  [
    'An IOU (Sam) has part payments that come to its whole amount or more.',
    (file) => (file.repayments[0].amount = 200),
  ],
  [
    'The must “Tom & Jerry’s $5 <deal>” has no valid rating.',
    (file) => Object.assign(file.musts[0], { title: 'Tom & Jerry’s $5 <deal>', rating: 6 }),
  ],
])('explains an error with "%s"', (expectedText, editFile) => {
  const { error } = parseExportFile(new TextEncoder().encode(editExport(editFile)));

  expect(formatRestoreError(i18n.t, error)).toContain(expectedText);
});
