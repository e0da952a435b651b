import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createRecord,
  deleteRecord,
  renameRecord,
  SECTION_SCENARIOS,
} from '../support/sectionScenarios';

const requestNetwork = jest.fn(() => {
  throw new Error('Network request failed');
});

const driver = {
  enterText,
  pressControl,
  pressText: async (text) => {
    fireEvent.press(screen.getByText(text));
    await advanceTime();
  },
};

beforeAll(() => {
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
});

afterEach(() => expect(requestNetwork).not.toHaveBeenCalled());

describe.each(SECTION_SCENARIOS)('check 12: offline use of $tab', (scenario) => {
  let app;

  async function restartOnTab() {
    await app.restartApp();
    await pressTab(scenario.tab);
  }

  beforeEach(async () => {
    app = await renderApp();
    await pressTab(scenario.tab);
    await createRecord(driver, scenario, 'Original');
  });

  it('keeps a created record after a restart', async () => {
    await restartOnTab();

    expect(screen.getByText('Original')).toBeOnTheScreen();
  });

  it('keeps an edit after a restart', async () => {
    await renameRecord(driver, scenario, 'Original', 'Renamed');

    await restartOnTab();

    expect(screen.getByText('Renamed')).toBeOnTheScreen();
  });

  it('keeps a deletion after a restart', async () => {
    await deleteRecord(driver, 'Original');

    await restartOnTab();

    expect(screen.getByText(scenario.emptyTitle)).toBeOnTheScreen();
  });
});
