import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Returns a function that dismisses the keyboard and closes the current screen or sheet once. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    // A second tap during the exit transition would otherwise close the screen below.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.goBack();
  };
}
