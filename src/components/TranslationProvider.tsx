import type { PropsWithChildren } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { TranslationContext } from '@/hooks/useTranslation';
import { i18n } from '@/i18n';

/** Calls react-i18next's hook once for the app, because each mount of it copies the instance. */
export function TranslationProvider({ children }: PropsWithChildren) {
  const translation = useTranslation(undefined, { i18n });

  return (
    <I18nextProvider i18n={i18n}>
      <TranslationContext value={translation}>{children}</TranslationContext>
    </I18nextProvider>
  );
}
