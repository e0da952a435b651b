import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/services/services';

export function getDeviceLocale(): Locale {
  const [{ languageTag, currencyCode }] = getLocales();
  return { languageTag, currencyCode, uses24HourClock: getCalendars()[0].uses24hourClock };
}

/** Hermes caches the time zone until the runtime restarts. */
export function createTimeZoneHandler(): () => void {
  const launchTimeZone = getCalendars()[0].timeZone;
  return () => {
    if (getCalendars()[0].timeZone !== launchTimeZone) void reloadAppAsync('Time zone changed');
  };
}
