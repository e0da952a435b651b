import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { loadData } from '@/storage/loadData';

import { advanceTime } from './interactions';
import { createFakeServices } from './testStore';
import { FakeDateTimePicker, FakeMenu } from '../fakes/controls';

/**
 * Renders the whole app with fake services and fake timers. `now` is a local time, `data` is the
 * stored data, and any other option replaces the service of that name.
 */
export async function renderApp({ now = '2027-03-10T15:00', data, ...serviceOverrides } = {}) {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(now) });
  const services = {
    ...createFakeServices(data),
    locale: { languageTag: 'en-AU', currencyCode: 'AUD', uses24HourClock: false },
    applyTimeZoneChange: jest.fn(),
    Menu: FakeMenu,
    DateTimePicker: FakeDateTimePicker,
    sheetOptions: { presentation: 'formSheet' },
    ...serviceOverrides,
  };

  const launchApp = async () => {
    render(<App services={services} />);
    await advanceTime();
  };
  await launchApp();

  return {
    ...services,
    getStoredData: () => loadData(services.storage).data,
    restartApp: async () => {
      screen.unmount();
      await launchApp();
    },
  };
}
