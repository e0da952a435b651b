import { type PropsWithChildren, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TranslationProvider } from '@/components/TranslationProvider';
import { AppStoreContext, RenderedStateContext } from '@/hooks/useAppStore';
import { FormattersContext } from '@/hooks/useFormatters';
import { createFormatters } from '@/i18n/formatters';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { createAppStore } from '@/store/appStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createAppStore(services));
  const [formatters] = useState(() => createFormatters(services.locale));

  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <RenderedStateContext value={store}>
          <FormattersContext value={formatters}>
            <TranslationProvider>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <ThemeProvider>{children}</ThemeProvider>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </TranslationProvider>
          </FormattersContext>
        </RenderedStateContext>
      </AppStoreContext>
    </ServicesContext>
  );
}
