import type { TFunction } from 'i18next';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const TranslationContext = createContext<{ t: TFunction } | null>(null);

export function useTranslation() {
  return useRequiredContext(TranslationContext, 'TranslationContext');
}
