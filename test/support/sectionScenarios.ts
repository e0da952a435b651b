/**
 * The steps that create, open and edit one record in each section, shared by the Jest and
 * Playwright versions of the offline check. Each passes its own `driver`.
 */
export const SECTION_SCENARIOS = [
  { tab: 'Reminders', addLabel: 'Add reminder', field: 'Title', emptyTitle: 'No reminders yet' },
  {
    tab: 'Shouts',
    addLabel: 'Add group',
    field: 'Name',
    emptyTitle: 'No shout groups yet',
    fillOtherFields: addMembers,
  },
  {
    tab: 'Turns',
    addLabel: 'Add rotation',
    field: 'Name',
    emptyTitle: 'No rotations yet',
    fillOtherFields: addMembers,
  },
  {
    tab: 'IOUs',
    addLabel: 'Add IOU',
    field: 'Item description',
    emptyTitle: 'No IOUs yet',
    fillOtherFields: selectItemAndPerson,
  },
  { tab: 'Musts', addLabel: 'Add must', field: 'Title', emptyTitle: 'No musts yet' },
];

async function addPerson(driver) {
  await driver.enterText('Search or add a name', 'Sam');
  await driver.pressControl('button', 'Add person “Sam”');
}

async function addMembers(driver) {
  await driver.pressControl('button', 'Add people');
  await driver.pressControl('checkbox', 'You');
  await addPerson(driver);
  await driver.pressControl('button', 'Done');
}

async function selectItemAndPerson(driver) {
  await driver.pressControl('button', 'Item');
  await driver.pressControl('button', /^Person: /);
  await addPerson(driver);
}

export async function createRecord(driver, scenario, name) {
  await driver.pressControl('button', scenario.addLabel);
  await scenario.fillOtherFields?.(driver);
  await driver.enterText(scenario.field, name);
  await driver.pressControl('button', 'Save');
}

export async function renameRecord(driver, scenario, name, newName) {
  await driver.pressText(name);
  await driver.pressControl('button', /^Edit /);
  await driver.enterText(scenario.field, newName);
  await driver.pressControl('button', 'Save');
}

export async function deleteRecord(driver, name) {
  await driver.pressText(name);
  await driver.pressControl('button', /^Delete /);
  await driver.pressControl('button', 'Delete');
}
