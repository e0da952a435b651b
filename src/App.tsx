import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { DialogProvider } from '@/components/DialogProvider';
import { FeedbackTimeouts } from '@/components/FeedbackTimeouts';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/services';
import { fontAssets } from '@/theme/fontAssets';

import { AppProviders } from './AppProviders';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <AppProviders services={services}>
      <FeedbackTimeouts />
      <DialogProvider>{isReady && <AppNavigation />}</DialogProvider>
    </AppProviders>
  );
}
