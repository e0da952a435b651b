import { createFormatters } from '@/i18n/formatters';

export const locale = { languageTag: 'en-AU', currencyCode: 'AUD', uses24HourClock: false };
export const formatters = createFormatters(locale);
