import { useState } from 'react';

import { FALLBACK_CURRENCY, getUsedCurrencies } from '@/domain/money';
import { useServices } from '@/services/ServicesContext';

import { useAppStore } from './useAppStore';

/** Returns the device's currency, else the last one used, else USD. Read once, at mount. */
export function useDefaultCurrency(): string {
  const { locale } = useServices();
  const store = useAppStore();
  const [defaultCurrency] = useState(
    () => locale.currencyCode ?? getUsedCurrencies(store.getState().data)[0] ?? FALLBACK_CURRENCY,
  );
  return defaultCurrency;
}
