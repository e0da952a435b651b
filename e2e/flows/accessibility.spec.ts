import { expectAccessibleControls } from '../support/accessibility';
import { getControl, openPreview, pressTab, test } from '../support/preview';

/** For each screen, its tab and the buttons that open it. */
const SCREEN_PATHS = {
  'reminder list': ['Reminders'],
  'reminder detail': ['Reminders', /^Clean gutters/],
  'reminder editor': ['Reminders', 'Add reminder'],
  'completion sheet': ['Reminders', /^Clean gutters/, 'Mark done'],
  'shout list': ['Shouts'],
  'shout sheet': ['Shouts', 'Record shout for Friday coffee'],
  'shout group detail': ['Shouts', /^Friday coffee/],
  'shout group editor': ['Shouts', /^Friday coffee/, /^Edit /],
  'person picker': ['Shouts', 'Add group', 'Add people'],
  'rotation list': ['Turns'],
  'rotation detail': ['Turns', /^Book club host/],
  'IOU list': ['IOUs'],
  'IOU detail': ['IOUs', /Concert tickets/],
  'IOU editor': ['IOUs', /Concert tickets/, /^Edit /],
  'repayment sheet': ['IOUs', /Concert tickets/, 'Part payment'],
  'must list': ['Musts'],
  'must detail': ['Musts', /^Piranesi/],
  'must editor': ['Musts', 'Add must'],
  'rating sheet': ['Musts', /^Piranesi/, 'Mark done'],
  search: ['Reminders', 'Search'],
  settings: ['Reminders', 'Settings'],
  'category list': ['Reminders', 'Settings', /^Categories/],
  'category editor': ['Reminders', 'Settings', /^Categories/, /^Pets/],
  'person list': ['Reminders', 'Settings', /^People/],
  'person detail': ['Reminders', 'Settings', /^People/, /^Sam/],
};

test.use({ viewport: { width: 320, height: 640 } });

for (const [screenName, [tabName, ...buttonNames]] of Object.entries(SCREEN_PATHS)) {
  test(`${screenName} has only named controls with a 44 pt target`, async ({ page }) => {
    await openPreview(page, { fixture: 'sample' });
    await pressTab(page, tabName);
    for (const buttonName of buttonNames) await getControl(page, 'button', buttonName).click();

    await expectAccessibleControls(page);
  });
}
