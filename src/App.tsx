import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { DialogProvider } from '@/components/DialogProvider';
import { FeedbackAnnouncer } from '@/components/FeedbackAnnouncer';
import { useAppState } from '@/hooks/useAppStore';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ErrorBoundary } from '@/screens/data/ErrorBoundary';
import { RecoveryNavigation } from '@/screens/data/RecoveryNavigation';
import type { Services } from '@/services/services';
import { fontAssets } from '@/theme/fontAssets';

import { AppProviders } from './AppProviders';

function AppContent() {
  const loadError = useAppState((state) => state.loadError);
  return loadError ? <RecoveryNavigation /> : <AppNavigation />;
}

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <AppProviders services={services}>
      <FeedbackAnnouncer />
      <ErrorBoundary>
        <DialogProvider>{isReady && <AppContent />}</DialogProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
