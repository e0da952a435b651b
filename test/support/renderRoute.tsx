import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { DialogProvider } from '@/components/DialogProvider';
import { useActions } from '@/hooks/useAppStore';
import { RootNavigator } from '@/navigation/RootNavigator';

import { advanceTime } from './interactions';
import { createAppServices, DEFAULT_NOW } from './renderApp';

/** Opens one route above the tabs, and returns the navigator and the store's actions. */
export async function renderRoute(routeName, params, data) {
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  const services = createAppServices(data);
  const navigation = createNavigationContainerRef();
  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      <DialogProvider>
        <NavigationContainer ref={navigation}>
          <RootNavigator />
        </NavigationContainer>
      </DialogProvider>
      {children}
    </AppProviders>
  );

  const { result } = renderHook(useActions, { wrapper });
  await advanceTime();
  act(() => navigation.navigate(routeName, params));
  await advanceTime();
  return { navigation, actions: result.current };
}
