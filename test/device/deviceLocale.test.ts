import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createTimeZoneHandler, getDeviceLocale } from '@/device/deviceLocale';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-NZ', currencyCode: 'NZD' }],
  getCalendars: jest.fn(),
}));

beforeEach(() => {
  reloadAppAsync.mockClear();
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Auckland', uses24hourClock: true }]);
});

it('reads the language, currency and clock format', () => {
  expect(getDeviceLocale()).toEqual({
    languageTag: 'en-NZ',
    currencyCode: 'NZD',
    uses24HourClock: true,
  });
});

it('restarts the runtime after a time zone change', () => {
  const applyTimeZoneChange = createTimeZoneHandler();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);

  applyTimeZoneChange();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not restart the runtime in the launch time zone', () => {
  const applyTimeZoneChange = createTimeZoneHandler();

  applyTimeZoneChange();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
