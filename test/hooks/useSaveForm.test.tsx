import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { AppProviders } from '@/AppProviders';
import { useActions } from '@/hooks/useAppStore';
import { useSaveForm } from '@/hooks/useSaveForm';
import { usePersonNameSchema } from '@/screens/people/usePersonNameSchema';

import { createAppServices } from '../support/renderApp';

// The form stays mounted after goBack, as it does during the exit transition on a phone.
const navigation = { goBack: jest.fn() };

function Providers({ children }) {
  return (
    <AppProviders services={createAppServices()}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </AppProviders>
  );
}

function useNewPersonForm() {
  const { addPerson } = useActions();
  return useSaveForm({
    schema: z.object({ name: usePersonNameSchema() }),
    defaultValues: { name: 'Sam' },
    onSave: ({ name }) => addPerson(name),
  });
}

it('reports no duplicate name on a second submit while the form closes', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { result } = renderHook(useNewPersonForm, { wrapper: Providers });
  await act(() => result.current.submitForm());

  await act(() => result.current.submitForm());

  expect(result.current.form.state.errors).toEqual([]);
});
