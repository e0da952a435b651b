import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/App';
import { loadData } from '@/storage/loadData';

import { advanceTime } from './interactions';
import { locale } from './locale';
import { createFakeServices } from './testStore';
import { FakeDateTimePicker, FakeMenu } from '../fakes/controls';

export const DEFAULT_NOW = '2027-03-10T15:00';

export function createAppServices(data) {
  return {
    ...createFakeServices(data),
    locale,
    hasAppHibernation: Platform.OS === 'android',
    applyTimeZoneChange: jest.fn(),
    Menu: FakeMenu,
    DateTimePicker: FakeDateTimePicker,
    sheetOptions: { presentation: 'formSheet' },
  };
}

/**
 * Renders the whole app with fake services and fake timers. `now` is a local time, `data` is the
 * stored data, and any other option replaces the service of that name.
 */
export async function renderApp({ now = DEFAULT_NOW, data, ...serviceOverrides } = {}) {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(now) });
  const services = { ...createAppServices(data), ...serviceOverrides };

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
